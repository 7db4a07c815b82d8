import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import { withTimeout } from '../domain/withTimeout.js';
import { A4_PAGE, PAGE_MARGINS } from '../pdf/pageGeometry.js';

const PRINT_TIMEOUT_MS = 60_000;

async function printHtml(html) {
  // iOS reads `margins` and ignores @page; Android does the reverse.
  const { uri } = await Print.printToFileAsync({
    html,
    ...A4_PAGE,
    margins: PAGE_MARGINS,
    textZoom: 100,
  });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export function createPrinter() {
  let queueTail = Promise.resolve();
  return {
    /** Resolves to the bytes of an A4 PDF. Jobs run one at a time, as expo-print requires. */
    printToPdf(html) {
      const result = queueTail.then(() =>
        withTimeout(printHtml(html), PRINT_TIMEOUT_MS, 'printFailed'),
      );
      queueTail = Promise.allSettled([result]);
      return result;
    },
  };
}
