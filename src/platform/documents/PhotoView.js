import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useFileUri } from '../../hooks/useFileUri.js';

/** A decorative photo that covers its parent. A disk cache would outlive a deleted document. */
export function PhotoView({ path }) {
  const { data: uri } = useFileUri(path);
  return (
    <Image
      source={uri ? { uri } : null}
      cachePolicy="memory"
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
