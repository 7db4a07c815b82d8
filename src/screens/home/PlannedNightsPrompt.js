import { useNavigation } from '@react-navigation/native';
import { MessageBox } from '../../components/common/MessageBox.js';
import { useCase } from '../../context/CaseContext.js';
import { useToday } from '../../context/ServiceContext.js';
import { formatNearbyDay } from '../../domain/dates.js';
import { formatNightRange } from '../../domain/nights/nightLabels.js';
import { formatCount, formatList } from '../../domain/text.js';
import { useAction } from '../../hooks/useAction.js';
import { usePlanAccess } from '../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listUnconfirmedDates } from '../../services/nightService.js';
import { useConfirmPlannedNights } from '../records/nights/useConfirmPlannedNights.js';

const MAX_LISTED_DATE_COUNT = 4;

function describeDates(dates, today) {
  return dates.length <= MAX_LISTED_DATE_COUNT
    ? formatList(dates.map((date) => formatNearbyDay(date, today)))
    : formatNightRange({ fromDay: dates[0], toDay: dates.at(-1) }, today);
}

export function PlannedNightsPrompt() {
  const navigation = useNavigation();
  const today = useToday();
  const { canEdit } = usePlanAccess();
  const { data: unconfirmedDates = [] } = useServiceQuery(listUnconfirmedDates, [useCase().id]);
  const confirmNights = useConfirmPlannedNights();
  const confirmAll = useAction(() => confirmNights(unconfirmedDates));
  if (!canEdit || unconfirmedDates.length === 0) {
    return null;
  }
  const dates = unconfirmedDates.map(({ date }) => date);
  return (
    <MessageBox
      icon="moon"
      title={`Did ${formatCount(dates.length, 'planned night')} happen?`}
      message={`${describeDates(dates, today)}. Planned nights count only once you confirm them.`}
      actions={[
        { label: dates.length === 1 ? 'Yes, it did' : 'Yes, all of them', onPress: confirmAll.run },
        { label: 'Review', onPress: () => navigation.navigate('PlannedNights') },
      ]}
    />
  );
}
