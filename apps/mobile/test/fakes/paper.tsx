export function fakePaperServices() {
  return {};
}
