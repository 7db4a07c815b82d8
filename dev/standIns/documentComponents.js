import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServiceContext } from '../../src/context/ServiceContext.js';
import { useFileUri } from '../../src/hooks/useFileUri.js';
import { CAMERA_SCENE_SVG } from './fakeCamera.js';
import { storePickedFile } from './storePickedFile.js';

const CAMERA_SCENE_URI = `data:image/svg+xml,${encodeURIComponent(CAMERA_SCENE_SVG)}`;

function CameraPreview({ ref, onReady, onError }) {
  const { camera, files } = useServiceContext();
  const reportStartup = useEffectEvent(() => (camera.isAvailable ? onReady() : onError()));
  useEffect(() => {
    reportStartup();
  }, []);
  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      storePickedFile(files, { name: 'Photo', bytes: await camera.capturePhotoBytes() }),
  }));
  return (
    <Image
      aria-hidden
      source={{ uri: CAMERA_SCENE_URI }}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

function PhotoView({ path, contentFit = 'cover' }) {
  const { data: uri } = useFileUri(path);
  return uri ? (
    <Image aria-hidden source={{ uri }} resizeMode={contentFit} style={StyleSheet.absoluteFill} />
  ) : null;
}

/** Draws no pages. The browser replaces it with a viewer that does. */
function PdfViewer({ path, label }) {
  return <View accessible role="document" aria-label={label} testID={path} style={styles.fill} />;
}

export const DOCUMENT_COMPONENT_STAND_INS = { CameraPreview, PdfViewer, PhotoView };

const styles = StyleSheet.create({ fill: { flex: 1 } });
