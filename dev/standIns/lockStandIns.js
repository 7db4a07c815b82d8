export function createLockStandIns() {
  return {};
}
