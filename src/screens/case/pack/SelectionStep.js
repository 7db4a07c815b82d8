import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Button } from '../../../components/common/Button.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { SelectableRow } from '../../../components/forms/SelectableRow.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useCase } from '../../../context/CaseContext.js';
import { SCHEDULE_TITLES } from '../../../domain/pack/indexEntries.js';
import { addItems, RECORD_TYPES, removeItems } from '../../../domain/pack/packItems.js';
import { formatCount, formatInteger } from '../../../domain/text.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { getPackChoices } from '../../../services/packSelectionService.js';
import { BuilderFooter, BuilderFrame, BuilderHeading } from './BuilderFrame.js';
import { ITEM_ICONS, RECORD_TYPE_LABELS } from './packLabels.js';
import { PeriodFields } from './PeriodFields.js';
import { RecordPicker } from './RecordPicker.js';

function listScheduleOptions({ night, payment, call }) {
  const describeRecords = (count, text) => (count > 0 ? text : 'None in this period');
  return [
    { type: 'nights', subtitle: describeRecords(night, 'Calendars, totals and the band') },
    {
      type: 'payments',
      subtitle: describeRecords(payment, `${formatCount(payment, 'payment')}, with the balance`),
    },
    { type: 'calls', subtitle: describeRecords(call, `${formatCount(call, 'call')}, in full`) },
    { type: 'chronology', subtitle: 'What you chose, in date order' },
  ];
}

function describeChosenCount(chosenCount, availableCount) {
  if (chosenCount > 0) {
    return `${formatInteger(chosenCount)} chosen`;
  }
  return availableCount > 0 ? `${formatInteger(availableCount)} to choose from` : 'None to choose';
}

function Selection({ draft, choices, saveError, onChange }) {
  const { canEdit } = usePlanAccess();
  const [pickerType, setPickerType] = useState(null);
  const period = { rangeFrom: draft.rangeFrom, rangeTo: draft.rangeTo };
  const itemRefs = draft.itemRefs ?? choices.suggestedItemRefs;
  const countChosen = (type) => itemRefs.filter((itemRef) => itemRef.type === type).length;

  function setChosen(changedRefs, isChosen) {
    onChange({ itemRefs: (isChosen ? addItems : removeItems)(itemRefs, changedRefs) });
  }

  if (pickerType) {
    return (
      <RecordPicker
        type={pickerType}
        period={period}
        chosenRefs={itemRefs.filter(({ type }) => type === pickerType)}
        onSetChosen={setChosen}
        onClose={() => setPickerType(null)}
      />
    );
  }
  const footer = (
    <BuilderFooter
      label="Check the index"
      summary={
        itemRefs.length > 0
          ? `${formatCount(itemRefs.length, 'item')} chosen`
          : 'Choose at least one item'
      }
      error={saveError}
      isDisabled={itemRefs.length === 0}
      onPress={() => onChange({ stepNumber: 3 })}
    />
  );
  return (
    <BuilderFrame footer={footer} onBack={() => onChange({ stepNumber: 1 })}>
      <BuilderHeading stepNumber={2} title="Choose what goes in" />
      <PeriodFields
        period={period}
        earliestDay={choices.earliestDay}
        isDisabled={!canEdit}
        onChange={onChange}
      />
      <SectionHeading>Whole records for this period</SectionHeading>
      <RowGroup>
        {listScheduleOptions(choices.counts).map(({ type, subtitle }) => (
          <SelectableRow
            key={type}
            role="checkbox"
            icon={ITEM_ICONS[type]}
            title={SCHEDULE_TITLES[type]}
            subtitle={subtitle}
            isSelected={countChosen(type) > 0}
            isDisabled={!canEdit}
            onPress={() => setChosen([{ type }], countChosen(type) === 0)}
          />
        ))}
      </RowGroup>
      <SectionHeading>Pick one by one</SectionHeading>
      <RowGroup>
        {RECORD_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={ITEM_ICONS[type]}
            title={RECORD_TYPE_LABELS[type]}
            subtitle={describeChosenCount(countChosen(type), choices.counts[type])}
            hasChevron
            onPress={() => setPickerType(type)}
          />
        ))}
      </RowGroup>
      {canEdit && draft.itemRefs && (
        <Button
          label="Go back to the suggested items"
          variant="plain"
          isCompact
          onPress={() => onChange({ itemRefs: null })}
        />
      )}
    </BuilderFrame>
  );
}

export function SelectionStep(props) {
  const { purpose, rangeFrom, rangeTo } = props.draft;
  const query = useServiceQuery(getPackChoices, [useCase().id, { purpose, rangeFrom, rangeTo }], {
    keepPreviousData: true,
  });
  return (
    <QueryScreen title="Dispute pack" query={query}>
      {(choices) => <Selection {...props} choices={choices} />}
    </QueryScreen>
  );
}
