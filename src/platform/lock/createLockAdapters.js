export function createLockAdapters() {
  return {};
}
