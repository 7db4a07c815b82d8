import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { CameraCapture } from './CameraCapture.js';

const FILE_PICKER_OPTIONS = { mimeTypes: ['application/pdf', 'image/*'], allowsMultiple: true };

/** Offers the camera, photos and files. `onPicked` receives picked files, and then owns them. */
export function AddFilesSheet({ title, onPicked, onClose }) {
  const { camera, filePicker, linking, photoPicker } = useServiceContext();
  const [cameraState, setCameraState] = useState('closed');

  function finishPicking(pickedFiles) {
    if (pickedFiles.length > 0) {
      onClose();
      onPicked(pickedFiles);
    }
  }

  const pickFiles = useAction(async (openPicker) => finishPicking(await openPicker()));
  const openCamera = useAction(async () =>
    setCameraState((await camera.requestPermission()) ? 'open' : 'denied'),
  );
  const openSettings = useAction(() => linking.openAppSettings());

  if (cameraState === 'open') {
    return <CameraCapture onDone={finishPicking} onCancel={() => setCameraState('closed')} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {cameraState === 'denied' && (
        <MessageBox
          tone="warning"
          icon="camera"
          title="Tallykeep can't use the camera"
          message="To photograph a letter, allow the camera in your phone's settings. You can still choose photos or files."
          actions={[{ label: 'Open phone settings', onPress: openSettings.run }]}
        />
      )}
      <RowGroup>
        <ListRow
          icon="camera"
          title="Take photos"
          subtitle="One for each page"
          hasChevron
          onPress={openCamera.run}
        />
        <ListRow
          icon="images"
          title="Choose photos"
          subtitle="Pictures and screenshots"
          hasChevron
          onPress={() => pickFiles.run(() => photoPicker.pickPhotos())}
        />
        <ListRow
          icon="folder-open"
          title="Choose files"
          subtitle="PDFs you've downloaded"
          hasChevron
          onPress={() => pickFiles.run(() => filePicker.pickFiles(FILE_PICKER_OPTIONS))}
        />
      </RowGroup>
      <AppText variant="secondary" align="center">
        A copy is kept on this phone, without the location that photos can carry.
      </AppText>
    </Sheet>
  );
}
