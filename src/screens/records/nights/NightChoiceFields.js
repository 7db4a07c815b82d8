import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ChipField } from '../../../components/forms/ChipField.js';
import { SwitchRow } from '../../../components/forms/SwitchRow.js';
import { useCase } from '../../../context/CaseContext.js';
import { getStayLabel } from '../../../domain/nights/nightLabels.js';
import { isUserPayer } from '../../../domain/sharedCare.js';

function listOptions(caseRecord, unchangedLabel) {
  const stayOptions = [
    { value: 'user', label: getStayLabel(caseRecord, true) },
    { value: 'otherParent', label: getStayLabel(caseRecord, false) },
  ];
  return [
    ...(isUserPayer(caseRecord.role) ? stayOptions : stayOptions.reverse()),
    { value: 'missed', label: "Planned but didn't happen" },
    ...(unchangedLabel ? [{ value: 'unchanged', label: unchangedLabel }] : []),
    { value: 'none', label: 'Not logged' },
  ];
}

/** `value` maps each child's ID to a choice. `unchangedLabel` offers the `unchanged` choice. */
export function NightChoiceFields({ value, onChange, isFuture, unchangedLabel }) {
  const caseRecord = useCase();
  const { children } = caseRecord;
  const firstChoice = value[children[0].id];
  const [isShared, setIsShared] = useState(children.every(({ id }) => value[id] === firstChoice));
  const options = listOptions(caseRecord, unchangedLabel);
  const getQuestion = (name, isPlural) =>
    isFuture ? `Where will ${name} stay?` : `Where ${isPlural ? 'were' : 'was'} ${name}?`;

  function chooseForAll(choice) {
    onChange(Object.fromEntries(children.map(({ id }) => [id, choice])));
  }

  function handleSharedChange(isNowShared) {
    setIsShared(isNowShared);
    if (isNowShared) {
      chooseForAll(firstChoice);
    }
  }

  return (
    <>
      {isShared && children.length > 1 ? (
        <ChipField
          options={options}
          label={getQuestion('the children', true)}
          value={firstChoice}
          onChange={chooseForAll}
        />
      ) : (
        children.map(({ id, name }) => (
          <ChipField
            key={id}
            options={options}
            label={getQuestion(name, false)}
            value={value[id]}
            onChange={(choice) => onChange({ ...value, [id]: choice })}
          />
        ))
      )}
      {children.length > 1 && (
        <RowGroup>
          <SwitchRow label="Same for every child" value={isShared} onChange={handleSharedChange} />
        </RowGroup>
      )}
    </>
  );
}
