import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const OUTCOMES_BY_ERROR = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'lockout',
};

export const biometrics = {
  isDeviceSecure: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /**
   * Resolves to `success`, `cancelled`, `lockout` or `failed`. The system offers the passcode when
   * biometrics are missing, not enrolled or not recognised.
   */
  async authenticate(promptMessage) {
    const { success, error } = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    return success ? 'success' : (OUTCOMES_BY_ERROR[error] ?? 'failed');
  },
};
