import { act, screen } from '@testing-library/react-native';
import { openTabs, renderApp } from '../support/renderApp.js';
import { createContextWithCase } from '../support/testContext.js';

jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;
const UNRESPONSIVE_STORE = { delayMs: 3_600_000 };

function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

async function launchApp(planState, storeBehavior) {
  const { context } = await createContextWithCase({ planState });
  context.billing.setBehavior(storeBehavior);
  await renderApp(context);
  return context;
}

test('a store that never answers does not delay the first screen', async () => {
  await launchApp('active', UNRESPONSIVE_STORE);

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('the paywall replaces its spinner with Try again after 15 seconds', async () => {
  await launchApp('none', UNRESPONSIVE_STORE);
  await openTabs('Records');
  expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();

  await advanceTimers(15_000);

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(queryButton('Try again')).toBeOnTheScreen();
});

test('editing pauses when the seventh day passes with the app open', async () => {
  const context = await launchApp('active', { errorCode: 'storeUnreachable' });

  // The same calendar day, so that no change of date re-renders the screen.
  context.clock.setTime(new Date(2027, 0, 18, 9, 59));
  await advanceTimers(60_000);
  expect(queryButton('Check now')).toBeNull();
  context.clock.setTime(new Date(2027, 0, 18, 10, 1));
  await advanceTimers(60_000);

  expect(queryButton('Check now')).toBeOnTheScreen();
});

test('an unconfirmed plan is confirmed within a minute of going online', async () => {
  const context = await launchApp('active', { errorCode: 'storeUnreachable' });
  context.clock.advanceTime(EIGHT_DAYS_MS);
  await advanceTimers(60_000);
  expect(queryButton('Check now')).toBeOnTheScreen();

  context.billing.setBehavior({});
  await advanceTimers(60_000);

  expect(queryButton('Check now')).toBeNull();
});
