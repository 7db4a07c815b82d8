import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';

/** Says what a screen is for; `children` are its buttons. Use it inside a scrolling parent. */
export function EmptyState({ icon, accentIcon, tone, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <IconTile name={icon} tone={tone} size={124} />
        {accentIcon && (
          <View style={styles.accent}>
            <Icon name={accentIcon} color="highlight" />
          </View>
        )}
      </View>
      <AppText variant="screenTitle" role="heading" aria-level={2} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** An EmptyState that fills the space that it is given, and scrolls by itself. */
export function EmptyPage(props) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flexGrow: 1, paddingHorizontal: SPACING.page },
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.section,
  },
  illustration: { alignSelf: 'center', marginBottom: SPACING.gap },
  accent: {
    position: 'absolute',
    top: -10,
    right: -18,
    padding: 10,
    borderRadius: RADII.input,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.highlightTint,
  },
  actions: { gap: SPACING.small, marginTop: SPACING.gap },
}));
