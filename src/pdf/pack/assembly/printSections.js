import { AppError } from '../../../domain/errors.js';
import { markup, renderHtmlDocument } from '../../html.js';
import { copyCleanPages, loadSourcePdf } from './copyCleanPages.js';

const MAX_BATCH_SIZE = 40;

// A break before each later sheet: a break after the last one would print a blank page.
const SHEET_STYLES = '.sheet + .sheet { break-before: page; page-break-before: always; }';

/** Prints each of `bodies` from the top of a new page, and returns the loaded PDF. */
export async function printSheets(printer, styles, bodies) {
  const html = renderHtmlDocument({
    styles: `${SHEET_STYLES}\n${styles}`,
    body: bodies.map((body) => markup`<section class="sheet">${body}</section>`),
  });
  return loadSourcePdf(await printer.printToPdf(html));
}

/** Runs `task`, and names `section` in any failure other than a cancellation. */
export async function attributeFailure(section, errorCode, task) {
  try {
    return await task();
  } catch (error) {
    if (error.code === 'packCancelled') {
      throw error;
    }
    throw new AppError(errorCode, `Adding section ${section.key} to the pack failed`, {
      details: { itemKey: section.key, title: section.title, reference: section.reference },
      cause: error,
    });
  }
}

function createBatches(sections) {
  const shortSections = sections.filter((section) => section.isShort);
  const batches = [];
  for (let index = 0; index < shortSections.length; index += MAX_BATCH_SIZE) {
    batches.push(shortSections.slice(index, index + MAX_BATCH_SIZE));
  }
  return [
    ...batches,
    ...sections.filter((section) => !section.isShort).map((section) => [section]),
  ];
}

/**
 * Prints each section's `renderBody()` and calls `onPrinted(section, pages)` with its pages, copied
 * into `pdf`.
 *
 * Print jobs are slow on a phone, so sections marked `isShort` share one. Each starts a new page,
 * so as many pages as sections proves that each took exactly one, whatever the web view's layout.
 * Any other result, or a failure, splits the job in two.
 */
export async function printSections({ pdf, printer, styles, sections, onPrinted }) {
  function printBatch(batch) {
    return attributeFailure(batch[0], 'packPrintFailed', () =>
      printSheets(
        printer,
        styles,
        batch.map((section) => section.renderBody()),
      ),
    );
  }

  async function addBatch(batch) {
    if (batch.length === 1) {
      await onPrinted(batch[0], await copyCleanPages(pdf, await printBatch(batch)));
      return;
    }
    const printedPdf = await printBatch(batch).catch((error) => {
      if (error.code === 'packCancelled') {
        throw error;
      }
      return null;
    });
    if (printedPdf?.getPageCount() === batch.length) {
      for (const [index, page] of (await copyCleanPages(pdf, printedPdf)).entries()) {
        await onPrinted(batch[index], [page]);
      }
      return;
    }
    const middleIndex = Math.ceil(batch.length / 2);
    await addBatch(batch.slice(0, middleIndex));
    await addBatch(batch.slice(middleIndex));
  }

  for (const batch of createBatches(sections)) {
    await addBatch(batch);
  }
}
