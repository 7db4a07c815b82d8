import * as fc from 'fast-check';
import { describeEntryTiming, getEntryTiming } from '../../src/domain/pack/entryTiming.js';
import { findPackBlocker } from '../../src/domain/pack/packBlockers.js';
import { addItems, assignReferences, moveItem } from '../../src/domain/pack/packItems.js';

const NIGHTS = { type: 'nights' };
const CALLS = { type: 'calls' };
const createDocumentRef = (id) => ({ type: 'document', id });

test('each schedule takes a letter and each run of records shares one', () => {
  const items = [
    NIGHTS,
    createDocumentRef('a'),
    createDocumentRef('b'),
    CALLS,
    createDocumentRef('c'),
  ];

  expect(assignReferences(items).map((item) => item.reference)).toEqual([
    'A',
    'B1',
    'B2',
    'C',
    'D1',
  ]);
});

test('an added schedule goes before the single records', () => {
  expect(addItems([NIGHTS, createDocumentRef('a')], [CALLS])).toEqual([
    NIGHTS,
    CALLS,
    createDocumentRef('a'),
  ]);
});

test('adding an item that is already chosen changes nothing', () => {
  expect(addItems([createDocumentRef('a'), NIGHTS], [NIGHTS])).toEqual([
    createDocumentRef('a'),
    NIGHTS,
  ]);
});

test('moving an item and moving it back restores the order', () => {
  const indexArbitrary = fc.nat(9);
  const itemRefs = Array.from({ length: 10 }, (_, index) => createDocumentRef(String(index)));
  fc.assert(
    fc.property(indexArbitrary, indexArbitrary, (fromIndex, toIndex) => {
      expect(moveItem(moveItem(itemRefs, fromIndex, toIndex), toIndex, fromIndex)).toEqual(
        itemRefs,
      );
    }),
  );
});

test.each([
  ['on the seventh day', { createdAt: '2026-12-08T12:00:00Z' }, 'atTheTime'],
  ['on the eighth day', { createdAt: '2026-12-09T12:00:00Z' }, 'later'],
  ['from a pattern', { createdAt: '2026-12-01T12:00:00Z', entrySource: 'pattern' }, 'pattern'],
  [
    'from a bank file',
    { createdAt: '2026-12-01T12:00:00Z', entrySource: 'bankImport' },
    'bankImport',
  ],
])('a record made %s has its own timing', (description, record, expectedTiming) => {
  expect(getEntryTiming(record, '2026-12-01')).toBe(expectedTiming);
});

test('a record made at the time and edited later says when', () => {
  const record = { createdAt: '2026-12-01T12:00:00Z', updatedAt: '2027-01-05T12:00:00Z' };

  expect(describeEntryTiming(record, '2026-12-01')).toMatch(/^At the time, edited 5\sJan\s2027$/);
});

test.each([
  [104_857_600, undefined],
  [104_857_601, 'packTooLarge'],
])('an estimate of %i bytes gives the blocker %s', (estimatedBytes, expectedCode) => {
  expect(findPackBlocker({ items: [NIGHTS], estimatedBytes })?.code).toBe(expectedCode);
});

test('more than 1,000 items are refused', () => {
  const blocker = findPackBlocker({ items: Array(1001).fill(NIGHTS), estimatedBytes: 0 });

  expect(blocker.details.fieldErrors.itemRefs).toContain('up to 1,000 items');
});
