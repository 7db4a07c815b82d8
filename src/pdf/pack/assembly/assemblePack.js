import { PDFDocument } from '@cantoo/pdf-lib';
import { A4_PAGE } from '../../pageGeometry.js';
import { addBookmarks } from './addBookmarks.js';
import { addAttachmentPages } from './attachmentPages.js';
import { createBuildControl } from './createBuildControl.js';
import { createPdfWriter } from './createPdfWriter.js';
import { createFooterLabel, drawFooter } from './drawFooter.js';
import { drawIndexPage } from './drawIndexPage.js';
import { drawTableHeadings } from './drawTableHeadings.js';
import { layOutIndex } from './indexLayout.js';
import { printIndexTitles } from './printIndexTitles.js';
import { attributeFailure, printParts } from './printSections.js';
import { embedStandardFonts } from './standardFonts.js';

const INDEX_SECTION = { key: 'index', title: 'Index' };

// Shares of the progress bar. A print job of its own takes about as long as ten attached files.
const LONG_PART_WEIGHT = 10;
const SHORT_PART_WEIGHT = 2;
const FINISHING_WEIGHT = 4;

function getPartWeight({ isShort }) {
  return isShort ? SHORT_PART_WEIGHT : LONG_PART_WEIGHT;
}

function getSectionWeight({ files, parts }) {
  return files?.length ?? parts.reduce((total, part) => total + getPartWeight(part), 0);
}

function createProgressReporter(sections, onProgress) {
  const totalWeight = sections.reduce((total, section) => total + getSectionWeight(section), 0);
  let completedWeight = 0;
  return (stage, weight = 0) => {
    completedWeight += weight;
    onProgress({ stage, fraction: completedWeight / (totalWeight + FINISHING_WEIGHT) });
  };
}

async function addAttachments(build, section) {
  const pages = [];
  for (const { filePath, mimeType } of section.files) {
    const addedPages = await attributeFailure(section, 'packFileUnreadable', async () =>
      addAttachmentPages(build.pdf, await build.files.readBytes(filePath), mimeType),
    );
    pages.push(...addedPages);
    await build.writer.flushStreams();
    build.reportProgress('attachments', 1);
  }
  return pages;
}

/** Returns a Map from each part of `sections` to its pages, which are not yet in the page tree. */
async function printSectionParts(build, sections, styles) {
  const { pdf, printer, fonts, writer, control, reportProgress } = build;
  const pagesByPart = new Map();
  await printParts({
    pdf,
    printer,
    styles,
    sheets: sections.flatMap((section) => (section.parts ?? []).map((part) => ({ section, part }))),
    async onPrinted(part, pages) {
      pagesByPart.set(part, pages);
      await writer.flushStreams();
      for (const page of part.tableColumns ? pages.slice(1) : []) {
        drawTableHeadings(page, fonts, part.tableColumns);
        await control.yieldToUi();
      }
      reportProgress('records', getPartWeight(part));
    },
  });
  return pagesByPart;
}

/** Adds every page in order, the index still blank. Returns a Map from section to its pages. */
async function addPages(build, { sections, styles, indexPageCount }) {
  const pagesByPart = await printSectionParts(build, sections, styles);
  const addPage = (page) => build.pdf.addPage(page);
  const pagesBySection = new Map();
  for (const section of sections) {
    if (section.files) {
      pagesBySection.set(section, await addAttachments(build, section));
    } else if (section.parts) {
      pagesBySection.set(
        section,
        section.parts.flatMap((part) => pagesByPart.get(part)).map(addPage),
      );
    } else {
      pagesBySection.set(
        section,
        Array(indexPageCount).fill([A4_PAGE.width, A4_PAGE.height]).map(addPage),
      );
    }
  }
  return pagesBySection;
}

async function drawIndex({ pdf, printer, fonts, control }, rowsByPage, pagesBySection) {
  const pageNumbers = new Map(pdf.getPages().map((page, index) => [page, index + 1]));
  const printedTitles = await attributeFailure(INDEX_SECTION, 'packPrintFailed', () =>
    printIndexTitles(
      pdf,
      printer,
      rowsByPage.flat().filter((row) => !row.titleLines.every(fonts.canEncodeText)),
    ),
  );

  function getRowContent(row) {
    const [firstPage] = pagesBySection.get(row.entry);
    const firstPageNumber = pageNumbers.get(firstPage);
    return { printedTitle: printedTitles.get(row), firstPage, firstPageNumber };
  }

  for (const [index, page] of pagesBySection.get(INDEX_SECTION).entries()) {
    const heading = index === 0 ? 'Index' : 'Index, continued';
    drawIndexPage(page, fonts, { heading, rows: rowsByPage[index], getRowContent });
    await control.yieldToUi();
  }
}

async function drawFooters({ pdf, fonts, control }, pagesBySection) {
  const pageCount = pdf.getPageCount();
  let pageNumber = 0;
  for (const [section, pages] of pagesBySection) {
    const label = createFooterLabel(section, fonts);
    for (const page of pages) {
      pageNumber += 1;
      drawFooter(page, fonts, { label, pageNumber, pageCount });
      await control.yieldToUi();
    }
  }
}

async function createPdf({ title, createdAt }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setCreator('Tallykeep');
  pdf.setCreationDate(createdAt);
  pdf.setLanguage('en-GB');
  return pdf;
}

/**
 * Writes `frontSections`, an index of `entries` and then the entries to `fileWriter`, as one PDF
 * with page numbers and bookmarks. Resolves to `{ pageCount, sizeBytes }`.
 *
 * A section has a `key`, a `title`, and either `files` or `parts`. An entry also has the
 * `reference`, `description` and `dateText` of its index row.
 *
 * A part is `{ renderBody, isShort, tableColumns }` and starts a new page. With `tableColumns`, its
 * body must end with that table, and the table must start on its first page.
 */
export async function assemblePack(pack, { printer, files, fileWriter, signal, onProgress }) {
  const { frontSections, entries, styles } = pack;
  const control = createBuildControl(signal);
  const pdf = await createPdf(pack);
  const build = {
    pdf,
    files,
    control,
    fonts: embedStandardFonts(pdf),
    printer: { printToPdf: (html) => control.runCancellable(() => printer.printToPdf(html)) },
    writer: await createPdfWriter(pdf, fileWriter, control.yieldToUi),
    reportProgress: createProgressReporter([...frontSections, ...entries], onProgress),
  };
  build.reportProgress('records');
  const rowsByPage = layOutIndex(entries, build.fonts);
  const pagesBySection = await addPages(build, {
    sections: [...frontSections, INDEX_SECTION, ...entries],
    styles,
    indexPageCount: rowsByPage.length,
  });
  build.reportProgress('index');
  await drawIndex(build, rowsByPage, pagesBySection);
  await drawFooters(build, pagesBySection);
  addBookmarks(
    pdf,
    [...pagesBySection].map(([{ reference, title }, [page]]) => ({
      title: reference ? `${reference}. ${title}` : title,
      page,
    })),
  );
  return { pageCount: pdf.getPageCount(), sizeBytes: await build.writer.finishFile() };
}
