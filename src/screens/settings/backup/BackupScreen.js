import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { SummaryCard } from '../../../components/cards/SummaryCard.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { Screen } from '../../../components/layout/Screen.js';
import { useToday } from '../../../context/ServiceContext.js';
import { formatBackupAge } from '../../../domain/backupRules.js';
import { formatTimestamp } from '../../../domain/dates.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { getBackupStatus } from '../../../services/backupService.js';

const TITLE = 'Backup and restore';

function LastBackupCard({ lastBackupAt, isOutOfDate }) {
  const today = useToday();
  return (
    <SummaryCard
      caption="Last backup"
      figure={formatBackupAge(lastBackupAt, today)}
      badgeLabel={lastBackupAt && isOutOfDate ? 'Out of date' : null}
    >
      <AppText variant="caption" color="onBrand">
        {lastBackupAt ? formatTimestamp(lastBackupAt) : 'This phone holds your only copy.'}
      </AppText>
    </SummaryCard>
  );
}

export function BackupScreen({ navigation }) {
  const query = useServiceQuery(getBackupStatus);
  const footer = (
    <Button
      label="Back up now"
      icon="shield-checkmark"
      onPress={() => navigation.navigate('CreateBackup')}
    />
  );
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ passphraseState, ...status }) => (
        <Screen title={TITLE} footer={footer}>
          <LastBackupCard {...status} />
          <MessageBox
            icon="cloud-offline"
            title="Your phone won't back this up"
            message="For your privacy, Tallykeep stays out of iCloud and Google backups, and won't move to a new phone by itself. A backup is one encrypted file with all your cases, documents and letters."
          />
          <RowGroup>
            <ListRow
              icon="checkmark-done"
              title="Check a backup"
              subtitle="Make sure it opens and is complete."
              hasChevron
              onPress={() => navigation.navigate('CheckBackup')}
            />
            <ListRow
              icon="download"
              title="Restore from a backup"
              subtitle="Replaces the records on this phone."
              hasChevron
              onPress={() => navigation.navigate('Restore')}
            />
            {passphraseState !== 'unset' && (
              <ListRow
                icon="key"
                title="Change passphrase"
                subtitle="Makes a new backup with it."
                hasChevron
                onPress={() => navigation.navigate('CreateBackup', { isPassphraseChange: true })}
              />
            )}
          </RowGroup>
        </Screen>
      )}
    </QueryScreen>
  );
}
