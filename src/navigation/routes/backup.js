import { BackupScreen } from '../../screens/settings/backup/BackupScreen.js';
import { CreateBackupScreen } from '../../screens/settings/backup/CreateBackupScreen.js';
import { CheckBackupScreen, RestoreScreen } from '../../screens/settings/backup/RestoreScreen.js';

export const BACKUP_ROUTES = [
  { name: 'Backup', getComponent: () => BackupScreen },
  { name: 'CreateBackup', getComponent: () => CreateBackupScreen },
  { name: 'Restore', getComponent: () => RestoreScreen },
  { name: 'CheckBackup', getComponent: () => CheckBackupScreen },
];
