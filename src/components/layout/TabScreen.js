import { Fragment } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCase } from '../../context/CaseContext.js';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { SPACING } from '../../styles/tokens.js';
import { CaseSwitcher } from '../cases/CaseSwitcher.js';
import { AppText } from '../common/AppText.js';

/** The frame of a tab. Its content remounts for each case, so no state crosses between cases. */
export function TabScreen({ title, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const activeCase = useCase();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <AppText variant="tabTitle" role="heading">
          {title}
        </AppText>
        <CaseSwitcher />
      </View>
      <Fragment key={activeCase.id}>{children}</Fragment>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
  },
}));
