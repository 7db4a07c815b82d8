import { useEffect, useReducer, useState } from 'react';
import { Button } from '../../../components/common/Button.js';
import { ButtonRow } from '../../../components/common/ButtonRow.js';
import { ErrorState, LoadingState } from '../../../components/common/QueryBoundary.js';
import { Screen } from '../../../components/layout/Screen.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { countPages, getPageRangeLabel } from '../../../domain/documents/documentLabels.js';
import { isPhoto } from '../../../domain/documents/fileFormats.js';
import { writePhotoPdf } from '../../../services/documentFileService.js';
import { discardPaths } from '../../../services/storageService.js';

function PhotoViewer({ path, label }) {
  const context = useServiceContext();
  const [{ pdfPath, error }, setResult] = useState({});
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    const writing = writePhotoPdf(context, path).then(
      (writtenPath) => ({ pdfPath: writtenPath }),
      (writeError) => ({ error: writeError }),
    );
    writing.then(setResult);
    return () => {
      writing.then((result) => result.pdfPath && discardPaths(context, [result.pdfPath]));
    };
  }, [attemptCount, context, path]);

  if (error) {
    return <ErrorState error={error} onRetry={retry} />;
  }
  return pdfPath ? <context.PdfViewer path={pdfPath} label={label} /> : <LoadingState />;
}

/** Shows the saved or staged files of the `files` param one at a time, from `initialIndex`. */
export function DocumentViewerScreen({ route }) {
  const { files, initialIndex } = route.params;
  const { PdfViewer } = useServiceContext();
  const [index, setIndex] = useState(initialIndex);
  const file = files[index];
  const FileViewer = isPhoto(file) ? PhotoViewer : PdfViewer;
  const title = `${getPageRangeLabel(files, index)} of ${countPages(files)}`;
  const footer = files.length > 1 && (
    <ButtonRow>
      <Button
        label="Previous"
        icon="arrow-back"
        variant="tinted"
        isCompact
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Button
        label="Next"
        icon="arrow-forward"
        variant="tinted"
        isCompact
        isDisabled={index === files.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </ButtonRow>
  );
  return (
    <Screen title={title} footer={footer} isScrollable={false}>
      <FileViewer key={file.filePath} path={file.filePath} label={title} />
    </Screen>
  );
}
