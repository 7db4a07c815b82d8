import { RowGroup } from '../../../../components/cards/Card.js';
import { RadioField } from '../../../../components/forms/RadioField.js';
import { SelectableRow } from '../../../../components/forms/SelectableRow.js';
import { formatShortDay } from '../../../../domain/dates.js';
import { formatPence } from '../../../../domain/money.js';
import { formatCount } from '../../../../domain/text.js';

const ANSWER_OPTIONS = [
  {
    value: 'replace',
    label: "The bank's figures",
    description: 'Replace what you entered, so nothing counts twice',
  },
  { value: 'keep', label: 'Both', description: 'You entered other money, such as cash' },
];

function getAnswer(transfers, replacedIds) {
  if (replacedIds?.length === 0) {
    return 'keep';
  }
  return transfers.every(({ id }) => replacedIds?.includes(id)) ? 'replace' : null;
}

/** Asks which of the stored `transfers` the import replaces. `replacedIds` is null until answered. */
export function ReplacementQuestion({ transfers, replacedIds, onChange }) {
  const subject = formatCount(
    transfers.length,
    "amount you entered isn't",
    "amounts you entered aren't",
  );

  function renderTransfer({ id, date, amountPence }) {
    const isReplaced = Boolean(replacedIds?.includes(id));
    const otherIds = (replacedIds ?? []).filter((replacedId) => replacedId !== id);
    return (
      <SelectableRow
        key={id}
        role="checkbox"
        title={`Replace ${formatPence(amountPence)}`}
        subtitle={`Your entry for ${formatShortDay(date)}`}
        isSelected={isReplaced}
        onPress={() => onChange(isReplaced ? otherIds : [...otherIds, id])}
      />
    );
  }

  return (
    <>
      <RadioField
        label={`${subject} among the transactions you ticked. Which is right?`}
        options={ANSWER_OPTIONS}
        value={getAnswer(transfers, replacedIds)}
        onChange={(answer) => onChange(answer === 'keep' ? [] : transfers.map(({ id }) => id))}
      />
      <RowGroup>{transfers.map(renderTransfer)}</RowGroup>
    </>
  );
}
