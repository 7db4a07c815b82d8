import { createCaseRepository } from '../createCaseRepository.js';

export const callRepository = createCaseRepository({
  tableName: 'calls',
  columns: {
    at: 'text',
    staffName: 'text',
    department: 'text',
    summary: 'text',
    followUp: 'boolean',
  },
  orderBy: 'at',
});
