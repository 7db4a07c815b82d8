import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { SectionHeading } from '../../components/common/SectionHeading.js';
import { DeadlineRow } from '../../components/reminders/DeadlineRow.js';
import { ReminderRow } from '../../components/reminders/ReminderRow.js';
import { useCase } from '../../context/CaseContext.js';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listComingUp } from '../../services/agendaService.js';
import { LoadErrorBox } from './LoadErrorBox.js';

function EntryList({ entries }) {
  const navigation = useNavigation();
  const now = useCurrentTimestamp();
  return (
    <RowGroup>
      {entries.map((entry) =>
        entry.type === 'deadline' ? (
          <DeadlineRow key={entry.id} entry={entry} />
        ) : (
          <ReminderRow key={entry.id} entry={entry} now={now} showsOverdueBadge />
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
        <LoadErrorBox title="Your reminders and deadlines didn't load" query={query} />
      ) : (
        <EntryList entries={query.data} />
      )}
    </>
  );
}
