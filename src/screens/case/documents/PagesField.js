import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../../components/common/AppText.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { ProgressBar } from '../../../components/common/ProgressBar.js';
import { FieldFrame } from '../../../components/forms/FieldFrame.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';
import { AddFilesSheet } from './AddFilesSheet.js';
import { PageGrid } from './PageGrid.js';
import { PageSheet } from './PageSheet.js';
import { PasswordSheet } from './PasswordSheet.js';

function StagingProgress({ index, fileCount }) {
  const label = `Adding file ${index + 1} of ${fileCount}`;
  return (
    <>
      <AppText variant="secondary">{label}</AppText>
      <ProgressBar label={label} fraction={(index + 1) / (fileCount + 1)} />
    </>
  );
}

/** A form field whose `value` is a document's files. `staging` comes from `useFileStaging`. */
export function PagesField({ staging, error, value: files, onChange, isDisabled }) {
  const navigation = useNavigation();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const canAdd = !isDisabled && !staging.progress;
  const hasHint = canAdd && files.length > 0;

  function viewFile(initialIndex) {
    setSelectedIndex(null);
    navigation.navigate('DocumentViewer', { files, initialIndex });
  }

  function moveSelectedFile(toIndex) {
    const movedFiles = [...files];
    movedFiles.splice(toIndex, 0, ...movedFiles.splice(selectedIndex, 1));
    onChange(movedFiles);
    setSelectedIndex(toIndex);
  }

  function removeSelectedFile() {
    setSelectedIndex(null);
    onChange(files.filter((file, index) => index !== selectedIndex));
  }

  return (
    <FieldFrame error={error} hint={hasHint ? 'Tap a page to read, move or remove it.' : null}>
      {staging.failures.map((failure) => (
        <MessageBox
          key={failure.path}
          tone="error"
          title={`${failure.name} wasn't added`}
          message={getErrorMessage(failure.error)}
        />
      ))}
      <PageGrid
        files={files}
        onSelect={isDisabled ? viewFile : setSelectedIndex}
        onAdd={canAdd ? () => setIsAdding(true) : null}
      />
      {staging.progress && <StagingProgress {...staging.progress} />}
      {isAdding && (
        <AddFilesSheet
          title="Add pages"
          onPicked={staging.addFiles}
          onClose={() => setIsAdding(false)}
        />
      )}
      {selectedIndex !== null && (
        <PageSheet
          files={files}
          index={selectedIndex}
          rotatePhoto={staging.rotatePhoto}
          onView={() => viewFile(selectedIndex)}
          onMove={moveSelectedFile}
          onRemove={removeSelectedFile}
          onClose={() => setSelectedIndex(null)}
        />
      )}
      {staging.passwordRequest && <PasswordSheet {...staging.passwordRequest} />}
    </FieldFrame>
  );
}
