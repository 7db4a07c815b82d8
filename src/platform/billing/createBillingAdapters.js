import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createAppStoreClient } from './appStore.js';
import { createStoreBilling } from './createStoreBilling.js';
import { createGooglePlayClient } from './googlePlay.js';

export function createBillingAdapters() {
  const nativeModule = requireOptionalNativeModule('StoreBilling');
  const client =
    Platform.OS === 'ios'
      ? createAppStoreClient(nativeModule)
      : createGooglePlayClient(nativeModule, Constants.expoConfig.android.package);
  return { billing: createStoreBilling(nativeModule, client) };
}
