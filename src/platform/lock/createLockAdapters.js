import { biometrics } from './biometrics.js';
import { screenPrivacy } from './screenPrivacy.js';

export function createLockAdapters() {
  return { biometrics, screenPrivacy };
}
