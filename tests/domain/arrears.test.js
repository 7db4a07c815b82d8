import { summarizePayment } from '../../src/domain/payments/arrears.js';
import { hasFeeDifference } from '../../src/domain/payments/collectFee.js';
import { describeReceipts, getPaymentBadge } from '../../src/domain/payments/paymentLabels.js';

const TODAY = '2027-01-11';

function summarizeDuePayment(dueDate, receipts = [], fields = {}) {
  return summarizePayment(
    { kind: 'regular', dueDate, amountDuePence: 40_000, ...fields },
    receipts.map(([date, amountPence]) => ({ date, amountPence })),
    TODAY,
  );
}

describe('summarizePayment', () => {
  test('a payment due today is not in arrears', () => {
    expect(summarizeDuePayment(TODAY).arrearsPence).toBe(0);
  });

  test('a payment due yesterday is in arrears', () => {
    expect(summarizeDuePayment('2027-01-10').arrearsPence).toBe(40_000);
  });

  test('an opening balance dated today is in arrears', () => {
    expect(summarizeDuePayment(TODAY, [], { kind: 'openingBalance' }).arrearsPence).toBe(40_000);
  });

  test('an overpayment is a credit and no shortfall', () => {
    expect(summarizeDuePayment('2027-01-01', [['2027-01-01', 45_000]])).toMatchObject({
      creditPence: 5000,
      shortfallPence: 0,
    });
  });

  test('a receipt dated after today is ignored', () => {
    expect(summarizeDuePayment('2027-01-01', [['2027-01-12', 40_000]]).amountReceivedPence).toBe(0);
  });

  test('days late run to the receipt that completes the payment', () => {
    const receipts = [
      ['2026-12-20', 1000],
      ['2026-12-09', 30_000],
      ['2026-12-01', 10_000],
    ];

    expect(summarizeDuePayment('2026-12-01', receipts).daysLate).toBe(8);
  });

  test.each([
    ['the spring clock change', '2026-03-28', '2026-03-30'],
    ['the autumn clock change', '2026-10-24', '2026-10-26'],
    ['a leap day', '2024-02-28', '2024-03-01'],
  ])('days late are whole days across %s', (_, dueDate, receiptDate) => {
    expect(summarizeDuePayment(dueDate, [[receiptDate, 40_000]]).daysLate).toBe(2);
  });
});

test.each([
  ['£150.00 short', '2027-01-01', [['2027-01-04', 25_000]]],
  ['8 days late', '2026-12-01', [['2026-12-09', 40_000]]],
  ['Paid', '2026-12-01', [['2026-11-30', 40_000]]],
  ['£50.00 credit', '2026-12-01', [['2026-12-01', 45_000]]],
  ['Due today', TODAY, []],
  ['Not due yet', '2027-02-01', []],
])('getPaymentBadge returns "%s"', (expectedLabel, dueDate, receipts) => {
  expect(getPaymentBadge(summarizeDuePayment(dueDate, receipts)).label).toBe(expectedLabel);
});

test.each([
  ['payer', '£250.00 paid on 4 Jan'],
  ['receiver', '£250.00 received on 4 Jan'],
])('describeReceipts follows the role %s', (role, expectedText) => {
  expect(describeReceipts(summarizeDuePayment('2027-01-01', [['2027-01-04', 25_000]]), role)).toBe(
    expectedText,
  );
});

// SI 2014/612, regulation 7: £100 costs the payer £120 and gives the receiver £96.
test.each([
  ['receiver', 'collect', 10_000, 9600, true],
  ['receiver', 'collect', 10_000, 9599, false],
  ['receiver', 'direct', 10_000, 9600, false],
  ['receiver', 'collect', 24_761, 23_770, true],
  ['receiver', 'collect', 24_761, 23_771, true],
  ['payer', 'collect', 10_000, 12_000, true],
  ['payer', 'collect', 10_000, 9600, false],
])(
  'hasFeeDifference for a %s by %s, %i due and %i moved, is %s',
  (role, method, amountDuePence, amountPence, expected) => {
    const summary = summarizeDuePayment('2027-01-01', [['2027-01-01', amountPence]], {
      method,
      amountDuePence,
    });

    expect(hasFeeDifference(summary, role)).toBe(expected);
  },
);
