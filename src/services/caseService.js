import { caseRepository } from '../database/repositories/caseRepository.js';
import { childRepository } from '../database/repositories/childRepository.js';
import { settingsRepository } from '../database/repositories/settingsRepository.js';
import { caseSchema } from '../domain/caseSchema.js';
import { parseInput } from '../domain/errors.js';
import { createRecord } from './recordStamps.js';
import { loadAppState, updateSettings } from './settingsService.js';

/** Creates a case, makes it the active one and returns its ID. */
export async function createCase(context, input) {
  const { children, ...fields } = parseInput(caseSchema, input);
  const caseRecord = createRecord(context, { ...fields, archived: false });
  await context.database.write(async (connection) => {
    await caseRepository.insertCase(connection, caseRecord);
    await childRepository.insertRecords(
      connection,
      caseRecord.id,
      children.map((child, sortIndex) => createRecord(context, { ...child, sortIndex })),
    );
    await settingsRepository.saveSettings(connection, { activeCaseId: caseRecord.id });
  });
  await loadAppState(context);
  return caseRecord.id;
}

export function switchCase(context, caseId) {
  return updateSettings(context, { activeCaseId: caseId });
}
