export function fakeContactServices() {
  return {};
}
