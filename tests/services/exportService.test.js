import * as fc from 'fast-check';
import { createFileName } from '../../src/services/exportService.js';

test('a file name keeps letters of any script', () => {
  expect(createFileName('Siân: Tŷ / Łukasz', 'pdf')).toBe('Siân Tŷ Łukasz.pdf');
});

test('no title can put a separator or a dot segment into a file name', () => {
  fc.assert(
    fc.property(fc.string(), (title) => {
      expect(createFileName(`../${title}`, 'pdf')).toMatch(/^[^./\\%]+\.pdf$/);
    }),
  );
});
