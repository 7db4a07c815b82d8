import { useEffect, useState } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { SPACING } from '../../styles/tokens.js';

const ENTRANCE_DURATION_MS = 160;

/** The scrim and panel behind a sheet or dialog. The scrim and the back button call `onClose`. */
export function ModalFrame({ title, alignment, panelStyle, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(SPACING.section));
  useBackButton(onClose);

  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [offset]);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { justifyContent: alignment, paddingTop: insets.top + SPACING.gap }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, panelStyle, { transform: [{ translateY: offset }] }]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.scrim },
  panel: { flexShrink: 1, borderColor: colors.divider, backgroundColor: colors.background },
}));
