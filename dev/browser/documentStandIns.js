import { JPEG_QUALITY, MAX_IMAGE_EDGE_PIXELS } from '../../src/domain/documents/documentLimits.js';
import { CAMERA_SCENE_SVG, createFakeCamera } from '../standIns/fakeCamera.js';
import { browserFilePicker } from './browserFilePicker.js';
import { browserFiles } from './browserFiles.js';
import { PdfJsViewer } from './PdfJsViewer.js';

async function encodeImage(
  image,
  { type = 'image/jpeg', maxEdgePixels = MAX_IMAGE_EDGE_PIXELS, rotationDegrees = 0 } = {},
) {
  const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((edge) =>
    Math.max(1, Math.round(edge * scale)),
  );
  const canvas =
    rotationDegrees % 180 === 0
      ? new OffscreenCanvas(width, height)
      : new OffscreenCanvas(height, width);
  const drawing = canvas.getContext('2d');
  drawing.translate(canvas.width / 2, canvas.height / 2);
  drawing.rotate((rotationDegrees * Math.PI) / 180);
  drawing.drawImage(image, -width / 2, -height / 2, width, height);
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

async function convertImage(sourcePath, destinationPath, options) {
  const image = await createImageBitmap(new Blob([await browserFiles.readBytes(sourcePath)]));
  await browserFiles.writeBytes(destinationPath, await encodeImage(image, options));
}

async function captureScene() {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(CAMERA_SCENE_SVG)}`;
  await image.decode();
  return encodeImage(image);
}

export function createBrowserDocumentStandIns() {
  return {
    camera: createFakeCamera(captureScene),
    images: {
      convertToJpeg: convertImage,
      convertToPng: (sourcePath, destinationPath, options) =>
        convertImage(sourcePath, destinationPath, { ...options, type: 'image/png' }),
    },
    PdfViewer: PdfJsViewer,
    photoPicker: {
      pickPhotos: () =>
        browserFilePicker.pickFiles({ mimeTypes: ['image/*'], allowsMultiple: true }),
    },
  };
}
