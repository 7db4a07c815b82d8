// A picked file `{ path, name, sizeBytes }` is a temporary copy of the user's original. Staging
// turns it into a staged file `{ filePath, mimeType, sizeBytes, pageCount }`: normalised, still in
// temporary storage, and without the `id` that a saved document's files have.
import { assertFileSize } from '../domain/documents/documentLimits.js';
import { AppError } from '../domain/errors.js';
import { detectFileFormat, isTruncated } from '../domain/documents/fileFormats.js';
import { getTemporaryPath } from '../domain/storagePaths.js';
import { createPhotoPdf } from '../pdf/createPhotoPdf.js';
import { normalizePdf } from '../pdf/normalizePdf.js';
import { writeJpeg } from './imageService.js';
import { discardPaths } from './storageService.js';

export const FILE_EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg' };

function createTemporaryPath(context, extension) {
  return getTemporaryPath(`${context.generateId()}.${extension}`);
}

/** Deletes the staged files among `files`, and leaves the saved ones. */
export function discardStagedFiles(context, files) {
  return discardPaths(
    context,
    files.filter((file) => !file.id).map((file) => file.filePath),
  );
}

export function discardPickedFiles(context, pickedFiles) {
  return discardPaths(
    context,
    pickedFiles.map((pickedFile) => pickedFile.path),
  );
}

async function stagePdf(context, sourceBytes, password) {
  const { bytes, pageCount } = await normalizePdf(sourceBytes, password);
  const filePath = createTemporaryPath(context, 'pdf');
  await context.files.writeBytes(filePath, bytes);
  return { filePath, mimeType: 'application/pdf', sizeBytes: bytes.length, pageCount };
}

async function stageImage(context, sourcePath, options) {
  const filePath = createTemporaryPath(context, 'jpg');
  try {
    await writeJpeg(context, { sourcePath, destinationPath: filePath, ...options });
  } catch (error) {
    throw new AppError('imageUnreadable', `writeJpeg failed for sourcePath ${sourcePath}`, {
      cause: error,
    });
  }
  const sizeBytes = await context.files.getSize(filePath);
  return { filePath, mimeType: 'image/jpeg', sizeBytes, pageCount: 1 };
}

/** Resolves to a staged file. The picked file stays, so that a `password` can be tried again. */
export async function stageFile(context, { path, sizeBytes, password }) {
  assertFileSize(sizeBytes);
  const bytes = await context.files.readBytes(path);
  const format = detectFileFormat(bytes);
  if (format === null) {
    throw new AppError(
      bytes.length === 0 ? 'fileEmpty' : 'fileUnsupported',
      `The ${bytes.length} bytes at path ${path} are neither a PDF nor a supported image`,
    );
  }
  if (format === 'pdf') {
    return stagePdf(context, bytes, password);
  }
  if (isTruncated(bytes, format)) {
    throw new AppError('fileTruncated', `The ${format} image at path ${path} has no end marker`);
  }
  return stageImage(context, path, { sourceFormat: format });
}

/** Resolves to a staged copy of a photo, turned a quarter clockwise. */
export function stageRotatedPhoto(context, file) {
  return stageImage(context, file.filePath, { rotationDegrees: 90 });
}

/**
 * Resolves to the path of a temporary PDF of a photo, which the caller deletes. The PDF viewer is
 * the only view that zooms on both systems.
 */
export async function writePhotoPdf(context, photoPath) {
  const path = createTemporaryPath(context, 'pdf');
  await context.files.writeBytes(
    path,
    await createPhotoPdf(await context.files.readBytes(photoPath)),
  );
  return path;
}
