import { useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { ErrorState, LoadingState } from '../../components/common/QueryBoundary.js';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { AppError } from '../../domain/errors.js';
import { useFileUri } from '../../hooks/useFileUri.js';

const FIT_WIDTH_POLICY = 0;
const MAX_ZOOM_SCALE = 5;

/** Fills its parent with the pages of the PDF at `path`, which scroll and zoom. */
export function PdfViewer({ path, label }) {
  const styles = useStyles();
  const { data: uri } = useFileUri(path);
  const [error, setError] = useState(null);

  function handleError(cause) {
    setError(new AppError('fileNotShown', `The viewer failed to open path ${path}`, { cause }));
  }

  if (error) {
    return <ErrorState error={error} onRetry={() => setError(null)} />;
  }
  if (!uri) {
    return <LoadingState />;
  }
  return (
    <View role="document" aria-label={label} style={styles.viewer}>
      <Pdf
        source={{ uri }}
        fitPolicy={FIT_WIDTH_POLICY}
        maxScale={MAX_ZOOM_SCALE}
        // The documented default is true, but the Fabric component on iOS defaults to false.
        enableDoubleTapZoom
        renderActivityIndicator={() => <LoadingState />}
        onError={handleError}
        style={styles.viewer}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.divider },
}));
