import { createCaseRepository } from '../createCaseRepository.js';
import { createSearchCondition } from '../createSearchCondition.js';

const baseRepository = createCaseRepository({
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

export const callRepository = {
  ...baseRepository,

  /** Lists the calls that contain every word of `searchText`, latest first. */
  searchRecords: (connection, caseId, searchText, limit) =>
    baseRepository.listRecords(connection, caseId, {
      ...createSearchCondition(['summary', 'staffName', 'department'], searchText),
      order: 'at DESC',
      limit,
    }),
};
