import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { ModalFrame } from './ModalFrame.js';

/** Shown by `useConfirm`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}) {
  return (
    <ModalFrame
      title={title}
      alignment="center"
      panelStyle={styles.panel}
      onClose={() => onAnswer(false)}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </View>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  panel: { margin: SPACING.section, borderRadius: RADII.summary, borderWidth: 1 },
  content: { gap: SPACING.small, padding: SPACING.section },
  actions: { gap: SPACING.small, marginTop: SPACING.gap },
});
