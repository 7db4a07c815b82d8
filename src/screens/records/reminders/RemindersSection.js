import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/cards/CardList.js';
import { Button } from '../../../components/common/Button.js';
import { EmptyPage, EmptyState } from '../../../components/common/EmptyState.js';
import { FilterChips } from '../../../components/common/FilterChips.js';
import { FloatingButton } from '../../../components/common/FloatingButton.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { QueryBoundary } from '../../../components/common/QueryBoundary.js';
import { useCase } from '../../../context/CaseContext.js';
import { getAgendaHeading } from '../../../domain/reminders/agenda.js';
import { formatMonth, toDay } from '../../../domain/dates.js';
import { useCurrentTimestamp } from '../../../hooks/useCurrentTimestamp.js';
import { usePagedQuery } from '../../../hooks/useServiceQuery.js';
import { getAgenda } from '../../../services/agendaService.js';
import { AgendaRow } from './AgendaRow.js';
import { AlertNotice } from './AlertNotice.js';

const VIEW_OPTIONS = [
  { value: 'open', label: 'To do' },
  { value: 'done', label: 'Done' },
];

const EMPTY_STATES = {
  open: {
    icon: 'checkmark-done',
    tone: 'success',
    title: "You're up to date",
    message: 'Nothing is waiting. Add a reminder when something comes up.',
  },
  done: {
    icon: 'checkmark-done',
    title: 'Nothing ticked off yet',
    message: 'Reminders that you mark as done are kept here.',
  },
};

function NoReminders({ onAdd }) {
  return (
    <EmptyPage
      icon="alarm"
      accentIcon="notifications"
      title="No reminders yet"
      message="Get an alert before a deadline or a promised call-back. Payment due dates show here too."
    >
      <Button label="Add a reminder" icon="add" onPress={onAdd} />
    </EmptyPage>
  );
}

function AgendaControls({ view, onChangeView }) {
  const navigation = useNavigation();
  return (
    <View style={styles.controls}>
      <FilterChips label="Show" options={VIEW_OPTIONS} value={view} onChange={onChangeView} />
      <IconButton
        icon="notifications-outline"
        label="Notification settings"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </View>
  );
}

export function RemindersSection() {
  const navigation = useNavigation();
  const now = useCurrentTimestamp();
  const [selectedView, setSelectedView] = useState('open');
  const parameters = [useCase().id, selectedView];
  const query = usePagedQuery(getAgenda, parameters, ({ entries }) => entries.length);
  const addReminder = () => navigation.navigate('ReminderEditor');

  function renderAgenda({ view, entries, hasDoneReminders }) {
    if (view === 'open' && entries.length === 0 && !hasDoneReminders) {
      return <NoReminders onAdd={addReminder} />;
    }
    const hasOpenReminders = entries.some(
      ({ type, record }) => type === 'reminder' && !record.done,
    );
    return (
      <>
        <CardList
          items={entries}
          renderItem={(entry) => <AgendaRow entry={entry} now={now} />}
          getHeading={(entry) =>
            view === 'open' ? getAgendaHeading(entry, now) : formatMonth(toDay(entry.at))
          }
          header={
            <>
              <AgendaControls view={selectedView} onChangeView={setSelectedView} />
              {hasOpenReminders && <AlertNotice />}
            </>
          }
          emptyState={<EmptyState {...EMPTY_STATES[view]} />}
          onEndReached={query.loadMore}
        />
        <FloatingButton label="Add a reminder" onPress={addReminder} />
      </>
    );
  }

  return <QueryBoundary query={query}>{renderAgenda}</QueryBoundary>;
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
