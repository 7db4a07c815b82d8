import { act, screen } from '@testing-library/react-native';
import {
  fillField,
  flushUpdates,
  openTabs,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp.js';
import { createContextWithCase } from '../support/testContext.js';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;
const SUMMARY_LABEL = 'What was said';

async function launchApp(planState, storeBehavior = {}) {
  const { context } = await createContextWithCase({ planState });
  context.billing.setBehavior(storeBehavior);
  await renderApp(context);
  return context;
}

async function openCallsPaywall(storeBehavior) {
  const context = await launchApp('none', storeBehavior);
  await openTabs('Records', 'Calls');
  return context;
}

async function launchUnconfirmedApp() {
  const { context } = await createContextWithCase();
  context.billing.setBehavior({ errorCode: 'storeUnreachable' });
  context.clock.advanceTime(EIGHT_DAYS_MS);
  await renderApp(context);
  return context;
}

async function runAndFlush(callback) {
  act(callback);
  await flushUpdates();
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

test('acceptance check 4: without a plan, Calls shows the paywall and the tools open', async () => {
  await openCallsPaywall();
  expect(screen.getByText('Note who you spoke to, and when')).toBeOnTheScreen();
  expect(queryButton('Start free trial')).toBeOnTheScreen();

  for (const toolName of ['Calculator', 'Guidance']) {
    await openTabs('Tools');
    await pressButton(toolName);
    expect(screen.getByRole('heading', { name: toolName })).toBeOnTheScreen();
    expect(queryButton('Start free trial')).toBeNull();
    await pressButton('Back');
  }
});

describe('the offer', () => {
  test("states the selected plan's price and trial", async () => {
    await openCallsPaywall();

    await pressControl('radio', /^Yearly/);

    expect(screen.getByText(/^Free for 7 days, then £39.99 a year/)).toBeOnTheScreen();
  });

  test('has no trial wording for a returning subscriber', async () => {
    await launchApp('expired');

    await pressButton('Renew');

    expect(queryButton('Subscribe')).toBeOnTheScreen();
    expect(screen.queryByText(/trial|days free/i)).toBeNull();
  });

  test.each(['Terms of use', 'Privacy policy'])('links to the %s', async (name) => {
    await openCallsPaywall();

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('loads after Try again once the store is reachable', async () => {
    const context = await openCallsPaywall({ errorCode: 'storeUnreachable' });
    context.billing.setBehavior({});

    await pressButton('Try again');

    expect(queryButton('Start free trial')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('replaces the paywall with the section', async () => {
    await openCallsPaywall();

    await pressButton('Start free trial');

    expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
  });

  test('opens the editor that the user was going to', async () => {
    await launchApp('none');
    await pressButton('Add call');

    await pressButton('Start free trial');

    expect(await screen.findByLabelText(SUMMARY_LABEL)).toBeOnTheScreen();
  });

  test('resumes the action that opened the paywall', async () => {
    await launchApp('expired');
    await openTabs('Records', 'Calls');
    await pressButton('Add a call');

    await pressButton('Subscribe');

    expect(await screen.findByLabelText(SUMMARY_LABEL)).toBeOnTheScreen();
  });

  test('does not resume an action that the user backed out of', async () => {
    await launchApp('expired');
    await openTabs('Records', 'Calls');
    await pressButton('Add a call');
    await pressButton('Back');

    await pressButton('Renew');
    await pressButton('Subscribe');

    expect(screen.getByText('No calls yet')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', /haven't been charged/],
    ['pending', 'Waiting for approval'],
    ['refused', /didn't accept that/],
  ])('that is %s says so and stays on the paywall', async (sheetOutcome, expectedText) => {
    await openCallsPaywall({ sheetOutcome });

    await pressButton('Start free trial');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryButton('Start free trial')).toBeOnTheScreen();
  });

  test('that is approved later unlocks the section', async () => {
    const context = await openCallsPaywall({ sheetOutcome: 'pending' });
    await pressButton('Start free trial');

    await runAndFlush(() => context.billing.approvePendingPurchase());

    expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  test('says when there is nothing to restore', async () => {
    await openCallsPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('unlocks a plan bought on another phone', async () => {
    const context = await openCallsPaywall();
    context.billing.setState('active');

    await pressButton('Restore purchases');

    expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
  });
});

describe('a lapse', () => {
  test.each([
    ['expired', 'Renew', 'Subscribe'],
    ['none', 'See plans', 'Start free trial'],
  ])('to %s keeps typed text until it can be saved', async (state, bannerLabel, buyLabel) => {
    const context = await launchApp('active');
    await pressButton('Add call');
    await fillField(SUMMARY_LABEL, 'They promised a review');

    await runAndFlush(() => context.billing.emitStateChange(state));
    await pressButton(bannerLabel);
    await pressButton(buyLabel);

    expect(screen.getByLabelText(SUMMARY_LABEL)).toHaveDisplayValue('They promised a review');
    expect(queryButton(/^Save/)).toBeOnTheScreen();
  });

  test('is found on a return to the foreground', async () => {
    const context = await launchApp('active');
    context.billing.setState('expired');

    await runAndFlush(() => context.appState.setState('active'));

    expect(screen.getByText(/^Your plan has ended/)).toBeOnTheScreen();
  });
});

describe('an unconfirmed plan', () => {
  test('is neither called expired nor offered for sale', async () => {
    await launchUnconfirmedApp();

    await pressButton('Check now');

    expect(screen.getByText('Go online to carry on')).toBeOnTheScreen();
    expect(screen.queryByText(/ended|expired|Subscribe/)).toBeNull();
  });

  test('resumes the action once the store confirms it', async () => {
    const context = await launchUnconfirmedApp();
    await openTabs('Records', 'Calls');
    await pressButton('Add a call');
    context.billing.setBehavior({});

    await pressButton('Try again');

    expect(await screen.findByLabelText(SUMMARY_LABEL)).toBeOnTheScreen();
  });
});
