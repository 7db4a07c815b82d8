import { screen } from '@testing-library/react-native';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { addCompleteDraft, createLetterContext } from '../support/letterFixtures.js';
import { fillField, openTabs, pressButton, renderApp } from '../support/renderApp.js';

async function openNewComplaint() {
  await renderApp((await createLetterContext()).context);
  await openTabs('Case', 'Letters');
  await pressButton('Write a letter');
  await pressButton(/^Complaint,/);
}

async function openCompleteDraft(planState = 'active') {
  const fixture = await createLetterContext();
  await addCompleteDraft(fixture, 'complaint');
  await setPlanState(fixture.context, planState);
  await renderApp(fixture.context);
  await openTabs('Case', 'Letters');
  await pressButton(/^Complaint,/);
}

test('a missing answer is asked for under its field', async () => {
  await openNewComplaint();

  await pressButton('Read the letter');

  expect(await screen.findByText('Say how this has affected you.')).toBeOnTheScreen();
});

test('an answer survives leaving the screen at once', async () => {
  await openNewComplaint();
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
