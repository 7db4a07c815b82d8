import { getMonthEnd, getWeekStart, listDays, splitIntoWeeks } from '../../src/domain/calendar.js';

test.each([
  ['the spring clock change', ['2026-03-28', '2026-03-29', '2026-03-30']],
  ['the autumn clock change', ['2026-10-24', '2026-10-25', '2026-10-26']],
  ['a leap day', ['2024-02-28', '2024-02-29', '2024-03-01']],
])('listDays returns each day once across %s', (name, expectedDays) => {
  expect(listDays(expectedDays[0], expectedDays[2])).toEqual(expectedDays);
});

test.each([
  ['2027-01-11', '2027-01-11'],
  ['2027-01-03', '2026-12-28'],
  ['2026-03-29', '2026-03-23'],
  ['2026-10-25', '2026-10-19'],
])('the week of %s starts on Monday %s', (day, expectedDay) => {
  expect(getWeekStart(day)).toBe(expectedDay);
});

test.each([
  ['2024-02-10', '2024-02-29'],
  ['2026-02-10', '2026-02-28'],
  ['2026-12-31', '2026-12-31'],
])('the month of %s ends on %s', (day, expectedDay) => {
  expect(getMonthEnd(day)).toBe(expectedDay);
});

test('splitIntoWeeks puts a Friday in the fifth column', () => {
  const friday = { date: '2027-01-01' };

  expect(splitIntoWeeks([friday])).toEqual([[null, null, null, null, friday, null, null]]);
});
