import { getTemporaryPath } from '../domain/storagePaths.js';

const MAX_FILE_NAME_LENGTH = 60;

/** Keeps letters, digits, spaces and hyphens, so that a title cannot name another path. */
export function createFileName(title, extension) {
  const words = title.replace(/[^\p{L}\p{N}-]+/gu, ' ').trim();
  return `${[...words].slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || 'Document'}.${extension}`;
}

/** Returns a new temporary path for a PDF named after `title`. The next launch deletes it. */
export function createExportPath(context, title) {
  return `${getTemporaryPath(context.generateId())}/${createFileName(title, 'pdf')}`;
}

/** Shares the PDF in `bytes` through a temporary file. */
export async function sharePdf(context, { bytes, title }) {
  const path = createExportPath(context, title);
  await context.files.writeBytes(path, bytes);
  await context.sharing.shareFile({ path, mimeType: 'application/pdf', title });
}
