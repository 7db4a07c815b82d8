import { packDraftRepository } from '../database/repositories/packDraftRepository.js';
import { packRepository } from '../database/repositories/packRepository.js';
import { AppError, parseInput } from '../domain/errors.js';
import { findPackBlocker } from '../domain/pack/packBlockers.js';
import { toItemRef } from '../domain/pack/packItems.js';
import { createPackSchema } from '../domain/pack/packSchemas.js';
import { getCaseFilePath, getTemporaryPath } from '../domain/storagePaths.js';
import { assemblePack } from '../pdf/pack/assembly/assemblePack.js';
import { createPackSections } from '../pdf/pack/createPackSections.js';
import { loadPackContent } from './packContentService.js';
import { assertCanEdit } from './planService.js';
import { createRecord, getToday } from './recordStamps.js';

async function writePackFile(context, content, path, { signal, onProgress }) {
  const { printer, files, clock } = context;
  const fileWriter = await files.openWriter(path);
  try {
    return await assemblePack(
      { ...createPackSections(content), createdAt: clock.now() },
      { printer, files, fileWriter, signal, onProgress },
    );
  } finally {
    await fileWriter.close();
  }
}

/**
 * Builds the PDF of `input`, stores it as a past pack, deletes the draft and resolves to the pack.
 * `onProgress` receives `{ stage, fraction }`, and aborting `signal` rejects with `packCancelled`.
 * After any failure the draft is unchanged and no file remains.
 */
export async function buildPack(context, caseId, input, options = {}) {
  const { signal = new AbortController().signal, onProgress = () => {} } = options;
  assertCanEdit(context);
  const selection = parseInput(createPackSchema(getToday(context)), input);
  const content = await loadPackContent(context, caseId, selection);
  const blocker = findPackBlocker(content);
  if (blocker) {
    throw blocker;
  }
  // The next launch empties the temporary directory, so even a crash leaves no partial file.
  const temporaryPath = getTemporaryPath(context.generateId());
  const filePath = getCaseFilePath(caseId, context.generateId(), 'pdf');
  await context.keepAwake.activate();
  try {
    const fileFields = await writePackFile(context, content, temporaryPath, { signal, onProgress });
    await context.files.moveFile(temporaryPath, filePath);
    const itemRefs = content.items.map(toItemRef);
    const pack = createRecord(context, { ...selection, ...fileFields, itemRefs, filePath });
    await context.database.write(async (connection) => {
      await packRepository.insertRecords(connection, caseId, [pack]);
      await packDraftRepository.deleteDraft(connection, caseId);
    });
    return pack;
  } catch (error) {
    await Promise.allSettled(
      [temporaryPath, filePath].map((path) => context.files.deletePath(path)),
    );
    throw error instanceof AppError
      ? error
      : new AppError('packWriteFailed', `Writing ${filePath} failed`, { cause: error });
  } finally {
    await context.keepAwake.deactivate();
  }
}
