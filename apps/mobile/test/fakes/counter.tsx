export function fakeCounterServices() {
  return {};
}
