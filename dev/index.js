// The entry point of a development build: the phone's adapters, with a fake store.
import { createPhoneAdapters } from '../src/platform/createPhoneAdapters.js';
import { createFakeBilling } from './fakeBilling.js';
import { registerDevRoot } from './registerDevRoot.js';

const adapters = createPhoneAdapters();

registerDevRoot({ ...adapters, billing: createFakeBilling({ clock: adapters.clock }) });
