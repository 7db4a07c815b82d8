import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, BackHandler, useWindowDimensions } from 'react-native';

SplashScreen.preventAutoHideAsync();

export const appInfo = { version: Constants.expoConfig.version };

export const splashScreen = { hide: () => SplashScreen.hide() };

export const appState = {
  getCurrentState: () => AppState.currentState,
  /** Calls `listener` with `active`, `inactive` or `background`. Returns an unsubscribe function. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

export const backButton = {
  exitApp: () => BackHandler.exitApp(),
  /** The newest listener takes Android's back button. Returns an unsubscribe function. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export const haptics = {
  // A phone without a vibration motor rejects; the visible confirmation is enough there.
  playConfirmation: () =>
    Promise.allSettled([Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)]),
};

export const linking = {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};

export const textSize = { useFontScale: () => useWindowDimensions().fontScale };
