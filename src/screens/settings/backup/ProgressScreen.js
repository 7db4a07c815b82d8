import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { ProgressBar } from '../../../components/common/ProgressBar.js';
import { Screen } from '../../../components/layout/Screen.js';
import { useTheme } from '../../../context/ThemeContext.js';

export const KEY_DERIVATION_STAGE = {
  icon: 'key',
  title: 'Working out your key',
  message:
    'Keep Tallykeep open for a minute or two. This is slow on purpose, to make your passphrase hard to guess.',
};

/** `stage` is `{ icon, title, message }`. A null `fraction` shows a spinner instead of a bar. */
export function ProgressScreen({ title, stage, fraction = null, onCancel }) {
  const { colors } = useTheme();
  return (
    <Screen
      title={title}
      onBack={onCancel}
      footer={onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <EmptyState {...stage}>
        {fraction === null ? (
          <ActivityIndicator size="large" color={colors.brandText} aria-label={stage.title} />
        ) : (
          <>
            <ProgressBar label={stage.title} fraction={fraction} />
            <AppText variant="caption" color="textSecondary" align="center">
              {`${Math.round(fraction * 100)}%`}
            </AppText>
          </>
        )}
      </EmptyState>
    </Screen>
  );
}
