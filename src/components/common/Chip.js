import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** `role` is `radio` in a single choice and `checkbox` in a multiple choice. */
export function Chip({ label, role = 'radio', isSelected, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      <AppText
        variant={isSelected ? 'label' : 'caption'}
        color={isSelected ? 'onBrand' : 'textSecondary'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
