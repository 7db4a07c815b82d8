import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { FieldScrollView } from './FieldScrollView.js';

/** A scrolling column with the page's margins and gaps. */
export function ScrollPage({ children, ...scrollProps }) {
  const styles = useStyles();
  return (
    <FieldScrollView contentContainerStyle={styles.page} {...scrollProps}>
      {children}
    </FieldScrollView>
  );
}

/**
 * The frame of a screen above the tabs: back button, title, and a `footer` that stays above the
 * keyboard. With `isScrollable={false}`, `children` fill the space and scroll by themselves.
 */
export function Screen({ title, headerAction, onBack, footer, isScrollable = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const goBack = onBack ?? (navigation.canGoBack() ? navigation.goBack : null);
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }, footer && styles.surface]}>
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both systems pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={[styles.header, { marginTop: insets.top }]}>
          {goBack && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
          {title ? (
            <AppText variant="screenTitle" role="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </AppText>
          ) : null}
          {headerAction}
        </View>
        <View style={styles.fill}>
          {isScrollable ? <ScrollPage>{children}</ScrollPage> : children}
        </View>
        {footer ? <View style={[styles.footer, styles.surface]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
  fill: { flex: 1 },
  header: {
    minHeight: SIZES.touchTarget + 2 * SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
  },
  page: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.section,
  },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
