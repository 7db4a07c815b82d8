import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Icon } from '../../../components/common/Icon.js';
import { Touchable } from '../../../components/common/Touchable.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { isPhoto } from '../../../domain/documents/fileFormats.js';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused.js';
import { RADII, SIZES, SPACING } from '../../../styles/tokens.js';
import { PageGrid } from './PageGrid.js';

function FileCard({ file, onPress }) {
  const styles = useStyles();
  const { PdfViewer, PhotoView } = useServiceContext();
  const isFocused = useIsScreenFocused();
  const FileView = isPhoto(file) ? PhotoView : PdfViewer;
  const label = isPhoto(file) ? 'View the photo' : 'Read the PDF';
  return (
    <Touchable label={label} onPress={onPress} style={styles.card}>
      <View aria-hidden inert style={styles.preview}>
        {/* Unmounting closes the file, so that the full-screen viewer does not open it twice. */}
        {isFocused && <FileView key={file.filePath} path={file.filePath} label={label} />}
      </View>
      <View style={styles.caption}>
        <Icon name="expand" size={19} />
        <AppText variant="label" color="brandText">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A large preview of a document's only file, or a grid of several. Each opens the viewer. */
export function DocumentPages({ files }) {
  const navigation = useNavigation();
  const viewFile = (initialIndex) => navigation.navigate('DocumentViewer', { files, initialIndex });
  return files.length === 1 ? (
    <FileCard file={files[0]} onPress={() => viewFile(0)} />
  ) : (
    <PageGrid files={files} onSelect={viewFile} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  preview: { aspectRatio: 4 / 3, pointerEvents: 'none', backgroundColor: colors.brandTint },
  caption: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
