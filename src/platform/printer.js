import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import { Platform } from 'react-native';
import { withTimeout } from '../domain/withTimeout.js';
import { A4_PAGE, PAGE_MARGINS } from '../pdf/pageGeometry.js';

const PRINT_TIMEOUT_MS = 60_000;

const PAGE_RULE_PATTERN = /@page \{[^}]*\}/;

async function printHtml(html) {
  // Android takes its margins from @page, and iOS from `margins`. WebKit would subtract the @page
  // margins again and enlarge the rest to fit (PrintContext::computedPageSize).
  const { uri } = await Print.printToFileAsync({
    html: Platform.OS === 'ios' ? html.replace(PAGE_RULE_PATTERN, '') : html,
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
