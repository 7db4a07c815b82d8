import * as fc from 'fast-check';
import {
  addDaysToDay,
  addMonthsToDay,
  countDaysBetween,
  formatDay,
  formatNearbyDay,
  formatTime,
  isValidDay,
  toDay,
  toTimestamp,
} from '../../src/domain/dates.js';

const dayArbitrary = fc
  .integer({ min: 0, max: 15_000 })
  .map((offset) => new Date(Date.UTC(2000, 0, 1 + offset)).toISOString().slice(0, 10));

test('local midnight in summer belongs to its own day', () => {
  expect(toDay(new Date(2026, 6, 1))).toBe('2026-07-01');
});

test.each([
  ['2026-03-28', '2026-03-30'],
  ['2026-10-24', '2026-10-26'],
  ['2028-02-28', '2028-03-01'],
])('two days after %s is %s', (day, expectedDay) => {
  expect(addDaysToDay(day, 2)).toBe(expectedDay);
});

test('a month after 31 January is the last day of February', () => {
  expect(addMonthsToDay('2027-01-31', 1)).toBe('2027-02-28');
});

test.each(['2027-02-29', '2027-13-01', '11/01/2027', '', null])(
  '%p is not a valid day',
  (value) => {
    expect(isValidDay(value)).toBe(false);
  },
);

test('a day is formatted with its weekday', () => {
  expect(formatDay('2027-01-11')).toBe('Mon 11 Jan 2027');
});

test('a nearby day in another year keeps its year', () => {
  expect(formatNearbyDay('2026-12-21', '2027-01-11')).toBe('Mon 21 Dec 2026');
});

test('countDaysBetween inverts addDaysToDay', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.integer({ min: -800, max: 800 }), (day, dayCount) => {
      expect(countDaysBetween(day, addDaysToDay(day, dayCount))).toBe(dayCount);
    }),
  );
});

test('a timestamp keeps its local day and time', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.constantFrom('00:10', '09:00', '23:59'), (day, time) => {
      const timestamp = toTimestamp(day, time);
      expect([toDay(timestamp), formatTime(timestamp)]).toEqual([day, time]);
    }),
  );
});
