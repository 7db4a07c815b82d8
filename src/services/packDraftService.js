import { packDraftRepository } from '../database/repositories/packDraftRepository.js';
import { parseInput } from '../domain/errors.js';
import { getItemKey, isSchedule } from '../domain/pack/packItems.js';
import { packDraftSchema } from '../domain/pack/packSchemas.js';
import { loadRecordItems } from './packContentService.js';
import { assertCanEdit } from './planService.js';
import { createRecord } from './recordStamps.js';

async function removeDeletedItems(context, caseId, itemRefs) {
  const existingKeys = new Set((await loadRecordItems(context, caseId, itemRefs)).map(getItemKey));
  return itemRefs.filter((ref) => isSchedule(ref) || existingKeys.has(getItemKey(ref)));
}

/** Returns the case's unfinished pack, without records deleted since, or null. */
export async function getPackDraft(context, caseId) {
  const [record] = await context.database.read((connection) =>
    packDraftRepository.listRecords(connection, caseId),
  );
  const { data: draft } = packDraftSchema.safeParse(record?.draft);
  if (!draft) {
    return null;
  }
  const itemRefs = draft.itemRefs && (await removeDeletedItems(context, caseId, draft.itemRefs));
  return { ...draft, itemRefs };
}

export async function savePackDraft(context, caseId, input) {
  assertCanEdit(context);
  const record = createRecord(context, { draft: parseInput(packDraftSchema, input) });
  await context.database.write(async (connection) => {
    await packDraftRepository.deleteDraft(connection, caseId);
    await packDraftRepository.insertRecords(connection, caseId, [record]);
  });
}

export async function discardPackDraft(context, caseId) {
  assertCanEdit(context);
  await context.database.write((connection) => packDraftRepository.deleteDraft(connection, caseId));
}
