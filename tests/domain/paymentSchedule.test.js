import { listDueDates, planSchedule } from '../../src/domain/payments/paymentSchedule.js';

test.each([
  ['weekly', '2026-03-22', '2026-04-05', ['2026-03-22', '2026-03-29', '2026-04-05']],
  ['fortnightly', '2026-10-11', '2026-11-09', ['2026-10-11', '2026-10-25', '2026-11-08']],
  ['fourWeekly', '2024-02-01', '2024-03-28', ['2024-02-01', '2024-02-29', '2024-03-28']],
  ['monthly', '2024-01-31', '2024-04-30', ['2024-01-31', '2024-02-29', '2024-03-31', '2024-04-30']],
])('listDueDates repeats %s from %s to %s', (frequency, firstDueDate, endDate, expectedDates) => {
  expect(listDueDates({ frequency, firstDueDate, endDate })).toEqual(expectedDates);
});

describe('planSchedule', () => {
  const SCHEDULE = { frequency: 'monthly', firstDueDate: '2026-11-01', endDate: '2027-01-11' };

  function listNewDates(payments) {
    return planSchedule(SCHEDULE, payments, '2027-01-11').dueDates;
  }

  test('leaves out a date near an existing payment', () => {
    expect(listNewDates([{ kind: 'regular', dueDate: '2026-12-04' }])).toEqual([
      '2026-11-01',
      '2027-01-01',
    ]);
  });

  test('an existing payment midway between two dates replaces only one', () => {
    expect(listNewDates([{ kind: 'regular', dueDate: '2026-11-16' }])).toHaveLength(2);
  });

  test('an opening balance replaces no date', () => {
    expect(listNewDates([{ kind: 'openingBalance', dueDate: '2026-10-31' }])).toHaveLength(3);
  });
});
