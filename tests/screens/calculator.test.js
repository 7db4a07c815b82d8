import { screen } from '@testing-library/react-native';
import { logNights } from '../../src/services/nightLogService.js';
import { openTool } from '../support/openTool.js';
import { fillField, pressButton, pressControl } from '../support/renderApp.js';

const INCOME_LABEL = "Paying parent's gross income";
const TWO_CHILDREN = { children: [{ name: 'Ava' }, { name: 'Leo' }] };

async function openWithIncome(incomeText, options) {
  await openTool('Calculator', { caseFields: TWO_CHILDREN, ...options });
  await fillField(INCOME_LABEL, incomeText);
}

test('acceptance check 5: with no plan, £500 a week for 2 children and no shared care is £80.00', async () => {
  await openTool('Calculator');

  await fillField(INCOME_LABEL, '500');
  await pressButton('Increase Children in the case');

  expect(screen.getByText('£80.00 a week')).toBeOnTheScreen();
  expect(screen.getByText('About £346.67 a month')).toBeOnTheScreen();
  expect(screen.getByText('Basic rate')).toBeOnTheScreen();
});

test("the screen shows the rate table's dates and the disclaimer", async () => {
  await openTool('Calculator');

  expect(screen.getByText(/25 November 2013.*October 2026.*not legal advice/)).toBeOnTheScreen();
});

test('yearly income shows its conversion in the working', async () => {
  await openWithIncome('26,000');

  await pressControl('tab', 'Yearly');

  expect(screen.getByText('£26,000.00 a year × 7 ÷ 365')).toBeOnTheScreen();
  expect(screen.getByText('£79.78 a week')).toBeOnTheScreen();
});

test('nights can differ by child', async () => {
  await openWithIncome('500');

  await pressControl('switch', 'Nights differ by child');
  await fillField('Nights for Ava', '175');

  expect(screen.getByText('£53.00 a week')).toBeOnTheScreen();
});

test('175 nights shows the equal care note', async () => {
  await openWithIncome('500');

  await fillField('Nights a year', '175');

  expect(screen.getByText('Is day-to-day care equal?')).toBeOnTheScreen();
});

test('invalid nights replace the amount with an error', async () => {
  await openWithIncome('500');

  await fillField('Nights a year', '400');

  expect(screen.getByRole('alert', { name: /from 0 to 365/ })).toBeOnTheScreen();
  expect(screen.queryByText('£80.00 a week')).toBeNull();
});

test('a listed benefit gives the flat rate', async () => {
  await openWithIncome('500');

  await pressControl('switch', 'Paying parent gets a listed benefit');

  expect(screen.getByText('£7.00 a week')).toBeOnTheScreen();
});

test('the Collect and Pay amounts include both fees', async () => {
  await openWithIncome('500');

  expect(screen.getByText('£96.00')).toBeOnTheScreen();
  expect(screen.getByText('£76.80')).toBeOnTheScreen();
});

test('one tap copies the logged nights', async () => {
  await openWithIncome('500', {
    planState: 'active',
    seedRecords: ({ context, caseId }) =>
      logNights(context, caseId, { fromDay: '2026-11-01', toDay: '2026-12-31' }),
  });

  await pressButton('Use my logged nights');

  expect(screen.getByLabelText('Nights a year')).toHaveDisplayValue('61');
  expect(screen.getByText('£68.57 a week')).toBeOnTheScreen();
});

test('typed nights are kept when none are logged', async () => {
  await openWithIncome('500');
  await fillField('Nights a year', '104');

  await pressButton('Use my logged nights');

  expect(screen.getByText(/^No nights with the paying parent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nights a year')).toHaveDisplayValue('104');
});

test('a help topic leads to its guide', async () => {
  await openTool('Calculator');

  await pressButton('Which benefits count');
  await pressButton('Read the guide');

  expect(screen.getByRole('heading', { name: "I've started getting benefits" })).toBeOnTheScreen();
});
