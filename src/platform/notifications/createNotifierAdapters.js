export function createNotifierAdapters() {
  return {};
}
