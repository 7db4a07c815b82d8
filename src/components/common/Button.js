import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { foreground: 'onBrand', background: 'brand' },
  secondary: { foreground: 'brandText', background: 'surface', border: 'divider' },
  tinted: { foreground: 'brandText', background: 'brandTint' },
  plain: { foreground: 'brandText' },
  destructive: { foreground: 'onBrand', background: 'destructive' },
  plainDestructive: { foreground: 'error' },
};

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANTS[variant];
  const colorStyle = {
    backgroundColor: colors[background],
    borderColor: colors[border] ?? 'transparent',
  };
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, colorStyle, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={foreground} size={isCompact ? 19 : 22} />}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  compact: { minHeight: 48, paddingHorizontal: SPACING.gap, borderRadius: RADII.input },
  label: { flexShrink: 1 },
});
