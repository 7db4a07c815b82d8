import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, isOptional, hint, error, children }) {
  return (
    <View style={styles.frame}>
      {label ? (
        <AppText variant="label">
          {label}
          {isOptional && <AppText variant="secondary"> (optional)</AppText>}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText variant="caption" color="error" role="alert">
          {error}
        </AppText>
      ) : null}
      {!error && hint ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

/** The outlined box shared by text and date fields. */
export const useInputStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  box: {
    flex: 1,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brandText, boxShadow: `0 0 0 1px ${colors.brandText}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { borderColor: colors.divider, backgroundColor: colors.background },
  value: { flex: 1 },
}));

const styles = StyleSheet.create({ frame: { gap: 6, marginBottom: SPACING.tiny } });
