import { createFakeBilling } from '../fakeBilling.js';
import { createFakeNotifier } from '../fakeNotifier.js';
import { createBackupStandIns } from './backupStandIns.js';
import { createDeviceStandIns } from './fakeDevice.js';
import { createLockStandIns } from './lockStandIns.js';

/** The stand-ins that run both in the browser and under plain Node. */
export function createCommonStandIns({ clock, files }) {
  const device = createDeviceStandIns();
  return {
    ...device,
    ...createBackupStandIns({ files }),
    ...createLockStandIns({ appState: device.appState }),
    appInfo: { version: 'development' },
    billing: createFakeBilling({ clock }),
    notifier: createFakeNotifier({ clock }),
  };
}
