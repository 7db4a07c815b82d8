import { openTabs, pressButton, renderApp } from './renderApp.js';
import { createContextWithCase } from './testContext.js';

/** Launches the app, by default with no plan, and presses the button `name` on the Tools tab. */
export async function openTool(name, { seedRecords, ...options } = {}) {
  const fixture = await createContextWithCase({ planState: 'none', ...options });
  await seedRecords?.(fixture);
  await renderApp(fixture.context);
  await openTabs('Tools');
  await pressButton(name);
  return fixture.context;
}
