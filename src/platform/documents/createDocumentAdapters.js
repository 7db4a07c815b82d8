import { camera, CameraPreview } from './camera.js';
import { images } from './images.js';
import { PdfViewer } from './PdfViewer.js';
import { photoPicker } from './photoPicker.js';
import { PhotoView } from './PhotoView.js';

export function createDocumentAdapters() {
  return { camera, CameraPreview, images, PdfViewer, photoPicker, PhotoView };
}
