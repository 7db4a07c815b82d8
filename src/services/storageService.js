import { TEMPORARY_DIRECTORY } from '../domain/storagePaths.js';

/** Runs at launch, before the first screen. */
export async function prepareStorage(context) {
  await context.files.deletePath(TEMPORARY_DIRECTORY);
}
