export function createBackupStandIns() {
  return {};
}
