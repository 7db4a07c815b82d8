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

function createBatches(sheets) {
  const shortSheets = sheets.filter(({ part }) => part.isShort);
  const batches = [];
  for (let index = 0; index < shortSheets.length; index += MAX_BATCH_SIZE) {
    batches.push(shortSheets.slice(index, index + MAX_BATCH_SIZE));
  }
  return [...batches, ...sheets.filter(({ part }) => !part.isShort).map((sheet) => [sheet])];
}

/**
 * For each `{ section, part }` of `sheets`, prints `part.renderBody()` and calls
 * `onPrinted(part, pages)` with its pages, copied into `pdf`.
 *
 * Print jobs are slow on a phone, so parts marked `isShort` share one. Each starts a new page, so
 * as many pages as parts proves that each took exactly one, whatever the web view's layout. Any
 * other result, or a failure, splits the job in two.
 */
export async function printParts({ pdf, printer, styles, sheets, onPrinted }) {
  function printBatch(batch) {
    return attributeFailure(batch[0].section, 'packPrintFailed', () =>
      printSheets(
        printer,
        styles,
        batch.map(({ part }) => part.renderBody()),
      ),
    );
  }

  async function addBatch(batch) {
    if (batch.length === 1) {
      await onPrinted(batch[0].part, await copyCleanPages(pdf, await printBatch(batch)));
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
        await onPrinted(batch[index].part, [page]);
      }
      return;
    }
    const middleIndex = Math.ceil(batch.length / 2);
    await addBatch(batch.slice(0, middleIndex));
    await addBatch(batch.slice(middleIndex));
  }

  for (const batch of createBatches(sheets)) {
    await addBatch(batch);
  }
}
