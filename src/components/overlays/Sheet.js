import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUndoDismissal } from '../../hooks/useUndoDismissal.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { FieldScrollView } from '../layout/FieldScrollView.js';
import { ModalFrame } from './ModalFrame.js';
import { Portal } from './Portal.js';

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, footer, children }) {
  const insets = useSafeAreaInsets();
  useUndoDismissal();
  return (
    <Portal>
      <ModalFrame
        title={title}
        alignment="flex-end"
        onClose={onClose}
        panelStyle={[styles.panel, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText variant="screenTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <FieldScrollView contentContainerStyle={styles.content}>{children}</FieldScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </ModalFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: RADII.summary,
    borderTopRightRadius: RADII.summary,
    borderTopWidth: 1,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.page,
    paddingBottom: SPACING.gap,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
});
