import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App.js';
import { COMPONENT_STAND_INS } from '../../dev/standIns/componentStandIns.js';

// Longer than the timers on which the tab view and virtualised lists update themselves.
const FLUSH_DURATION_MS = 60;
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Lets pending queries and their renders finish. */
export function flushUpdates() {
  return act(() => new Promise((resolve) => setTimeout(resolve, FLUSH_DURATION_MS)));
}

/**
 * Launches the whole app on the database and stand-ins of a test `context`. The app has its own
 * store, so seed records before this call.
 */
export async function renderApp(context) {
  const { database, store, ...adapters } = context;
  const result = render(
    <SafeAreaInsetsContext value={INSETS}>
      <App adapters={{ ...COMPONENT_STAND_INS, ...adapters }} />
    </SafeAreaInsetsContext>,
  );
  await screen.findAllByRole('button');
  await flushUpdates();
  return result;
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses each tab in turn, such as `openTabs('Records', 'Calls')`. */
export async function openTabs(...names) {
  for (const name of names) {
    await pressControl('tab', name);
  }
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Sets the date field named `label` to a day, or a time field to HH:mm. */
export async function pickDate(label, value) {
  await pressButton(new RegExp(`^${label},`));
  fireEvent(await screen.findByLabelText('Picker value'), 'change', { target: { value } });
  await pressButton('Done');
}
