import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../content/errorMessages/index.js';
import { useLockController, useLockState } from '../../context/LockContext.js';
import { useAppStore, useServiceContext } from '../../context/ServiceContext.js';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { BrandMark } from '../common/BrandMark.js';
import { Button } from '../common/Button.js';
import { MessageBox } from '../common/MessageBox.js';

function UnlockControls() {
  const styles = useStyles();
  const { backButton } = useServiceContext();
  const { unlockApp } = useLockController();
  const isPrompting = useLockState((state) => state.isPrompting);
  const unlockError = useLockState((state) => state.unlockError);
  // Otherwise the back button would close the hidden screen or dialog.
  useBackButton(() => backButton.exitApp());
  return (
    <View style={styles.controls}>
      {unlockError && <MessageBox tone="error" message={getErrorMessage(unlockError)} />}
      <Button label="Unlock" icon="lock-open" isBusy={isPrompting} onPress={unlockApp} />
    </View>
  );
}

/** Shows only the logo in the app switcher, and adds the unlock controls once locked. */
export function LockScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLocked = useAppStore((state) => state.isLocked);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <BrandMark size={96} />
        <AppText variant="tabTitle" role="heading" align="center" style={styles.title}>
          {isLocked ? 'Tallykeep is locked' : 'Tallykeep'}
        </AppText>
        {isLocked && (
          <AppText color="textSecondary" align="center">
            Use your face, fingerprint or phone passcode to open it.
          </AppText>
        )}
      </ScrollView>
      {isLocked && <UnlockControls />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.section,
  },
  title: { marginTop: SPACING.gap },
  controls: { gap: SPACING.gap, padding: SPACING.page },
}));
