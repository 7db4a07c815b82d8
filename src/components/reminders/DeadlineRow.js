import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../context/ServiceContext.js';
import { formatNearbyDay } from '../../domain/dates.js';
import { getDeadlineBadge } from '../../domain/documents/documentLabels.js';
import { ListRow } from '../cards/ListRow.js';

/** A decision's countdown, which opens the decision. */
export function DeadlineRow({ entry }) {
  const navigation = useNavigation();
  const today = useToday();
  const { documentId, title, actionLabel, deadlineDate } = entry.record;
  const { label: countdown, tone } = getDeadlineBadge(deadlineDate, today);
  const subtitle = `By ${formatNearbyDay(deadlineDate, today)}`;
  return (
    <ListRow
      icon="hourglass"
      tone={tone}
      title={actionLabel}
      subtitle={subtitle}
      badge={{ label: countdown.replace(/ left$/, ''), tone }}
      label={[actionLabel, subtitle, countdown, title].join(', ')}
      onPress={() => navigation.navigate('Document', { documentId })}
    />
  );
}
