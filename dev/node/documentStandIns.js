import sharp from 'sharp';
import { JPEG_QUALITY, MAX_IMAGE_EDGE_PIXELS } from '../../src/domain/documents/documentLimits.js';
import { CAMERA_SCENE_SVG, createFakeCamera } from '../standIns/fakeCamera.js';
import { storePickedFile } from '../standIns/storePickedFile.js';

async function encodeJpeg(image) {
  return new Uint8Array(await image.jpeg({ quality: JPEG_QUALITY * 100 }).toBuffer());
}

function createSharpImages(files) {
  async function loadImage(path, maxEdgePixels, rotationDegrees = 0) {
    return sharp(Buffer.from(await files.readBytes(path)))
      .autoOrient()
      .rotate(rotationDegrees)
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true });
  }

  return {
    /** Turns transparency black, as Android does. */
    async convertToJpeg(sourcePath, destinationPath, { rotationDegrees } = {}) {
      const image = await loadImage(sourcePath, MAX_IMAGE_EDGE_PIXELS, rotationDegrees);
      await files.writeBytes(
        destinationPath,
        await encodeJpeg(image.flatten({ background: 'black' })),
      );
    },
    async convertToPng(sourcePath, destinationPath, { maxEdgePixels }) {
      const image = await loadImage(sourcePath, maxEdgePixels);
      await files.writeBytes(destinationPath, await image.png().toBuffer());
    },
  };
}

function createQueuedPhotoPicker(files) {
  const selections = [];
  return {
    /** Sets the `[{ name, bytes }]` that the next pick returns. Without one, it is cancelled. */
    queueSelection: (selection) => selections.push(selection),
    pickPhotos: () =>
      Promise.all((selections.shift() ?? []).map((photo) => storePickedFile(files, photo))),
  };
}

export function createNodeDocumentStandIns({ files }) {
  return {
    camera: createFakeCamera(() => encodeJpeg(sharp(Buffer.from(CAMERA_SCENE_SVG)))),
    images: createSharpImages(files),
    photoPicker: createQueuedPhotoPicker(files),
  };
}
