import { recordCountRepository } from '../database/repositories/recordCountRepository.js';

export function hasRecords(context, caseId) {
  return context.database.read((connection) =>
    recordCountRepository.hasRecords(connection, caseId),
  );
}
