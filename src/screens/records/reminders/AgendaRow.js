import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Icon } from '../../../components/common/Icon.js';
import { Touchable } from '../../../components/common/Touchable.js';
import { DeadlineRow } from '../../../components/reminders/DeadlineRow.js';
import { ReminderRow } from '../../../components/reminders/ReminderRow.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { isOverdue } from '../../../domain/reminders/agenda.js';
import { formatNearbyDay, toDay } from '../../../domain/dates.js';
import { formatPence } from '../../../domain/money.js';
import { getPaymentBadge } from '../../../domain/payments/paymentLabels.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToast } from '../../../hooks/useToast.js';
import { setReminderDone } from '../../../services/reminderService.js';
import { SIZES } from '../../../styles/tokens.js';

function DoneCheckbox({ reminder }) {
  const context = useServiceContext();
  const toast = useToast();
  const { caseId, id, title, done } = reminder;
  const toggleDone = useAction(async () => {
    await setReminderDone(context, caseId, id, !done);
    toast.showSuccess(done ? 'Moved back to To do' : 'Marked as done', {
      onUndo: () => setReminderDone(context, caseId, id, done),
    });
  });
  return (
    <Touchable
      role="checkbox"
      aria-checked={done}
      label={`Done: ${title}`}
      onPress={toggleDone.run}
      style={styles.checkbox}
    >
      <Icon
        name={done ? 'checkmark-circle' : 'ellipse-outline'}
        color={done ? 'success' : 'inputOutline'}
        size={30}
      />
    </Touchable>
  );
}

function PaymentRow({ entry, now }) {
  const navigation = useNavigation();
  const { role } = useCase();
  const summary = entry.record;
  const isLate = isOverdue(entry, now);
  const isSettled = summary.shortfallPence === 0;
  return (
    <ListRow
      icon="cash"
      tone={isLate ? 'error' : 'brand'}
      title={`${formatPence(summary.amountDuePence)} due`}
      subtitle={formatNearbyDay(summary.dueDate, toDay(now))}
      badge={isLate || isSettled ? getPaymentBadge(summary, role) : null}
      onPress={() => navigation.navigate('PaymentEditor', { paymentId: summary.id })}
    />
  );
}

export function AgendaRow({ entry, now }) {
  if (entry.type === 'deadline') {
    return <DeadlineRow entry={entry} />;
  }
  if (entry.type === 'payment') {
    return <PaymentRow entry={entry} now={now} />;
  }
  return (
    <ReminderRow entry={entry} now={now} accessory={<DoneCheckbox reminder={entry.record} />} />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
