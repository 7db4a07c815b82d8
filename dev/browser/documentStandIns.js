import { JPEG_QUALITY, MAX_IMAGE_EDGE_PIXELS } from '../../src/domain/documents/documentLimits.js';
import { CAMERA_SCENE_SVG, createFakeCamera } from '../standIns/fakeCamera.js';
import { browserFilePicker } from './browserFilePicker.js';
import { browserFiles } from './browserFiles.js';
import { PdfJsViewer } from './PdfJsViewer.js';

async function encodeJpeg(image, rotationDegrees = 0) {
  const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((edge) =>
    Math.max(1, Math.round(edge * scale)),
  );
  const canvas =
    rotationDegrees % 180 === 0
      ? new OffscreenCanvas(width, height)
      : new OffscreenCanvas(height, width);
  const drawing = canvas.getContext('2d');
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, canvas.width, canvas.height);
  drawing.translate(canvas.width / 2, canvas.height / 2);
  drawing.rotate((rotationDegrees * Math.PI) / 180);
  drawing.drawImage(image, -width / 2, -height / 2, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

async function convertToJpeg(sourcePath, destinationPath, { rotationDegrees } = {}) {
  const image = await createImageBitmap(new Blob([await browserFiles.readBytes(sourcePath)]));
  await browserFiles.writeBytes(destinationPath, await encodeJpeg(image, rotationDegrees));
}

async function captureScene() {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(CAMERA_SCENE_SVG)}`;
  await image.decode();
  return encodeJpeg(image);
}

export function createBrowserDocumentStandIns() {
  return {
    camera: createFakeCamera(captureScene),
    images: { convertToJpeg },
    PdfViewer: PdfJsViewer,
    photoPicker: {
      pickPhotos: () =>
        browserFilePicker.pickFiles({ mimeTypes: ['image/*'], allowsMultiple: true }),
    },
  };
}
