import { createCaseRepository } from '../createCaseRepository.js';

const repository = createCaseRepository({
  tableName: 'nightNotes',
  columns: { date: 'text', text: 'text' },
  orderBy: 'date',
});

export const nightNoteRepository = {
  ...repository,

  listBetween(connection, caseId, fromDay, toDay) {
    return repository.listRecords(connection, caseId, {
      where: 'date BETWEEN ? AND ?',
      parameters: [fromDay, toDay],
    });
  },
};
