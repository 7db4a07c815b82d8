import * as fc from 'fast-check';
import { addDaysToDay } from '../../src/domain/dates.js';
import { calculateDeadline, listReminderTimes } from '../../src/domain/deadlines.js';
import { getDeadlineBadge } from '../../src/domain/documents/documentLabels.js';

const MS_PER_DAY = 86_400_000;
const dayArbitrary = fc.nat(7300).map((dayCount) => addDaysToDay('2015-01-01', dayCount));

function getMonthIndex(day) {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
}

test.each([
  ['reconsideration', '2026-12-21', '2027-01-20'],
  ['reconsideration', '2027-02-01', '2027-03-03'],
  ['reconsideration', '2028-02-01', '2028-03-02'],
  ['reconsideration', '2027-03-10', '2027-04-09'],
  ['reconsideration', '2027-10-10', '2027-11-09'],
  ['appeal', '2027-02-01', '2027-03-01'],
  ['appeal', '2027-01-31', '2027-02-28'],
  ['appeal', '2028-01-31', '2028-02-29'],
  ['appeal', '2027-02-28', '2027-03-28'],
  ['caseExaminer', '2027-01-11', '2027-07-11'],
  ['caseExaminer', '2026-08-31', '2027-02-28'],
])('the %s deadline of a letter dated %s is %s', (deadlineType, letterDate, expectedDate) => {
  expect(calculateDeadline(deadlineType, letterDate)).toBe(expectedDate);
});

test('a reconsideration deadline is always 30 days after the letter', () => {
  fc.assert(
    fc.property(dayArbitrary, (letterDate) => {
      const deadlineDate = calculateDeadline('reconsideration', letterDate);

      expect(Date.parse(deadlineDate) - Date.parse(letterDate)).toBe(30 * MS_PER_DAY);
    }),
  );
});

test('an appeal deadline never overflows the next calendar month', () => {
  fc.assert(
    fc.property(dayArbitrary, (letterDate) => {
      const deadlineDate = calculateDeadline('appeal', letterDate);

      expect(getMonthIndex(deadlineDate)).toBe(getMonthIndex(letterDate) + 1);
    }),
  );
});

test('an unknown deadlineType throws', () => {
  expect(() => calculateDeadline('toString', '2027-01-11')).toThrow(/deadlineType must be/);
});

test('an invalid letterDate throws', () => {
  expect(() => calculateDeadline('appeal', '2027-02-30')).toThrow(/letterDate must be/);
});

test('reminders stay at 09:00 local time across a clock change', () => {
  expect(listReminderTimes('2027-03-30', new Date(2027, 2, 1))).toEqual(
    [23, 28, 30].map((dayOfMonth) => new Date(2027, 2, dayOfMonth, 9).toISOString()),
  );
});

test('reminder times that have passed are omitted', () => {
  expect(listReminderTimes('2027-01-13', new Date(2027, 0, 11, 10))).toEqual([
    new Date(2027, 0, 13, 9).toISOString(),
  ]);
});

test.each([
  ['2027-01-10', 'Deadline passed', 'error'],
  ['2027-01-11', 'Last day', 'error'],
  ['2027-01-12', '1 day left', 'error'],
  ['2027-01-20', '9 days left', 'warning'],
  ['2027-02-10', '30 days left', 'brand'],
])('on 2027-01-11 the badge of %s reads "%s"', (deadlineDate, label, tone) => {
  expect(getDeadlineBadge(deadlineDate, '2027-01-11')).toEqual({ label, tone });
});
