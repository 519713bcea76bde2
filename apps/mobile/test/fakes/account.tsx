export function fakeAccountServices() {
  return {};
}
