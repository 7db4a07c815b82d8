import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { MessageBox } from '../../components/common/MessageBox.js';
import { SectionHeading } from '../../components/common/SectionHeading.js';
import { useCase } from '../../context/CaseContext.js';
import { useToday } from '../../context/ServiceContext.js';
import { isOverdue } from '../../domain/agenda.js';
import { formatNearbyDay } from '../../domain/dates.js';
import { getDeadlineBadge } from '../../domain/documentLabels.js';
import { formatNearbyTimestamp, getReminderIcon } from '../../domain/reminderLabels.js';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listComingUp } from '../../services/agendaService.js';

function DeadlineRow({ deadline }) {
  const navigation = useNavigation();
  const today = useToday();
  const badge = getDeadlineBadge(deadline.deadlineDate, today);
  const subtitle = `By ${formatNearbyDay(deadline.deadlineDate, today)}`;
  return (
    <ListRow
      icon="hourglass"
      tone={badge.tone}
      title={deadline.actionLabel}
      subtitle={subtitle}
      badge={badge}
      label={[deadline.actionLabel, deadline.title, subtitle, badge.label].join(', ')}
      onPress={() => navigation.navigate('Document', { documentId: deadline.documentId })}
    />
  );
}

function ReminderRow({ entry }) {
  const navigation = useNavigation();
  const today = useToday();
  const isLate = isOverdue(entry, useCurrentTimestamp());
  return (
    <ListRow
      icon={getReminderIcon(entry.record)}
      tone={isLate ? 'error' : 'brand'}
      title={entry.record.title}
      subtitle={formatNearbyTimestamp(entry.at, today)}
      badge={isLate ? { label: 'Overdue', tone: 'error' } : null}
      onPress={() => navigation.navigate('ReminderEditor', { reminderId: entry.id })}
    />
  );
}

function EntryList({ entries }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {entries.map((entry) =>
        entry.type === 'deadline' ? (
          <DeadlineRow key={entry.id} deadline={entry.record} />
        ) : (
          <ReminderRow key={entry.id} entry={entry} />
        ),
      )}
      {entries.length === 0 && (
        <ListRow
          icon="alarm-outline"
          tone="neutral"
          title="Add a reminder"
          subtitle="Nothing is coming up."
          hasChevron
          onPress={() => navigation.navigate('ReminderEditor')}
        />
      )}
    </RowGroup>
  );
}

export function ComingUp() {
  const query = useServiceQuery(listComingUp, [useCase().id]);
  if (query.isLoading) {
    return null;
  }
  return (
    <>
      <SectionHeading>Coming up</SectionHeading>
      {query.error ? (
        <MessageBox
          tone="error"
          message="Your reminders and deadlines didn't load."
          actions={[{ label: 'Try again', onPress: query.retry }]}
        />
      ) : (
        <EntryList entries={query.data} />
      )}
    </>
  );
}
