import { RowGroup } from '../../components/cards/Card.js';
import { SectionHeading } from '../../components/common/SectionHeading.js';
import { ScrollPage } from '../../components/layout/Screen.js';
import { TabScreen } from '../../components/layout/TabScreen.js';
import { useAppStore, useSetting, useToday } from '../../context/ServiceContext.js';
import { describeCaseCount } from '../../domain/cases/caseLabels.js';
import { formatNearbyDay, toDay } from '../../domain/dates.js';
import { describePlanStatus } from '../../domain/plan/planLabels.js';
import { usePlanAccess } from '../../hooks/usePlanAccess.js';
import { AppearanceRow } from './AppearanceRow.js';
import { LinkRow } from './LinkRow.js';

function SubscriptionRow() {
  const entitlement = useSetting('entitlement');
  const { access } = usePlanAccess();
  const { label, tone } = describePlanStatus(entitlement, access);
  return (
    <LinkRow icon="ribbon" title="Subscription" badge={{ label, tone }} routeName="Subscription" />
  );
}

function PrivacyRows() {
  const today = useToday();
  const isLockEnabled = useSetting('lockEnabled');
  const lastBackupAt = useSetting('lastBackupAt');
  const backupStatus = lastBackupAt
    ? `Last backup ${formatNearbyDay(toDay(lastBackupAt), today)}`
    : 'No backup yet';
  return (
    <RowGroup>
      <LinkRow
        icon="lock-closed"
        title="App lock"
        badge={isLockEnabled ? { label: 'On', tone: 'success' } : { label: 'Off', tone: 'neutral' }}
        routeName="LockSettings"
      />
      <LinkRow
        icon="notifications"
        title="Notifications"
        subtitle="What reminders show"
        routeName="NotificationSettings"
      />
      <LinkRow icon="save" title="Back up" subtitle={backupStatus} routeName="Backup" />
      <LinkRow icon="download" title="Restore" subtitle="From a backup file" routeName="Restore" />
    </RowGroup>
  );
}

export function SettingsScreen() {
  const cases = useAppStore((state) => state.cases);
  return (
    <TabScreen title="Settings">
      <ScrollPage>
        <RowGroup>
          <LinkRow
            icon="person"
            title="Your details"
            subtitle="Name and address for letters"
            routeName="Profile"
          />
          <LinkRow
            icon="folder"
            title="Cases"
            subtitle={describeCaseCount(cases)}
            routeName="Cases"
          />
          <SubscriptionRow />
        </RowGroup>
        <SectionHeading>Privacy and backup</SectionHeading>
        <PrivacyRows />
        <SectionHeading>This app</SectionHeading>
        <RowGroup>
          <AppearanceRow />
          <LinkRow
            icon="information-circle"
            title="About"
            subtitle="Disclaimer, terms and privacy"
            routeName="About"
          />
        </RowGroup>
      </ScrollPage>
    </TabScreen>
  );
}
