import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { Touchable } from '../../../components/common/Touchable.js';
import { useAppStore, useServiceContext } from '../../../context/ServiceContext.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { MAX_DOCUMENT_FILE_COUNT } from '../../../domain/documents/documentLimits.js';
import { formatCount } from '../../../domain/text.js';
import { useBackButton } from '../../../hooks/useBackButton.js';
import { RADII, SIZES, SPACING } from '../../../styles/tokens.js';

const SHUTTER_SIZE = 76;

function getInstruction(photoCount) {
  if (photoCount === 0) {
    return 'Lay the page flat and fit all of it in.';
  }
  const nextStep =
    photoCount < MAX_DOCUMENT_FILE_COUNT ? 'Take the next, or tap Done.' : 'Tap Done.';
  return `${formatCount(photoCount, 'page')} taken. ${nextStep}`;
}

function RetakeButton({ photo, ...touchableProps }) {
  const styles = useStyles();
  const { PhotoView } = useServiceContext();
  return (
    <Touchable label="Retake the last page" style={styles.retake} {...touchableProps}>
      <View style={styles.thumbnail}>
        <PhotoView path={photo.path} />
      </View>
      <AppText variant="small" color="onBrand" maxFontSizeMultiplier={1.3}>
        Retake
      </AppText>
    </Touchable>
  );
}

/** The full-screen viewfinder. `onCapture` receives the function that takes the photo. */
export function CameraPanel({ photos, isCapturing, onCapture, onRetake, onDone, onClose }) {
  const styles = useStyles();
  const { CameraPreview } = useServiceContext();
  const isLocked = useAppStore((state) => state.isLocked);
  const previewRef = useRef(null);
  const [status, setStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastPhoto = photos.at(-1);
  useBackButton(onClose);

  return (
    <SafeAreaView role="dialog" aria-modal aria-label="Camera" style={styles.panel}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton
          icon="close"
          label="Close the camera"
          isDisabled={isCapturing}
          onPress={onClose}
        />
        <AppText variant="screenTitle" role="heading" color="onBrand">
          {`Page ${Math.min(photos.length + 1, MAX_DOCUMENT_FILE_COUNT)}`}
        </AppText>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flash' : 'flash-off'}
          label="Light"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View style={styles.viewfinder}>
        {status === 'failed' && (
          <MessageBox
            tone="error"
            title="The camera didn't start"
            message="Another app may be using it. Try again, or close this and choose photos instead."
            actions={[{ label: 'Try again', onPress: () => setStatus('starting') }]}
          />
        )}
        {status !== 'failed' && !isLocked && (
          <CameraPreview
            ref={previewRef}
            isTorchOn={isTorchOn}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
        )}
      </View>
      <AppText
        variant="caption"
        color="onBrand"
        align="center"
        aria-live="polite"
        style={styles.instruction}
      >
        {getInstruction(photos.length)}
      </AppText>
      <View style={styles.bar}>
        <View style={styles.side}>
          {lastPhoto && (
            <RetakeButton photo={lastPhoto} isDisabled={isCapturing} onPress={onRetake} />
          )}
        </View>
        <Touchable
          label="Take photo"
          isDisabled={status !== 'ready' || isCapturing || photos.length >= MAX_DOCUMENT_FILE_COUNT}
          onPress={() => onCapture(previewRef.current.takePhoto)}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <View style={styles.side}>
          {lastPhoto && <Button label="Done" isCompact isDisabled={isCapturing} onPress={onDone} />}
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1, backgroundColor: colors.cameraBackground },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.card,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
  },
  viewfinder: { flex: 1, justifyContent: 'center', overflow: 'hidden', padding: SPACING.page },
  instruction: { paddingHorizontal: SPACING.page, paddingTop: SPACING.gap },
  side: { flex: 1 },
  retake: { alignItems: 'center', gap: 2 },
  thumbnail: {
    width: SIZES.touchTarget,
    height: SIZES.control,
    borderRadius: SPACING.small,
    borderWidth: 2,
    borderColor: colors.onBrand,
    overflow: 'hidden',
  },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.tiny,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.onBrand,
  },
  shutter: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.onBrand },
}));
