const LONG_BACKGROUND_DURATION_MS = 20 * 60_000;

/** A development build has the phone's real lock, which needs no actions. */
export function getLockActions({ appState, biometrics, clock }) {
  if (!biometrics.setPromptOutcome) {
    return {};
  }
  return {
    'Away for 20 minutes': () => {
      appState.setState('background');
      clock.advanceTime(LONG_BACKGROUND_DURATION_MS);
      appState.setState('active');
    },
    'App switcher': () => appState.setState('inactive'),
    Return: () => appState.setState('active'),
    'Prompt succeeds': () => biometrics.setPromptOutcome('success'),
    'Prompt cancelled': () => biometrics.setPromptOutcome('cancelled'),
    'Prompt locked out': () => biometrics.setPromptOutcome('lockout'),
    'Remove passcode': () => biometrics.setDeviceSecure(false),
    'Set passcode': () => biometrics.setDeviceSecure(true),
  };
}
