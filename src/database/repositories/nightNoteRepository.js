import { createCaseRepository } from '../createCaseRepository.js';

export const nightNoteRepository = createCaseRepository({
  tableName: 'nightNotes',
  columns: { date: 'text', text: 'text' },
  orderBy: 'date',
});
