import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, MAX_IMAGE_EDGE_PIXELS } from '../../domain/documents/documentLimits.js';
import { files } from '../files.js';

// The size is read after decoding, because only then does it follow the EXIF orientation.
async function limitImageSize(manipulator) {
  const image = await manipulator.renderAsync();
  const { width, height } = image;
  image.release();
  if (Math.max(width, height) > MAX_IMAGE_EDGE_PIXELS) {
    manipulator.resize({ [width > height ? 'width' : 'height']: MAX_IMAGE_EDGE_PIXELS });
  }
}

async function saveJpeg(manipulator) {
  const image = await manipulator.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
  }
}

export const images = {
  /**
   * Writes an upright JPEG of at most MAX_IMAGE_EDGE_PIXELS. It is encoded from pixels alone, so it
   * has none of the source's metadata. `rotationDegrees` turns it clockwise.
   */
  async convertToJpeg(sourcePath, destinationPath, { rotationDegrees = 0 } = {}) {
    const manipulator = ImageManipulator.manipulate(await files.getUri(sourcePath));
    try {
      await limitImageSize(manipulator);
      if (rotationDegrees !== 0) {
        manipulator.rotate(rotationDegrees);
      }
      const { uri } = await saveJpeg(manipulator);
      await files.adoptFile(uri, destinationPath);
    } finally {
      manipulator.release();
    }
  },
};
