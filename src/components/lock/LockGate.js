import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LockContext, useIsContentHidden } from '../../context/LockContext.js';
import { useServiceContext, useSetting } from '../../context/ServiceContext.js';
import { useToast } from '../../hooks/useToast.js';
import { createLockController } from '../../services/createLockController.js';
import { LockScreen } from './LockScreen.js';

const LOCK_UNAVAILABLE_MESSAGE =
  "Tallykeep opened without its lock, because this phone no longer has a passcode. Set one in your phone's settings to lock it again.";

function useScreenPrivacy() {
  const { screenPrivacy } = useServiceContext();
  const isLockEnabled = useSetting('lockEnabled');
  useEffect(() => {
    if (!isLockEnabled) {
      return undefined;
    }
    // The lock screen still covers the content when the system's protection is unavailable.
    Promise.allSettled([screenPrivacy.enableProtection()]);
    return () => {
      Promise.allSettled([screenPrivacy.disableProtection()]);
    };
  }, [isLockEnabled, screenPrivacy]);
}

/** The keyboard draws over the lock screen, types into the hidden field and suggests its words. */
function useKeyboardSuppression(isEnabled) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isEnabled]);
}

function ProtectedContent({ children }) {
  const isHidden = useIsContentHidden();
  useScreenPrivacy();
  useKeyboardSuppression(isHidden);
  return (
    <View style={styles.fill}>
      {/* Without collapsable={false}, hiding would move every native child to a new parent. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        inert={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && <LockScreen />}
    </View>
  );
}

/** Hides `children` while the app is locked. They stay mounted, so that drafts survive. */
export function LockGate({ children }) {
  const context = useServiceContext();
  const toast = useToast();
  const [controller] = useState(() =>
    createLockController(context, {
      onLockUnavailable: () => toast.showInfo(LOCK_UNAVAILABLE_MESSAGE),
    }),
  );
  useEffect(() => controller.watchAppState(), [controller]);
  return (
    <LockContext value={controller}>
      <ProtectedContent>{children}</ProtectedContent>
    </LockContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
