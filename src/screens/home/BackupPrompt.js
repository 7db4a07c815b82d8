import { useNavigation } from '@react-navigation/native';
import { MessageBox } from '../../components/common/MessageBox.js';
import { useServiceContext, useSetting } from '../../context/ServiceContext.js';
import { formatShortDay, toDay } from '../../domain/dates.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { dismissBackupPrompt, shouldPromptForBackup } from '../../services/backupService.js';

function describeRisk(lastBackupAt) {
  return lastBackupAt
    ? `What you've recorded since ${formatShortDay(toDay(lastBackupAt))} is only on this phone.`
    : 'Your records are only on this phone. A backup keeps them safe if it is lost or broken.';
}

export function BackupPrompt() {
  const context = useServiceContext();
  const navigation = useNavigation();
  const lastBackupAt = useSetting('lastBackupAt');
  const dismissedAt = useSetting('backupPromptDismissedAt');
  const { data: isDue } = useServiceQuery(shouldPromptForBackup, [lastBackupAt, dismissedAt]);
  const dismissPrompt = useAction(() => dismissBackupPrompt(context));
  if (!isDue) {
    return null;
  }
  return (
    <MessageBox
      icon="shield-checkmark"
      title="Time for a backup"
      message={describeRisk(lastBackupAt)}
      actions={[
        { label: 'Back up now', onPress: () => navigation.navigate('CreateBackup') },
        { label: 'Remind me later', onPress: dismissPrompt.run },
      ]}
    />
  );
}
