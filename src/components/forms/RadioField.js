import { RowGroup } from '../cards/Card.js';
import { FieldFrame } from './FieldFrame.js';
import { SelectableRow } from './SelectableRow.js';

/** One choice among `{ value, label, description, icon }` options, as rows. */
export function RadioField({ label, hint, error, options, value, onChange, isDisabled }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <RowGroup role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <SelectableRow
            key={option.value}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
