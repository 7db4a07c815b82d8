import {
  findPreset,
  listPatternDates,
  listSampleCycleDays,
  swapWeeks,
} from '../../src/domain/nights/nightPattern.js';

const ALTERNATE_SUNDAYS = { cycleStart: '2027-01-04', nightIndexes: [6] };

test.each([
  ['the spring clock change', ['2026-03-22', '2026-04-05', '2026-04-19']],
  ['the autumn clock change', ['2026-10-18', '2026-11-01', '2026-11-15']],
  ['a leap day', ['2024-02-11', '2024-02-25', '2024-03-10']],
])('a pattern keeps its weekday and its week across %s', (name, expectedDates) => {
  const range = { fromDay: expectedDates[0], toDay: expectedDates[2] };

  expect(listPatternDates({ ...ALTERNATE_SUNDAYS, ...range })).toEqual(expectedDates);
});

test('swapWeeks moves each night to the other week', () => {
  expect(swapWeeks([4, 5, 9])).toEqual([11, 12, 2]);
});

test.each([
  [[11, 12], 'alternateWeekends'],
  [[4, 5, 11, 12], 'everyWeekend'],
  [[0, 7], 'oneNight'],
  [[7, 8, 9, 10, 11, 12, 13], 'alternateWeeks'],
  [[4, 5, 6], 'custom'],
  [[], 'custom'],
])('nightIndexes %j match the preset %s', (nightIndexes, expectedPreset) => {
  expect(findPreset(nightIndexes)).toBe(expectedPreset);
});

test('the sample cycle of a past range is its last one', () => {
  const pattern = { ...ALTERNATE_SUNDAYS, fromDay: '2026-01-01', toDay: '2026-12-25' };

  expect(listSampleCycleDays(pattern, '2027-01-11')[0]).toBe('2026-12-21');
});
