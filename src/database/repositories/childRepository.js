import { createCaseRepository } from '../createCaseRepository.js';

export const childRepository = createCaseRepository({
  tableName: 'children',
  columns: { name: 'text', dateOfBirth: 'text', sortIndex: 'integer' },
  orderBy: 'sortIndex',
});
