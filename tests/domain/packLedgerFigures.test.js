import { describeAllocation, splitAmountsDue } from '../../src/domain/pack/ledgerFigures.js';

const PAYMENTS_BY_ID = new Map(
  [1, 2, 3, 4, 5].map((month) => [month, { dueDate: `2026-0${month}-01` }]),
);

test.each([
  [[5], null],
  [[1], 'Put towards the amount due on 1 Jan 2026'],
  [[2, 1], 'A lump sum, put towards the amounts due on 1 Jan 2026 and 1 Feb 2026'],
  [[1, 2, 3, 4, 5], 'A lump sum, put towards 5 amounts due from 1 Jan 2026 to 1 May 2026'],
  [['earlier'], 'Put towards 1 amount due outside the period'],
])('a receipt on 1 May for the payments %j is described as %j', (paymentIds, expected) => {
  expect(describeAllocation({ date: '2026-05-01', paymentIds }, PAYMENTS_BY_ID)).toBe(expected);
});

test('arrears entered as an earlier total do not count as falling due', () => {
  const ledger = [
    { type: 'openingBalance', duePence: 100_000 },
    { type: 'due', duePence: 40_000 },
  ];

  expect(splitAmountsDue({ ledger, totalDuePence: 140_000 })).toEqual({
    alreadyOwedPence: 100_000,
    fellDuePence: 40_000,
  });
});
