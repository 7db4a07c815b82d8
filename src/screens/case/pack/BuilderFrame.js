import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { StepHeader } from '../../../components/common/StepHeader.js';
import { Screen } from '../../../components/layout/Screen.js';
import { ReadOnlyBanner } from '../../../components/plan/ReadOnlyBanner.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';
import { useBackButton } from '../../../hooks/useBackButton.js';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused.js';
import { SPACING } from '../../../styles/tokens.js';

export const STEP_COUNT = 4;

export function BuilderHeading({ stepNumber, title }) {
  return (
    <>
      <StepHeader stepNumber={stepNumber} stepCount={STEP_COUNT} title={title} />
      <ReadOnlyBanner />
    </>
  );
}

/** A step's screen. `onBack` also takes Android's back button; without it, both leave the builder. */
export function BuilderFrame({ title = 'Dispute pack', onBack, ...screenProps }) {
  const isFocused = useIsScreenFocused();
  useBackButton(() => onBack(), Boolean(onBack) && isFocused);
  return <Screen title={title} onBack={onBack} {...screenProps} />;
}

/** The step's main button under a one-line `summary`. */
export function BuilderFooter({ summary, error, ...buttonProps }) {
  return (
    <View style={styles.footer}>
      {error && <MessageBox tone="error" message={getErrorMessage(error)} />}
      {summary && (
        <AppText variant="small" color="textSecondary" align="center">
          {summary}
        </AppText>
      )}
      <Button {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.small } });
