import { createCaseRepository } from '../createCaseRepository.js';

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

// instr has no wildcards, so a typed % or _ matches only itself.
const CONTAINS_EVERY_WORD = `NOT EXISTS (
  SELECT 1 FROM json_each(?)
  WHERE instr(
    lower(summary || ' ' || coalesce(staffName, '') || ' ' || coalesce(department, '')),
    lower(value)
  ) = 0
)`;

export const callRepository = {
  ...baseRepository,

  /** Lists the calls that contain all `words`, latest first. */
  searchRecords: (connection, caseId, words, limit) =>
    baseRepository.listRecords(connection, caseId, {
      where: CONTAINS_EVERY_WORD,
      parameters: [JSON.stringify(words)],
      order: 'at DESC',
      limit,
    }),
};
