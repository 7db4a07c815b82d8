import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useFileUri } from '../../hooks/useFileUri.js';

/** A decorative photo that fills its parent. A disk cache would outlive a deleted document. */
export function PhotoView({ path, contentFit = 'cover' }) {
  const { data: uri } = useFileUri(path);
  return (
    <Image
      source={uri ? { uri } : null}
      cachePolicy="memory"
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
