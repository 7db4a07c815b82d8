import { act, screen } from '@testing-library/react-native';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { getLetter } from '../../src/services/letterDraftService.js';
import { getProfile } from '../../src/services/profileService.js';
import {
  createChallengeFixture,
  createDraftFixture,
  createLetterContext,
} from '../support/letterFixtures.js';
import {
  fillField,
  flushUpdates,
  openTabs,
  pickDate,
  pressButton,
  renderApp,
} from '../support/renderApp.js';

const DAY_MS = 24 * 60 * 60 * 1000;
// Its reconsideration deadline was 31 December 2026.
const LATE_DECISION_FIELDS = { documentDate: '2026-12-01' };

async function openFirstLetter({ context }) {
  await renderApp(context);
  await openTabs('Case', 'Letters');
  await pressButton(/Last changed/);
}

async function changePlanState({ context }, planState) {
  await act(async () => context.billing.emitStateChange(planState));
  await flushUpdates();
}

async function openNewLetter(templateName) {
  await renderApp((await createLetterContext()).context);
  await openTabs('Case', 'Letters');
  await pressButton('Write a letter');
  await pressButton(templateName);
}

async function openCompleteDraft(planState = 'active') {
  const fixture = await createDraftFixture();
  await setPlanState(fixture.context, planState);
  await openFirstLetter(fixture);
  return fixture;
}

test('a missing answer is asked for under its field', async () => {
  await openNewLetter(/^Complaint,/);

  await pressButton('Read the letter');

  expect(await screen.findByText('Say how this has affected you.')).toBeOnTheScreen();
});

test('a new letter whose defaults are complete still starts at its questions', async () => {
  await openNewLetter(/^Arrears query,/);

  expect(await screen.findByLabelText('What looks wrong?')).toBeOnTheScreen();
});

test('an answer survives leaving the screen at once', async () => {
  await openNewLetter(/^Complaint,/);
  await fillField('How has it affected you?', 'Lost pay.');

  await pressButton('Back');
  await pressButton(/^Complaint,/);

  expect(await screen.findByLabelText('How has it affected you?')).toHaveDisplayValue('Lost pay.');
});

test('changing an answer keeps an edited body', async () => {
  await openCompleteDraft();
  await fillField('Letter text', 'My own words');

  await pressButton('Change your answers or address');
  await fillField('What would put it right?', 'A refund.');
  await pressButton('Read the letter');

  expect(await screen.findByLabelText('Letter text')).toHaveDisplayValue('My own words');
});

test('marking a letter as sent shows its date', async () => {
  await openCompleteDraft();

  await pressButton('Mark as sent');
  await pressButton('Save');

  expect(await screen.findByText('Sent on Mon 11 Jan 2027')).toBeOnTheScreen();
});

test('a draft stays readable with an expired plan', async () => {
  await openCompleteDraft('expired');

  expect(await screen.findByText(/No call-back\./)).toBeOnTheScreen();
});

test('a letter marked as sent by mistake can be edited again', async () => {
  await openCompleteDraft();
  await pressButton('Mark as sent');
  await pressButton('Save');

  await pressButton('Move back to drafts');
  await pressButton('Move to drafts');

  expect(await screen.findByLabelText('Letter text')).toHaveDisplayValue(/No call-back/);
});

test('deleted text can be replaced with the suggested wording', async () => {
  await openCompleteDraft();
  await fillField('Letter text', '');

  await pressButton('Go back to the suggested wording');
  await pressButton('Rewrite');

  expect(await screen.findByLabelText('Letter text')).toHaveDisplayValue(/No call-back/);
});

describe('autosave', () => {
  test('lets a deleted letter close despite text that could not be saved', async () => {
    await openCompleteDraft();
    await fillField('Letter text', 'a'.repeat(50_001));
    await pressButton('Share PDF');

    await pressButton('Delete letter');
    await pressButton('Delete');

    expect(await screen.findByText('No letters yet')).toBeOnTheScreen();
  });

  test('saves during typing that never pauses', async () => {
    const { letterArguments } = await openCompleteDraft();

    for (let keystrokeCount = 1; keystrokeCount <= 8; keystrokeCount += 1) {
      await fillField('Letter text', 'a'.repeat(keystrokeCount));
      await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
    }

    expect((await getLetter(...letterArguments)).body).toMatch(/^a+$/);
  });

  test('saves when the app leaves the foreground', async () => {
    const { context, letterArguments } = await openCompleteDraft();
    await fillField('Letter text', 'My own words');

    act(() => context.appState.setState('background'));
    await flushUpdates();

    expect((await getLetter(...letterArguments)).body).toBe('My own words');
  });

  test('saves text that a lapsed plan refused, once the plan resumes', async () => {
    const fixture = await openCompleteDraft();
    await fillField('Letter text', 'My own words');
    await changePlanState(fixture, 'expired');
    act(() => fixture.context.appState.setState('inactive'));
    await flushUpdates();

    await changePlanState(fixture, 'active');

    expect((await getLetter(...fixture.letterArguments)).body).toBe('My own words');
  });
});

describe('after the time limit', () => {
  test('a request that went in time is marked as sent without a reason for lateness', async () => {
    await openFirstLetter(await createChallengeFixture(LATE_DECISION_FIELDS));

    await pressButton("I've already sent it");
    await pickDate('Date sent', '2026-12-21');
    await pressButton('Save');

    expect(await screen.findByText('Sent on Mon 21 Dec 2026')).toBeOnTheScreen();
  });

  test('sharing an older draft asks for the reason for lateness', async () => {
    const fixture = await createChallengeFixture({ documentDate: '2026-12-12' });
    fixture.context.clock.advanceTime(DAY_MS);
    await openFirstLetter(fixture);

    await pressButton('Share PDF');

    expect(await screen.findByLabelText('Why could you not ask in time?')).toBeOnTheScreen();
  });

  test('the guidance leads back to the open draft instead of a second editor', async () => {
    await openFirstLetter(await createChallengeFixture(LATE_DECISION_FIELDS));
    await pressButton('Read about late requests');
    await pressButton(/Mandatory reconsideration request/);
    await pressButton(/^Annual review decision/);

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Write a letter' })).toBeOnTheScreen();
  });
});

test('the profile editor saves a new name', async () => {
  const { context } = await createLetterContext();
  await renderApp(context);
  await openTabs('Settings');
  await pressButton(/^Your details/);

  await fillField('Your full name', 'Alex Renamed');
  await pressButton('Save');

  expect((await getProfile(context)).fullName).toBe('Alex Renamed');
});
