export const LOCK_MESSAGES = {
  authenticationFailed: "Your phone couldn't confirm that it's you. Please try again.",
  authenticationLockout:
    'There have been too many attempts. Unlock your phone with its passcode, then try again.',
  deviceNotSecure: "Set a passcode in your phone's settings first. The app lock uses it.",
};
