import { screen } from '@testing-library/react-native';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { switchCase } from '../../src/services/caseService.js';
import { addPayment, listPayments, queueBankFile } from '../support/payments.js';
import {
  fillField,
  openTabs,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp.js';
import { addTestCase, createContextWithCase } from '../support/testContext.js';

let fixture;

beforeEach(async () => {
  fixture = await createContextWithCase({ caseFields: { role: 'receiver' } });
});

async function openPayments() {
  await renderApp(fixture.context);
  await openTabs('Records', 'Payments');
}

async function enterPayment(dueDate, amountDue, amountReceived) {
  await pressButton('Add a payment');
  await pickDate('Date due', dueDate);
  await fillField('Amount due', amountDue);
  await fillField('Amount received', amountReceived);
  await pressButton('Save');
}

async function expectButton(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

test('Home shows £0.00 arrears on a fresh install with no plan', async () => {
  await setPlanState(fixture.context, 'none');

  await renderApp(fixture.context);

  await expectButton('Arrears, £0.00');
});

test('acceptance check 3: £250 of £400 shows a £150.00 shortfall, and the same arrears on Home', async () => {
  await openPayments();

  await enterPayment('2027-01-01', '£400', '250');

  await expectButton('1 Jan 2027, £250.00 received on 1 Jan, £400.00, £150.00 short');
  await openTabs('Home');
  await expectButton('Arrears, £150.00, 1 payment short');
});

test('acceptance check 7: a payment added in one case is absent from another', async () => {
  await addTestCase(fixture.context, { nickname: 'Second case' });
  await switchCase(fixture.context, fixture.caseId);
  await openPayments();
  await enterPayment('2027-01-01', '400', '250');

  await pressButton(/^Switch case/);
  await pressControl('radio', /^Second case/);

  expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
});

test.each([
  ['Put it towards arrears', 'Arrears, £0.00'],
  ['Keep as a credit', 'Arrears, £800.00, 2 payments short, Credit £800.00 · Net £0.00 owed'],
])('after two missed £400 payments, £1,200 and "%s" shows "%s"', async (answer, expectedLabel) => {
  await addPayment(fixture, '2026-11-01', '400');
  await addPayment(fixture, '2026-12-01', '400');
  await openPayments();

  await enterPayment('2027-01-01', '400', '1,200');
  await pressButton(answer);

  await openTabs('Home');
  await expectButton(expectedLabel);
});

test('a second receipt settles a short payment', async () => {
  await addPayment(fixture, '2027-01-01', '400', [['2027-01-04', '250']]);
  await openPayments();

  await pressButton(/^1 Jan 2027/);
  await pressButton('Add another amount received');
  await fillField('Amount received (part 2)', '150');
  await pressButton('Save');

  await expectButton('1 Jan 2027, Received in 2 parts, by 11 Jan, £400.00, 10 days late');
});

test('money typed into a new payment can move to the payment that is still due', async () => {
  await addPayment(fixture, '2027-01-01', '400');
  await openPayments();

  await pressButton('Add a payment');
  await fillField('Amount received', '400');
  await pressButton('Add it to that payment');
  await pressButton('Save');

  expect(await listPayments(fixture)).toMatchObject([{ dueDate: '2027-01-01', shortfallPence: 0 }]);
});

test('a Collect and Pay receipt that is the fee short offers to correct the amount due', async () => {
  await addPayment(fixture, '2027-01-01', '400', [['2027-01-01', '384']], { method: 'collect' });
  await openPayments();

  await pressButton(/^1 Jan 2027/);
  await pressButton('Change the amount due to £384.00');
  await pressButton('Save');

  await expectButton('1 Jan 2027, Received on 1 Jan, £384.00, Received');
});

test('Direct Pay receipts that are each the fee short can be corrected as Collect and Pay', async () => {
  await addPayment(fixture, '2026-12-01', '400', [['2026-12-01', '384']]);
  await addPayment(fixture, '2027-01-01', '400', [['2027-01-01', '384']]);
  await openPayments();

  await pressButton('Yes, correct the amounts due');

  await expectButton('1 Jan 2027, Received on 1 Jan, £384.00, Received');
});

test('accepting the fee correction in the editor changes the method to Collect and Pay', async () => {
  await addPayment(fixture, '2027-01-01', '400', [['2027-01-01', '384']]);
  await openPayments();
  await pressButton(/^1 Jan 2027/);

  await pressButton('Yes, change the amount due to £384.00');

  expect(screen.getByRole('radio', { name: 'Collect and Pay' })).toBeChecked();
});

test("the bank's figure can replace a receipt that was typed in another amount", async () => {
  await addPayment(fixture, '2027-01-01', '400', [['2027-01-04', '150']]);
  queueBankFile(fixture.context, ['04/01/2027,A EXAMPLE,155']);
  await openPayments();
  await pressButton('Bank statement');
  await pressButton('Choose a CSV file');
  await pressControl('checkbox', /^A EXAMPLE/);
  await pressButton('Preview 1 transaction');

  await pressControl('radio', /^The bank's figures/);
  await pressButton('Save 1 transaction');

  await expectButton('1 Jan 2027, £155.00 received on 4 Jan, £400.00, £245.00 short');
});

test('several payments can be marked as received together', async () => {
  await addPayment(fixture, '2026-12-01', '400');
  await addPayment(fixture, '2027-01-01', '400');
  await openPayments();

  await pressButton('Select');
  await pressButton('Select all shown');
  await pressButton('Mark as received');
  await pressButton('Record £800.00');

  await openTabs('Home');
  await expectButton('Arrears, £0.00');
});

test('deleting the only payment returns to the empty state', async () => {
  await addPayment(fixture, '2027-01-01', '400');
  await openPayments();

  await pressButton(/^1 Jan 2027/);
  await pressButton('Delete payment');
  await pressButton('Delete');

  expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
});

test('only the ticked bank row is saved', async () => {
  await addPayment(fixture, '2027-01-01', '400');
  queueBankFile(fixture.context, ['04/01/2027,A EXAMPLE,250', '05/01/2027,A EXAMPLE GIFT,30']);
  await openPayments();

  await pressButton('Bank statement');
  await pressButton('Choose a CSV file');
  await pressButton('Show transactions: A EXAMPLE');
  await pressControl('checkbox', /^4 Jan 2027/);
  await pressButton('Preview 1 transaction');
  await pressButton('Save 1 transaction');

  await expectButton('1 Jan 2027, £250.00 received on 4 Jan, £400.00, £150.00 short');
});

test('leaving a bank import returns to the schedule as it was typed', async () => {
  await openPayments();
  await pressButton('Set up a schedule');
  await fillField('Amount due each time', '400');
  await pickDate('First payment due', '2026-11-01');
  await pressControl('radio', /^Fill in from a bank statement/);

  await pressButton('Continue');
  await pressButton('Back');

  expect(screen.getByLabelText('Amount due each time')).toHaveDisplayValue('400');
});

test('an expired plan shows a payment without a way to save it', async () => {
  await addPayment(fixture, '2027-01-01', '400');
  await setPlanState(fixture.context, 'expired');
  await openPayments();

  await pressButton(/^1 Jan 2027/);

  expect(await screen.findByLabelText('Amount due')).toHaveDisplayValue('400.00');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
