// The entry point of the browser preview, loaded by dev/public/index.html.
import '@expo/metro-runtime';
import { registerDevRoot } from '../registerDevRoot.js';
import { createBrowserAdapters } from './createBrowserAdapters.js';

registerDevRoot(createBrowserAdapters());
