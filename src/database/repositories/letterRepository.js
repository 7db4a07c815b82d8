import { createCaseRepository } from '../createCaseRepository.js';

export const letterRepository = createCaseRepository({
  tableName: 'letters',
  columns: {
    templateKey: 'text',
    letterDate: 'text',
    fields: 'json',
    body: 'text',
    status: 'text',
    sentDate: 'text',
  },
  orderBy: 'letterDate',
});
