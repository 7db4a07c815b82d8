function createFakeBiometrics(appState) {
  let isSecure = true;
  let promptOutcome = 'success';
  let resolvePrompt = null;

  const biometrics = {
    promptMessages: [],
    /** The app state during a prompt: `inactive` on iOS, `background` on Android's passcode screen. */
    promptAppState: 'inactive',
    /** When false, the result arrives first and the caller restores the `active` state. */
    restoresAppState: true,

    isDeviceSecure: async () => isSecure,

    async authenticate(promptMessage) {
      if (resolvePrompt || appState.getCurrentState() !== 'active') {
        throw new Error('authenticate requires the active app state and no open prompt');
      }
      biometrics.promptMessages.push(promptMessage);
      const answer = new Promise((resolve) => {
        resolvePrompt = resolve;
      });
      await Promise.resolve();
      appState.setState(biometrics.promptAppState);
      const outcome = promptOutcome === 'pending' ? await answer : promptOutcome;
      resolvePrompt = null;
      if (biometrics.restoresAppState) {
        appState.setState('active');
      }
      return outcome;
    },

    setDeviceSecure(isDeviceSecure) {
      isSecure = isDeviceSecure;
    },

    /** `success`, `cancelled`, `lockout`, `failed`, or `pending` to wait for `answerPrompt`. */
    setPromptOutcome(outcome) {
      promptOutcome = outcome;
    },

    answerPrompt: (outcome) => resolvePrompt(outcome),
  };
  return biometrics;
}

function createFakeScreenPrivacy() {
  const screenPrivacy = {
    isProtected: false,
    async enableProtection() {
      screenPrivacy.isProtected = true;
    },
    async disableProtection() {
      screenPrivacy.isProtected = false;
    },
  };
  return screenPrivacy;
}

/** Stands in for src/platform/lock. */
export function createLockStandIns({ appState }) {
  return { biometrics: createFakeBiometrics(appState), screenPrivacy: createFakeScreenPrivacy() };
}
