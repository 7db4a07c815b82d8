import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII, SIZES } from '../../styles/tokens.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** A row of `{ value, label }` options, which scrolls when large text makes it overflow. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <View style={[styles.fill, isSelected && styles.selectedFill]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'onBrand' : 'textSecondary'}
                  maxFontSizeMultiplier={1.4}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADII.tile + 1, overflow: 'hidden', backgroundColor: colors.brandTint },
  row: { flexGrow: 1, paddingHorizontal: 4 },
  segment: { flexGrow: 1, minHeight: SIZES.touchTarget, paddingVertical: 4 },
  fill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.tile - 2,
  },
  selectedFill: { backgroundColor: colors.brand },
  label: { fontSize: 14 },
}));
