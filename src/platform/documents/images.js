import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, MAX_IMAGE_EDGE_PIXELS } from '../../domain/documents/documentLimits.js';
import { files } from '../files.js';

// The size is read after decoding, because only then does it follow the EXIF orientation.
async function limitImageSize(manipulator, maxEdgePixels) {
  const image = await manipulator.renderAsync();
  const { width, height } = image;
  image.release();
  const scale = maxEdgePixels / Math.max(width, height);
  if (scale < 1) {
    const scaleEdge = (edge) => Math.max(1, Math.round(edge * scale));
    manipulator.resize({ width: scaleEdge(width), height: scaleEdge(height) });
  }
}

async function saveImage(manipulator, format) {
  const image = await manipulator.renderAsync();
  try {
    return await image.saveAsync({ format, compress: JPEG_QUALITY });
  } finally {
    image.release();
  }
}

async function convertImage(
  sourcePath,
  destinationPath,
  { format, maxEdgePixels, rotationDegrees },
) {
  const manipulator = ImageManipulator.manipulate(await files.getUri(sourcePath));
  try {
    await limitImageSize(manipulator, maxEdgePixels);
    if (rotationDegrees) {
      manipulator.rotate(rotationDegrees);
    }
    const { uri } = await saveImage(manipulator, format);
    await files.adoptFile(uri, destinationPath);
  } finally {
    manipulator.release();
  }
}

/** Each result is upright and encoded from pixels alone, so it has none of the source's metadata. */
export const images = {
  /** Limits the size to MAX_IMAGE_EDGE_PIXELS. `rotationDegrees` turns the image clockwise. */
  convertToJpeg: (sourcePath, destinationPath, { rotationDegrees } = {}) =>
    convertImage(sourcePath, destinationPath, {
      format: SaveFormat.JPEG,
      maxEdgePixels: MAX_IMAGE_EDGE_PIXELS,
      rotationDegrees,
    }),

  /** Keeps transparency. */
  convertToPng: (sourcePath, destinationPath, { maxEdgePixels }) =>
    convertImage(sourcePath, destinationPath, { format: SaveFormat.PNG, maxEdgePixels }),
};
