import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { updateSettings } from '../../src/services/settingsService.js';
import { addTestReminder } from '../support/reminderFixtures.js';
import {
  fillField,
  flushUpdates,
  openTabs,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp.js';
import { createContextWithCase, createTestContext } from '../support/testContext.js';

const PAST_DELAY_MS = 61_000;

let context;
let caseId;
let biometrics;

beforeEach(async () => {
  ({ context, caseId } = await createContextWithCase());
  ({ biometrics } = context);
});

async function performDeviceAction(action) {
  act(() => {
    action();
  });
  await flushUpdates();
}

function setAppState(state) {
  return performDeviceAction(() => context.appState.setState(state));
}

function answerPrompt(outcome) {
  return performDeviceAction(() => biometrics.answerPrompt(outcome));
}

async function simulateBackgroundPeriod(durationMs) {
  await setAppState('background');
  context.clock.advanceTime(durationMs);
  await setAppState('active');
}

/** Launches with the lock enabled and its first prompt open. */
async function launchLocked(autoLockSeconds = 60) {
  await updateSettings(context, { lockEnabled: true, autoLockSeconds });
  biometrics.setPromptOutcome('pending');
  await renderApp(context);
}

async function launchUnlocked(autoLockSeconds) {
  await launchLocked(autoLockSeconds);
  await answerPrompt('success');
}

function queryHomeHeading() {
  return screen.queryByRole('heading', { name: 'Home' });
}

test('acceptance check 9: after the delay, content is hidden until the prompt succeeds', async () => {
  await launchUnlocked();

  await simulateBackgroundPeriod(PAST_DELAY_MS);
  expect(biometrics.promptMessages).toHaveLength(2);
  expect(queryHomeHeading()).toBeNull();
  await answerPrompt('success');

  expect(queryHomeHeading()).toBeOnTheScreen();
});

describe('at launch', () => {
  test('the Unlock button is the only accessible control', async () => {
    await launchLocked();

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
  });

  test('the prompt waits for the active app state', async () => {
    context.appState.setState('background');
    await launchLocked();
    expect(biometrics.promptMessages).toEqual([]);

    await setAppState('active');

    expect(biometrics.promptMessages).toEqual(['Unlock Tallykeep']);
  });

  test('a cancelled prompt does not reopen until Unlock is pressed', async () => {
    await launchLocked();

    await answerPrompt('cancelled');
    expect(biometrics.promptMessages).toHaveLength(1);
    await pressButton('Unlock');
    await answerPrompt('success');

    expect(queryHomeHeading()).toBeOnTheScreen();
  });

  test.each([
    ['lockout', /too many attempts/],
    ['failed', /couldn't confirm/],
  ])('the outcome %s stays locked and says why', async (outcome, expectedMessage) => {
    await launchLocked();

    await answerPrompt(outcome);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(queryHomeHeading()).toBeNull();
  });

  test('a failed passcode check stays locked', async () => {
    biometrics.isDeviceSecure = () => Promise.reject(new Error('isDeviceSecure failed'));

    await launchLocked();

    expect(queryHomeHeading()).toBeNull();
  });

  test('a phone without a passcode opens and says so', async () => {
    biometrics.setDeviceSecure(false);

    await launchLocked();

    expect(screen.getByText(/no longer has a passcode/)).toBeOnTheScreen();
  });
});

describe('out of the foreground', () => {
  test('the inactive state covers the content', async () => {
    await launchUnlocked();

    await setAppState('inactive');

    expect(queryHomeHeading()).toBeNull();
  });

  test('the inactive state never locks', async () => {
    await launchUnlocked(0);

    await setAppState('inactive');
    context.clock.advanceTime(PAST_DELAY_MS);
    await setAppState('active');

    expect(queryHomeHeading()).toBeOnTheScreen();
  });

  test('a period shorter than the delay does not lock', async () => {
    await launchUnlocked();

    await simulateBackgroundPeriod(59_000);

    expect(queryHomeHeading()).toBeOnTheScreen();
  });

  test('returning from an Android picker with no delay prompts exactly once', async () => {
    await launchUnlocked(0);

    await simulateBackgroundPeriod(5000);
    await answerPrompt('success');

    expect(biometrics.promptMessages).toHaveLength(2);
    expect(queryHomeHeading()).toBeOnTheScreen();
  });

  test('a clock that was set back locks', async () => {
    await launchUnlocked();

    await simulateBackgroundPeriod(-1000);

    expect(queryHomeHeading()).toBeNull();
  });

  test('nothing locks while the lock is disabled', async () => {
    await renderApp(context);

    await simulateBackgroundPeriod(PAST_DELAY_MS);

    expect(biometrics.promptMessages).toEqual([]);
  });
});

describe("Android's passcode screen, with no delay", () => {
  beforeEach(() => {
    biometrics.promptAppState = 'background';
  });

  test.each([
    ['success', 'after', true],
    ['success', 'before', false],
    ['cancelled', 'after', true],
    ['cancelled', 'before', false],
  ])('prompts once when %s arrives %s the foreground', async (outcome, _, restoresAppState) => {
    biometrics.restoresAppState = restoresAppState;
    await launchLocked(0);

    await answerPrompt(outcome);
    await setAppState('active');

    expect(biometrics.promptMessages).toHaveLength(1);
    expect(queryHomeHeading() !== null).toBe(outcome === 'success');
  });

  test('locks again when the user leaves after a success', async () => {
    biometrics.restoresAppState = false;
    await launchUnlocked(0);

    context.clock.advanceTime(PAST_DELAY_MS);
    await setAppState('active');

    expect(queryHomeHeading()).toBeNull();
  });
});

describe('while locked', () => {
  async function lockOverCallDraft() {
    await pressButton('Add call');
    await fillField('What was said', 'Draft');
    await simulateBackgroundPeriod(PAST_DELAY_MS);
  }

  beforeEach(() => launchUnlocked());

  test('a draft survives', async () => {
    await lockOverCallDraft();

    await answerPrompt('success');

    expect(screen.getByLabelText('What was said')).toHaveDisplayValue('Draft');
  });

  test('the keyboard is dismissed', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await lockOverCallDraft();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('an open sheet is hidden', async () => {
    await pressButton(/^Switch case/);

    await simulateBackgroundPeriod(PAST_DELAY_MS);

    expect(screen.queryByText('Your cases')).toBeNull();
  });

  test('the back button leaves the app instead of closing an open sheet', async () => {
    await pressButton(/^Switch case/);
    await simulateBackgroundPeriod(PAST_DELAY_MS);

    await performDeviceAction(context.backButton.pressButton);

    expect(context.backButton.exitCount).toBe(1);
  });

  test('an open date picker is unmounted', async () => {
    await pressButton('Add call');
    await pressButton(/^When: date,/);

    await simulateBackgroundPeriod(PAST_DELAY_MS);

    expect(screen.queryByLabelText('Picker value', { includeHiddenElements: true })).toBeNull();
  });

  test('a notification tap waits for the unlock', async () => {
    const reminderId = await addTestReminder(context, caseId);
    await setAppState('background');
    context.clock.advanceTime(PAST_DELAY_MS);

    await performDeviceAction(() => context.notifier.tapNotification(reminderId));
    await setAppState('active');
    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull();
    await answerPrompt('success');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Ring the school');
  });
});

describe('the setting', () => {
  async function toggleLock() {
    await openTabs('Settings');
    await pressButton(/^App lock/);
    await pressControl('switch', 'Lock Tallykeep');
  }

  function getLockSwitch() {
    return screen.getByRole('switch', { name: 'Lock Tallykeep' });
  }

  test('enables app-switcher protection after a successful prompt', async () => {
    await renderApp(context);

    await toggleLock();

    expect(context.screenPrivacy.isProtected).toBe(true);
  });

  test('stays off when the prompt is cancelled', async () => {
    biometrics.setPromptOutcome('cancelled');
    await renderApp(context);

    await toggleLock();

    expect(getLockSwitch()).not.toBeChecked();
  });

  test('stays on when the prompt is cancelled', async () => {
    await launchUnlocked();

    await toggleLock();
    await answerPrompt('cancelled');

    expect(getLockSwitch()).toBeChecked();
  });

  test('stays off on a phone without a passcode', async () => {
    biometrics.setDeviceSecure(false);
    await renderApp(context);

    await toggleLock();

    expect(getLockSwitch()).not.toBeChecked();
  });

  test('applies a new delay', async () => {
    await renderApp(context);
    await toggleLock();
    await pressControl('radio', 'After 5 minutes');

    await simulateBackgroundPeriod(PAST_DELAY_MS);

    expect(biometrics.promptMessages).toEqual(['Turn on the app lock']);
  });

  test('can be enabled during the first run', async () => {
    const emptyContext = await createTestContext();
    await renderApp(emptyContext);
    await pressButton('Get started');
    await pressButton('I understand and accept');

    await pressButton('Turn on the lock');

    expect(screen.getByRole('heading', { name: 'Create your first case' })).toBeOnTheScreen();
    expect(emptyContext.screenPrivacy.isProtected).toBe(true);
  });
});
