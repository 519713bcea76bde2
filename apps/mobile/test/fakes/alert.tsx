export function fakeAlertServices() {
  return {};
}
