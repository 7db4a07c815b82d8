function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function createFakeAppState() {
  const listeners = new Set();
  let currentState = 'active';
  return {
    getCurrentState: () => currentState,
    subscribe: (listener) => addListener(listeners, listener),
    setState(state) {
      currentState = state;
      [...listeners].forEach((listener) => listener(state));
    },
  };
}

function createFakeBackButton() {
  const listeners = new Set();
  const backButton = {
    exitCount: 0,
    exitApp() {
      backButton.exitCount += 1;
    },
    subscribe: (listener) => addListener(listeners, listener),
    pressButton: () => [...listeners].at(-1)?.(),
  };
  return backButton;
}

function createFakeLinking() {
  const linking = {
    openedUrls: [],
    canOpenUrls: true,
    async openUrl(url) {
      if (!linking.canOpenUrls) {
        throw new Error(`No app handles url ${url}`);
      }
      linking.openedUrls.push(url);
    },
    openAppSettings: () => linking.openUrl('app-settings:'),
  };
  return linking;
}

/** Stands in for src/platform/device.js. */
export function createDeviceStandIns() {
  return {
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    haptics: { playConfirmation: async () => {} },
    linking: createFakeLinking(),
    splashScreen: { hide: () => {} },
  };
}
