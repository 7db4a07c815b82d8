import { useState } from 'react';
import { Portal } from '../../../components/overlays/Portal.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { AppError } from '../../../domain/errors.js';
import { formatCount } from '../../../domain/text.js';
import { useAction } from '../../../hooks/useAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useToast } from '../../../hooks/useToast.js';
import { discardPickedFiles } from '../../../services/documentFileService.js';
import { CameraPanel } from './CameraPanel.js';

/** Photographs pages inside the app, because Android may end it while the system camera is open. */
export function CameraCapture({ onDone, onCancel }) {
  const context = useServiceContext();
  const confirm = useConfirm();
  const toast = useToast();
  const [photos, setPhotos] = useState([]);

  const addPhoto = useAction(
    async (takePhoto) => {
      const photo = await takePhoto();
      context.haptics.playConfirmation();
      setPhotos((earlierPhotos) => [...earlierPhotos, photo]);
    },
    {
      onError: (cause) =>
        toast.showError(new AppError('photoNotTaken', 'takePhoto rejected', { cause })),
    },
  );

  function removeLastPhoto() {
    discardPickedFiles(context, photos.slice(-1));
    setPhotos(photos.slice(0, -1));
  }

  async function closeCamera() {
    const question = {
      title: `Discard ${formatCount(photos.length, 'photo')}?`,
      message: "What you've photographed hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep going',
      isDestructive: true,
    };
    if (photos.length === 0 || (await confirm(question))) {
      discardPickedFiles(context, photos);
      onCancel();
    }
  }

  return (
    <Portal>
      <CameraPanel
        photos={photos}
        isCapturing={addPhoto.isRunning}
        onCapture={addPhoto.run}
        onRetake={removeLastPhoto}
        onDone={() => onDone(photos)}
        onClose={closeCamera}
      />
    </Portal>
  );
}
