import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import { Chip } from './Chip.js';

/** One row of `{ value, label }` options that scrolls to the edges of the page. */
export function FilterChips({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page },
  row: { gap: SPACING.small, paddingHorizontal: SPACING.page },
});
