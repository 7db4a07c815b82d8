import { View } from 'react-native';
import { Button } from '../../../components/common/Button.js';
import { ButtonRow } from '../../../components/common/ButtonRow.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { getPageRangeLabel } from '../../../domain/documents/documentLabels.js';
import { isPhoto } from '../../../domain/documents/fileFormats.js';
import { RADII } from '../../../styles/tokens.js';

/** The actions on the file at `index`. `onMove` receives its new index. */
export function PageSheet({ files, index, rotatePhoto, onView, onMove, onRemove, onClose }) {
  const styles = useStyles();
  const { PhotoView } = useServiceContext();
  const file = files[index];
  const buttonProps = { variant: 'secondary', isCompact: true };
  return (
    <Sheet title={getPageRangeLabel(files, index)} onClose={onClose}>
      {isPhoto(file) && (
        <View style={styles.preview}>
          <PhotoView path={file.filePath} contentFit="contain" />
        </View>
      )}
      <ButtonRow>
        <Button {...buttonProps} label="View" icon="expand" onPress={onView} />
        {isPhoto(file) && (
          <Button
            {...buttonProps}
            label="Rotate"
            icon="refresh"
            isBusy={rotatePhoto.isRunning}
            onPress={() => rotatePhoto.run(file)}
          />
        )}
      </ButtonRow>
      {files.length > 1 && (
        <ButtonRow>
          <Button
            {...buttonProps}
            label="Move earlier"
            icon="arrow-back"
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <Button
            {...buttonProps}
            label="Move later"
            icon="arrow-forward"
            isDisabled={index === files.length - 1}
            onPress={() => onMove(index + 1)}
          />
        </ButtonRow>
      )}
      <Button label="Remove" icon="trash" variant="plainDestructive" isCompact onPress={onRemove} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    height: 240,
    borderRadius: RADII.input,
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
}));
