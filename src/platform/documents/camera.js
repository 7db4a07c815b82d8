import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { adoptPhoto } from './adoptPhoto.js';

export const camera = {
  /** Shows the system's question if it may still be asked. Resolves to true when granted. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};

/** Fills its parent. After `onReady`, `ref.current.takePhoto()` resolves to a picked file. */
export function CameraPreview({ ref, isTorchOn, onReady, onError }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => adoptPhoto(await cameraRef.current.takePictureAsync()),
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      ratio="4:3"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
