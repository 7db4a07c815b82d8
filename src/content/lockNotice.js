/** Shown wherever the lock can be turned on. */
export const SHARED_PASSCODE_NOTICE = {
  icon: 'shield-checkmark',
  title: 'Who knows your passcode?',
  message:
    "Anyone who can unlock this phone can open Tallykeep too. If it's safe to, change the passcode and remove other people's faces and fingerprints.",
};
