import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import { Chip } from '../common/Chip.js';
import { FieldFrame } from './FieldFrame.js';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** A choice among short `{ value, label }` options. With `isMultiple`, `value` is an array. */
export function ChipField({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  isMultiple = false,
  isDisabled,
}) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={isMultiple ? value.includes(option.value) : option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(isMultiple ? toggleValue(value, option.value) : option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
