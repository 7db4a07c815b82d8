import sharp from 'sharp';
import { JPEG_QUALITY, MAX_IMAGE_EDGE_PIXELS } from '../../src/domain/documents/documentLimits.js';
import { CAMERA_SCENE_SVG, createFakeCamera } from '../standIns/fakeCamera.js';
import { storePickedFile } from '../standIns/storePickedFile.js';

async function encodeJpeg(image) {
  return new Uint8Array(await image.jpeg({ quality: JPEG_QUALITY * 100 }).toBuffer());
}

function createSharpImages(files) {
  return {
    async convertToJpeg(sourcePath, destinationPath, { rotationDegrees = 0 } = {}) {
      const image = sharp(Buffer.from(await files.readBytes(sourcePath)))
        .autoOrient()
        .rotate(rotationDegrees)
        .resize(MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_EDGE_PIXELS, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .flatten({ background: 'white' });
      await files.writeBytes(destinationPath, await encodeJpeg(image));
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
