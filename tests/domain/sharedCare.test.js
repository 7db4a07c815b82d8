import * as fc from 'fast-check';
import { addDaysToDay } from '../../src/domain/dates.js';
import {
  findBandChanges,
  getBandProgress,
  getBandSegments,
  getWindowStart,
  isCountedNight,
} from '../../src/domain/sharedCare.js';

function listConsecutiveDays(firstDay, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDay(firstDay, index));
}

function findChangeTuples(nightDates, endDate) {
  return findBandChanges(nightDates, endDate).map(({ date, nightCount, band }) => [
    date,
    nightCount,
    band.label,
  ]);
}

describe('findBandChanges', () => {
  test('returns nothing without nights', () => {
    expect(findBandChanges([], '2027-01-11')).toEqual([]);
  });

  test('marks a rise at nights 52, 104, 156 and 175', () => {
    expect(findChangeTuples(listConsecutiveDays('2026-01-01', 180), '2026-12-31')).toEqual([
      ['2026-02-21', 52, '1/7'],
      ['2026-04-14', 104, '2/7'],
      ['2026-06-05', 156, '3/7'],
      ['2026-06-24', 175, '1/2'],
    ]);
  });

  test('marks a fall on the day a night leaves the window, with no night logged then', () => {
    expect(findChangeTuples(listConsecutiveDays('2025-01-01', 52), '2027-01-11')).toEqual([
      ['2025-02-21', 52, '1/7'],
      ['2026-01-01', 51, 'None'],
    ]);
  });

  test('keeps the band when one night enters as another leaves', () => {
    const dates = [...listConsecutiveDays('2025-01-01', 52), '2026-01-01'];

    expect(findChangeTuples(dates, '2026-01-01')).toEqual([['2025-02-21', 52, '1/7']]);
  });

  test('ignores changes after endDate', () => {
    expect(findBandChanges(listConsecutiveDays('2026-01-01', 52), '2026-02-20')).toEqual([]);
  });

  test('accepts unsorted and repeated dates', () => {
    const dates = listConsecutiveDays('2026-01-01', 52);

    expect(findChangeTuples([...dates, ...dates].reverse(), '2026-12-31')).toEqual([
      ['2026-02-21', 52, '1/7'],
    ]);
  });

  test.each([
    ['the spring clock change', '2026-03-29', '2026-05-19', '2027-03-29'],
    ['the autumn clock change', '2025-10-26', '2025-12-16', '2026-10-26'],
    ['a leap day', '2024-02-01', '2024-03-23', '2025-01-31'],
  ])('counts whole days across %s', (name, firstDay, riseDate, fallDate) => {
    const changes = findBandChanges(listConsecutiveDays(firstDay, 52), '2028-01-01');

    expect(changes.map(({ date }) => date)).toEqual([riseDate, fallDate]);
  });

  test('agrees with counting the window on every day', () => {
    const days = listConsecutiveDays('2023-06-01', 900);
    const getBandIndex = (count) => [52, 104, 156, 175].filter((min) => count >= min).length;
    const offsetsArbitrary = fc.uniqueArray(fc.nat(600), { maxLength: 400, size: 'max' });

    fc.assert(
      fc.property(offsetsArbitrary, (offsets) => {
        const counts = days.map(
          (day, index) =>
            offsets.filter((offset) => offset <= index && offset > index - 365).length,
        );
        const expectedChanges = days
          .map((date, index) => ({ date, nightCount: counts[index] }))
          .filter((day, index) => getBandIndex(counts[index]) !== getBandIndex(counts[index - 1]));
        const nightDates = offsets.map((offset) => days[offset]);

        expect(findBandChanges(nightDates, days.at(-1))).toMatchObject(expectedChanges);
      }),
    );
  });
});

test.each([
  ['2027-01-11', '2026-01-12'],
  ['2024-02-29', '2023-03-02'],
  ['2025-02-27', '2024-02-29'],
  ['2026-03-29', '2025-03-30'],
  ['2026-10-25', '2025-10-26'],
])('the 365 days that end on %s start on %s', (endDate, expectedStart) => {
  expect(getWindowStart(endDate)).toBe(expectedStart);
});

test.each([
  [0, 52],
  [51, 1],
  [52, 52],
  [174, 1],
  [175, null],
])('%i nights are %s from the next band', (nightCount, expectedCount) => {
  expect(getBandProgress(nightCount).nightsToNextBand).toBe(expectedCount);
});

test('the meter enters a band on the night that reaches it', () => {
  const fractions = getBandSegments(52, 26).map((segment) => segment.filledFraction);

  expect(fractions).toEqual([1, 1 / 52, 0, 0, 0]);
});

test.each([
  ['payer', true, 'stayed', '2027-01-11', true],
  ['payer', false, 'stayed', '2027-01-11', false],
  ['receiver', false, 'stayed', '2027-01-11', true],
  ['receiver', true, 'stayed', '2027-01-11', false],
  ['payer', true, 'planned', '2027-01-01', false],
  ['payer', true, 'missed', '2027-01-01', false],
  ['payer', true, 'stayed', '2027-01-12', false],
])('role %s, withUser %s, %s on %s: counted is %s', (role, withUser, status, date, expected) => {
  expect(isCountedNight({ withUser, status, date }, role, '2027-01-11')).toBe(expected);
});
