import { MAX_IMAGE_EDGE_PIXELS } from '../domain/documents/documentLimits.js';
import { flattenOntoWhite, hasTransparentPixels } from '../domain/documents/pngTransparency.js';
import { getTemporaryPath } from '../domain/storagePaths.js';
import { discardPaths } from './storageService.js';

const FORMATS_WITH_ALPHA = ['png', 'gif', 'webp'];
// Most such files are opaque screenshots, and a thumbnail is enough to tell.
const THUMBNAIL_EDGE_PIXELS = 96;

/**
 * Writes the image at `sourcePath` as a JPEG. A transparent one is first drawn over white, because
 * Android's JPEG encoder turns transparency black, which would hide dark text.
 */
export async function writeJpeg(
  context,
  { sourcePath, sourceFormat, destinationPath, rotationDegrees },
) {
  const { files, images } = context;
  const workDirectory = getTemporaryPath(context.generateId());

  async function readAsPng(maxEdgePixels) {
    const path = `${workDirectory}/${maxEdgePixels}.png`;
    await images.convertToPng(sourcePath, path, { maxEdgePixels });
    return files.readBytes(path);
  }

  try {
    let opaquePath = sourcePath;
    if (
      FORMATS_WITH_ALPHA.includes(sourceFormat) &&
      hasTransparentPixels(await readAsPng(THUMBNAIL_EDGE_PIXELS))
    ) {
      opaquePath = `${workDirectory}/opaque.png`;
      await files.writeBytes(opaquePath, flattenOntoWhite(await readAsPng(MAX_IMAGE_EDGE_PIXELS)));
    }
    await images.convertToJpeg(opaquePath, destinationPath, { rotationDegrees });
  } finally {
    await discardPaths(context, [workDirectory]);
  }
}
