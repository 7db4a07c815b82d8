import { ListRow } from '../cards/ListRow.js';
import { Icon } from '../common/Icon.js';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A ListRow with the `role` of `radio` or `checkbox`. */
export function SelectableRow({ role = 'radio', isSelected, ...rowProps }) {
  const { selected, unselected } = INDICATOR_ICONS[role];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? selected : unselected}
          color={isSelected ? 'brandText' : 'inputOutline'}
          size={26}
        />
      }
      {...rowProps}
    />
  );
}
