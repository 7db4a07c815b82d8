// Paths are relative to app storage, and never contain text that the user typed.

/** Picked files and exports. Emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

export const CASES_DIRECTORY = 'cases';

export function getCaseDirectory(caseId) {
  return `${CASES_DIRECTORY}/${caseId}`;
}

export function getCaseFilePath(caseId, fileId, extension) {
  return `${getCaseDirectory(caseId)}/${fileId}.${extension}`;
}

export function getTemporaryPath(fileId) {
  return `${TEMPORARY_DIRECTORY}/${fileId}`;
}
