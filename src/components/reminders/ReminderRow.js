import { useNavigation } from '@react-navigation/native';
import { isOverdue } from '../../domain/reminders/agenda.js';
import { toDay } from '../../domain/dates.js';
import { formatNearbyTimestamp, getReminderIcon } from '../../domain/reminders/reminderLabels.js';
import { ListRow } from '../cards/ListRow.js';

const OVERDUE_BADGE = { label: 'Overdue', tone: 'error' };

/** `showsOverdueBadge` is for lists that have no Overdue heading. */
export function ReminderRow({ entry, now, showsOverdueBadge = false, accessory }) {
  const navigation = useNavigation();
  const reminder = entry.record;
  const isLate = isOverdue(entry, now);
  return (
    <ListRow
      icon={getReminderIcon(reminder)}
      tone={isLate ? 'error' : 'brand'}
      title={reminder.title}
      subtitle={formatNearbyTimestamp(reminder.at, toDay(now))}
      badge={isLate && showsOverdueBadge ? OVERDUE_BADGE : null}
      accessory={accessory}
      onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
    />
  );
}
