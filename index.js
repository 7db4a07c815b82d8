import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createPhoneAdapters } from './src/platform/createPhoneAdapters.js';

const adapters = createPhoneAdapters();

function Root() {
  return <App adapters={adapters} />;
}

registerRootComponent(Root);
