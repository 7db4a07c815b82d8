import { useEffect, useRef, useState } from 'react';
import { ErrorState } from '../../src/components/common/QueryBoundary.js';
import { useTheme } from '../../src/context/ThemeContext.js';
import { AppError } from '../../src/domain/errors.js';
import { browserFiles } from './browserFiles.js';

// Served from node_modules by dev/server/pdfJsRoute.js.
const PDFJS_URL = '/pdfjs';
const PAGE_WIDTH_PIXELS = 900;

async function openPdf(path) {
  const pdfjs = await import(/* @metro-ignore */ `${PDFJS_URL}/build/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/build/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    data: await browserFiles.readBytes(path),
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    isEvalSupported: false,
  }).promise;
}

async function renderPage(page) {
  const scale = PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  Object.assign(canvas.style, { display: 'block', width: '100%', marginBottom: '10px' });
  await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
  return canvas;
}

async function drawPages(path, container, signal) {
  const pdf = await openPdf(path);
  for (let pageNumber = 1; pageNumber <= pdf.numPages && !signal.aborted; pageNumber += 1) {
    const canvas = await renderPage(await pdf.getPage(pageNumber));
    container.append(canvas);
  }
  await pdf.destroy();
}

/** Stands in for src/platform/documents/PdfViewer.js. Each drawn page is a canvas. */
export function PdfJsViewer({ path, label }) {
  const { colors } = useTheme();
  const containerRef = useRef(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (error) {
      return undefined;
    }
    const controller = new AbortController();
    drawPages(path, containerRef.current, controller.signal).catch((cause) =>
      setError(new AppError('fileNotShown', `PDF.js failed to open path ${path}`, { cause })),
    );
    return () => controller.abort();
  }, [error, path]);

  if (error) {
    return <ErrorState error={error} onRetry={() => setError(null)} />;
  }
  return (
    <div
      key={path}
      ref={containerRef}
      role="document"
      aria-label={label}
      tabIndex={0}
      style={{ flex: '1 1 0', overflowY: 'auto', backgroundColor: colors.divider }}
    />
  );
}
