import { createStore } from 'zustand/vanilla';
import { isLockDue, isWithinPromptReturnWindow } from '../domain/autoLock.js';
import { AppError } from '../domain/errors.js';
import { updateSettings } from './settingsService.js';

const PROMPT_MESSAGES = {
  unlock: 'Unlock Tallykeep',
  enable: 'Turn on the app lock',
  disable: 'Turn off the app lock',
};

const ERROR_CODES = { lockout: 'authenticationLockout', failed: 'authenticationFailed' };

function isForegroundState(state) {
  return state !== 'inactive' && state !== 'background';
}

/** Resolves to whether the phone has a passcode or enrolled biometrics. */
export function isDeviceSecure(context) {
  return context.biometrics.isDeviceSecure();
}

/**
 * Drives the app store's `isLocked` from the app state and the system prompt. Its own `store` holds
 * `{ isForeground, isPrompting, unlockError }`. `onLockUnavailable` is called when the app opens
 * without a prompt, because the phone's passcode has been removed.
 */
export function createLockController(context, { onLockUnavailable }) {
  const { appState, biometrics, clock, store: appStore } = context;
  const store = createStore(() => ({
    isForeground: isForegroundState(appState.getCurrentState()),
    isPrompting: false,
    unlockError: null,
  }));
  const getNowMs = () => clock.now().getTime();
  let backgroundPeriod = null;
  let lastPrompt = null;
  let isAutomaticPromptDue = appStore.getState().isLocked;

  /** Resolves to false when cancelled, or when another prompt is already open. */
  async function authenticateUser(promptMessage) {
    if (store.getState().isPrompting) {
      return false;
    }
    store.setState({ isPrompting: true, unlockError: null });
    const outcome = await biometrics.authenticate(promptMessage).catch(() => 'failed');
    lastPrompt = { endedAtMs: getNowMs(), isSuccess: outcome === 'success' };
    store.setState({ isPrompting: false });
    if (outcome === 'success') {
      appStore.setState({ isLocked: false });
    } else if (outcome !== 'cancelled') {
      throw new AppError(ERROR_CODES[outcome], `Authentication outcome was ${outcome}`);
    }
    return outcome === 'success';
  }

  async function unlockApp() {
    try {
      if (await isDeviceSecure(context)) {
        await authenticateUser(PROMPT_MESSAGES.unlock);
      } else {
        appStore.setState({ isLocked: false });
        onLockUnavailable();
      }
    } catch (unlockError) {
      store.setState({ unlockError });
    }
  }

  /** Resolves to whether the setting changed. Without a passcode, only disabling is possible. */
  async function setLockEnabled(lockEnabled) {
    const requiresPrompt = await isDeviceSecure(context);
    if (lockEnabled && !requiresPrompt) {
      throw new AppError('deviceNotSecure', 'lockEnabled requires a device passcode');
    }
    const promptMessage = lockEnabled ? PROMPT_MESSAGES.enable : PROMPT_MESSAGES.disable;
    if (requiresPrompt && !(await authenticateUser(promptMessage))) {
      return false;
    }
    await updateSettings(context, { lockEnabled });
    return true;
  }

  // Android's passcode screen puts the app in the background. Treating that return as an ordinary
  // one would lock again after a success, and prompt again after a cancellation.
  function handleReturn({ startMs, startedDuringPrompt }) {
    const { isPrompting } = store.getState();
    const hasPromptJustEnded =
      startedDuringPrompt &&
      !isPrompting &&
      isWithinPromptReturnWindow(getNowMs() - lastPrompt.endedAtMs);
    if (hasPromptJustEnded && lastPrompt.isSuccess) {
      return;
    }
    const { lockEnabled, autoLockSeconds } = appStore.getState().settings;
    if (lockEnabled && isLockDue(getNowMs() - startMs, autoLockSeconds)) {
      appStore.setState({ isLocked: true });
    }
    isAutomaticPromptDue = appStore.getState().isLocked && !isPrompting && !hasPromptJustEnded;
  }

  // `inactive` only covers the content, because iOS also reports it during its own prompts.
  function handleAppState(state) {
    const isForeground = isForegroundState(state);
    if (state === 'background') {
      const startedDuringPrompt = store.getState().isPrompting;
      backgroundPeriod ??= { startMs: getNowMs(), startedDuringPrompt };
    } else if (isForeground && backgroundPeriod) {
      handleReturn(backgroundPeriod);
      backgroundPeriod = null;
    }
    // Set after `isLocked`, so that no render sees the content uncovered in between.
    store.setState({ isForeground });
    if (isForeground && isAutomaticPromptDue) {
      isAutomaticPromptDue = false;
      unlockApp();
    }
  }

  /** Prompts when launched locked, and follows the app state. Returns an unsubscribe function. */
  function watchAppState() {
    const unsubscribe = appState.subscribe(handleAppState);
    handleAppState(appState.getCurrentState());
    return unsubscribe;
  }

  return { store, watchAppState, unlockApp, setLockEnabled };
}
