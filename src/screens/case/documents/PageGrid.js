import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Icon } from '../../../components/common/Icon.js';
import { Touchable } from '../../../components/common/Touchable.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { getPageRangeLabel } from '../../../domain/documents/documentLabels.js';
import { isPhoto } from '../../../domain/documents/fileFormats.js';
import { RADII, SPACING } from '../../../styles/tokens.js';

function Tile({ caption, label = caption, onPress, frameStyle, children }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <View style={[styles.frame, frameStyle]}>{children}</View>
      <AppText variant="small" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {caption}
      </AppText>
    </Touchable>
  );
}

function FilePreview({ file }) {
  const { PhotoView } = useServiceContext();
  return isPhoto(file) ? (
    <PhotoView path={file.filePath} />
  ) : (
    <>
      <Icon name="document-text" size={36} />
      <AppText variant="badge" color="brandText" maxFontSizeMultiplier={1.4}>
        PDF
      </AppText>
    </>
  );
}

/** A tile for each of a document's files. `onAdd` adds a last tile. */
export function PageGrid({ files, onSelect, onAdd }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {files.map((file, index) => {
        const caption = getPageRangeLabel(files, index);
        return (
          <Tile
            key={file.filePath}
            caption={caption}
            label={`${isPhoto(file) ? 'Photo' : 'PDF'}, ${caption}`}
            onPress={() => onSelect(index)}
          >
            <FilePreview file={file} />
          </Tile>
        );
      })}
      {onAdd && (
        <Tile caption="Add pages" frameStyle={styles.addFrame} onPress={onAdd}>
          <Icon name="add" size={32} />
        </Tile>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.gap, marginHorizontal: -5 },
  tile: { width: '33.3%', gap: SPACING.tiny, paddingHorizontal: 5 },
  frame: {
    aspectRatio: 0.85,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
  addFrame: {
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
}));
