import { PACK_PURPOSES } from '../content/packPurposes.js';
import { packRepository } from '../database/repositories/packRepository.js';
import { formatShortDay, toDay } from '../domain/dates.js';
import { createExportPath } from './exportService.js';
import { getPackDraft, savePackDraft } from './packDraftService.js';
import { assertCanEdit } from './planService.js';

/** Returns the unfinished `draft`, or null, and the newest past `packs`. */
export async function getPackOverview(context, caseId, limit) {
  return {
    draft: await getPackDraft(context, caseId),
    packs: await context.database.read((connection) =>
      packRepository.listRecords(connection, caseId, { limit }),
    ),
  };
}

export function getPack(context, caseId, packId) {
  return context.database.read((connection) =>
    packRepository.getRecord(connection, caseId, packId),
  );
}

/** Shares a named copy, made by the file system because a pack may be too large for memory. */
export async function sharePack(context, caseId, packId) {
  assertCanEdit(context);
  const { purpose, createdAt, filePath } = await getPack(context, caseId, packId);
  const title = `${PACK_PURPOSES[purpose].coverTitle} ${formatShortDay(toDay(createdAt))}`;
  const path = createExportPath(context, title);
  await context.files.copyFile(filePath, path);
  await context.sharing.shareFile({ path, mimeType: 'application/pdf', title });
}

/** Replaces the draft with a past pack's choices. Contact details start switched off again. */
export async function copyPackToDraft(context, caseId, packId) {
  const pack = await getPack(context, caseId, packId);
  await savePackDraft(context, caseId, { ...pack, stepNumber: 1, includesContactDetails: false });
}

export async function deletePack(context, caseId, packId) {
  assertCanEdit(context);
  const { filePath } = await getPack(context, caseId, packId);
  await context.database.write((connection) =>
    packRepository.deleteRecords(connection, caseId, [packId]),
  );
  await context.files.deletePath(filePath);
}
