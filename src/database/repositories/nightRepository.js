import { createCaseRepository } from '../createCaseRepository.js';

export const nightRepository = createCaseRepository({
  tableName: 'nights',
  columns: {
    childId: 'text',
    date: 'text',
    withUser: 'boolean',
    status: 'text',
    entrySource: 'text',
  },
  orderBy: 'date',
});
