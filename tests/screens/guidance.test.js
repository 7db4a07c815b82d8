import { screen } from '@testing-library/react-native';
import { openTool } from '../support/openTool.js';
import { fillField, pressButton, pressControl } from '../support/renderApp.js';

const COMPLAINT_TITLE = 'Making a complaint and taking it further';

async function openComplaintArticle(options) {
  const context = await openTool('Guidance', options);
  await fillField('Search guides', 'ombudsman');
  await pressButton(new RegExp(`^${COMPLAINT_TITLE}`));
  return context;
}

test('with no plan, the guides are listed under their topics', async () => {
  await openTool('Guidance');

  expect(screen.getByRole('heading', { name: 'The amount' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^How the amount is worked out/ })).toBeOnTheScreen();
});

test('a search with no results offers the whole list again', async () => {
  await openTool('Guidance');
  await fillField('Search guides', 'zebra');

  await pressButton('Show all guides');

  expect(screen.getByLabelText('Search guides')).toHaveDisplayValue('');
});

test('Markdown headings have the heading role', async () => {
  await openComplaintArticle();

  expect(screen.getByRole('heading', { name: 'What to do' })).toBeOnTheScreen();
});

test('Back from a linked article returns to the first article', async () => {
  await openComplaintArticle();
  await pressControl('link', 'ask for your records');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: COMPLAINT_TITLE })).toBeOnTheScreen();
});

test('the official source opens in the browser', async () => {
  const { linking } = await openComplaintArticle();

  await pressControl('link', 'Complaints and appeals (GOV.UK)');

  expect(linking.openedUrls).toEqual([
    'https://www.gov.uk/manage-child-maintenance-case/complaints-and-appeals',
  ]);
});

test('with no plan, the letter link opens the paywall', async () => {
  await openComplaintArticle();

  await pressButton(/^Start a letter, Complaint/);

  expect(await screen.findByRole('button', { name: /free trial/ })).toBeOnTheScreen();
});

test('after the plan has ended, the letter link offers to renew it', async () => {
  await openComplaintArticle({ planState: 'expired' });

  await pressButton(/^Start a letter, Complaint/);

  expect(await screen.findByRole('heading', { name: 'Renew your plan' })).toBeOnTheScreen();
});

test('with a plan, the letter link starts a draft of that template', async () => {
  await openComplaintArticle({ planState: 'active' });

  await pressButton(/^Start a letter, Complaint/);

  expect(await screen.findByRole('heading', { name: 'Complaint' })).toBeOnTheScreen();
});
