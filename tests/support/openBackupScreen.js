import { openTabs, pressButton, renderApp } from './renderApp.js';

export async function openBackupScreen(context) {
  await renderApp(context);
  await openTabs('Settings');
  await pressButton(/^Back ?up.*, /);
}
