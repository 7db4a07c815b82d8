import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's snapshot in the app switcher. On Android this also blocks screenshots. */
export const screenPrivacy = Platform.select({
  ios: {
    enableProtection: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disableProtection: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  android: {
    enableProtection: () => ScreenCapture.preventScreenCaptureAsync(),
    disableProtection: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});
