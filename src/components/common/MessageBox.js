import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { TONES } from '../../styles/palettes.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const DEFAULT_ICONS = { error: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** A tinted notice. `actions` is a list of `{ label, onPress }`. */
export function MessageBox({ tone = 'brand', icon, title, message, actions = [], children }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} color={foreground} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="strong" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        ) : null}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
                <AppText variant="label" color={foreground} style={styles.actionLabel}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    gap: SPACING.gap,
    padding: SPACING.card - 2,
    borderRadius: RADII.button,
  },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.section,
    marginBottom: -SPACING.small,
  },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
