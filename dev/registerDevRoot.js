import { registerRootComponent } from 'expo';
import { createDevController } from './createDevController.js';
import { DevRoot } from './panel/DevRoot.js';

export function registerDevRoot(adapters) {
  const controller = createDevController(adapters);
  // End-to-end tests drive the stand-ins through this.
  globalThis.tallykeepDev = controller;
  registerRootComponent(() => <DevRoot controller={controller} />);
}
