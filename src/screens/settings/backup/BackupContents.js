import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { SummaryCard } from '../../../components/cards/SummaryCard.js';
import { AppText } from '../../../components/common/AppText.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { ScrollPage } from '../../../components/layout/Screen.js';
import { describeCase } from '../../../domain/cases/caseLabels.js';
import { formatShortDay, formatTime, toDay } from '../../../domain/dates.js';
import { formatCount, formatFileSize, formatInteger } from '../../../domain/text.js';

const RECORD_TYPES = [
  { key: 'nights', icon: 'moon', title: 'Nights' },
  { key: 'payments', icon: 'cash', title: 'Payments' },
  { key: 'calls', icon: 'call', title: 'Calls' },
  { key: 'reminders', icon: 'alarm', title: 'Reminders' },
  { key: 'documents', icon: 'document-text', title: 'Documents' },
  { key: 'letters', icon: 'mail', title: 'Letters' },
  { key: 'packs', icon: 'albums', title: 'Dispute packs' },
];

function describeFiles({ fileCount, fileSizeBytes }) {
  return fileCount === 0
    ? 'No attached files'
    : `${formatCount(fileCount, 'attached file')}, ${formatFileSize(fileSizeBytes)}`;
}

/** `children` are notices, which appear between the date and the lists. */
export function BackupContents({ summary, children }) {
  const { createdAt, cases, recordCounts } = summary;
  const recordTypes = RECORD_TYPES.filter(({ key }) => recordCounts[key] > 0);
  return (
    <ScrollPage>
      <SummaryCard
        caption="Backup made"
        badgeLabel={formatTime(createdAt)}
        figure={formatShortDay(toDay(createdAt))}
      >
        <AppText variant="caption" color="onBrand">
          {describeFiles(summary)}
        </AppText>
      </SummaryCard>
      {children}
      <SectionHeading>{formatCount(cases.length, 'case')}</SectionHeading>
      <RowGroup>
        {cases.map((caseSummary) => (
          <ListRow
            key={caseSummary.id}
            icon="folder"
            title={caseSummary.nickname}
            subtitle={describeCase(caseSummary)}
          />
        ))}
      </RowGroup>
      <SectionHeading>Records</SectionHeading>
      <RowGroup>
        {recordTypes.length === 0 && <ListRow icon="file-tray" title="No records" />}
        {recordTypes.map(({ key, icon, title }) => (
          <ListRow key={key} icon={icon} title={title} value={formatInteger(recordCounts[key])} />
        ))}
      </RowGroup>
    </ScrollPage>
  );
}
