import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayState, useOverlayStore } from '../../context/OverlayContext.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { useAction } from '../../hooks/useAction.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

const MIN_DURATION_MS = 3000;
const UNDO_DURATION_MS = 8000;
const DURATION_PER_CHARACTER_MS = 70;
// Clears both the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 88;

function getDurationMs({ message, onUndo }) {
  return Math.max(
    onUndo ? UNDO_DURATION_MS : MIN_DURATION_MS,
    message.length * DURATION_PER_CHARACTER_MS,
  );
}

/** Shown by `useToast`. `isAtTop` keeps it off an open sheet. */
export function Toast({ isAtTop }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { store } = useServiceContext();
  const overlayStore = useOverlayStore();
  const toast = useOverlayState((state) => state.toast);
  const undo = useAction(async () => {
    overlayStore.setState({ toast: null });
    await toast.onUndo();
  });

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    if (!store.getState().isLocked) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
    const timer = setTimeout(() => overlayStore.setState({ toast: null }), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [overlayStore, store, toast]);

  if (!toast) {
    return null;
  }
  const position = isAtTop
    ? { top: insets.top + SPACING.gap }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View
      role="status"
      style={[styles.toast, position]}
      onLayout={({ nativeEvent }) =>
        overlayStore.setState({ toastHeight: nativeEvent.layout.height })
      }
    >
      <View style={styles.message}>
        <Icon name={toast.icon} color="toastAction" />
        <AppText variant="caption" color="onBrand" style={styles.text}>
          {toast.message}
        </AppText>
      </View>
      {toast.onUndo && (
        <Touchable label="Undo" onPress={undo.run} style={styles.action}>
          <AppText variant="label" color="toastAction">
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    flexDirection: 'row',
    borderRadius: RADII.input,
    backgroundColor: colors.toast,
    boxShadow: colors.cardShadow,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.card - 2,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  action: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.card,
  },
}));
