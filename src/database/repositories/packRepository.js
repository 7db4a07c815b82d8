import { createCaseRepository } from '../createCaseRepository.js';

export const packRepository = createCaseRepository({
  tableName: 'packs',
  columns: {
    purpose: 'text',
    statement: 'text',
    rangeFrom: 'text',
    rangeTo: 'text',
    itemRefs: 'json',
    includesContactDetails: 'boolean',
    filePath: 'text',
    sizeBytes: 'integer',
    pageCount: 'integer',
  },
  orderBy: 'createdAt DESC, rowid DESC',
});
