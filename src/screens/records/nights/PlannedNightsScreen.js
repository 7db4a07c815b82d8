import { useController } from 'react-hook-form';
import { CardList } from '../../../components/cards/CardList.js';
import { AppText } from '../../../components/common/AppText.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { SelectableRow } from '../../../components/forms/SelectableRow.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useCase } from '../../../context/CaseContext.js';
import { formatDay } from '../../../domain/dates.js';
import { capitalizeText } from '../../../domain/nights/nightLabels.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { listUnconfirmedDates } from '../../../services/nightService.js';
import { useConfirmPlannedNights } from './useConfirmPlannedNights.js';

const TITLE = 'Did these happen?';

function PlannedNightsForm({ unconfirmedDates }) {
  const { canEdit } = usePlanAccess();
  const confirmNights = useConfirmPlannedNights();
  const form = useRecordForm({
    defaultValues: { missedDates: [] },
    onSave: (values) => confirmNights(unconfirmedDates, values.missedDates),
  });
  const { value: missedDates, onChange } = useController({
    control: form.control,
    name: 'missedDates',
  }).field;

  function renderRow({ date, description }) {
    const isMissed = missedDates.includes(date);
    return (
      <SelectableRow
        role="checkbox"
        icon={isMissed ? 'close' : 'moon'}
        tone={isMissed ? 'warning' : 'brand'}
        title={formatDay(date)}
        subtitle={isMissed ? "Didn't happen" : capitalizeText(description)}
        isSelected={!isMissed}
        isDisabled={!canEdit}
        onPress={() =>
          onChange(
            isMissed ? missedDates.filter((other) => other !== date) : [...missedDates, date],
          )
        }
      />
    );
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      saveLabel="Confirm nights"
      isReadOnly={!canEdit}
      isScrollable={false}
    >
      <CardList
        items={unconfirmedDates}
        keyExtractor={({ date }) => date}
        renderItem={renderRow}
        header={
          <AppText color="textSecondary">
            Untick any night that didn&apos;t happen. It stays in your records but is not counted.
          </AppText>
        }
      />
    </FormScreen>
  );
}

export function PlannedNightsScreen() {
  const query = useServiceQuery(listUnconfirmedDates, [useCase().id], { reloadOnChange: false });
  return (
    <QueryScreen title={TITLE} query={query}>
      {(unconfirmedDates) => <PlannedNightsForm unconfirmedDates={unconfirmedDates} />}
    </QueryScreen>
  );
}
