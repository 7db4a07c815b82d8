import { PDFDocument } from '@cantoo/pdf-lib';
import { decode } from 'html-entities';
import { createTextPdf } from '../demo/createTextPdf.js';

// A sheet of the pack starts a new page, as it does in a web view.
const SHEET_BOUNDARY_PATTERN = /<\/section>(?=<section class="sheet">)/;

function extractLines(html) {
  const text = html
    .replace(/\s+/g, ' ')
    .replace(/<\/(p|div|h\d|tr|li|caption|text)>|<br\s*\/?>/g, '\n')
    .replace(/<\/?(span|strong)[^>]*>/g, '')
    .replace(/<[^>]+>/g, ' ');
  return decode(text)
    .split('\n')
    .map((line) => line.replace(/ +/g, ' ').trim())
    .filter(Boolean);
}

/** Stands in for expo-print without a browser: a real PDF of the HTML's text, with no layout. */
export function createTextPrinter() {
  const printedHtml = [];
  return {
    printedHtml,
    async printToPdf(html) {
      printedHtml.push(html);
      const pdf = await PDFDocument.create();
      for (const sheet of html.replace(/^[\s\S]*<body>/, '').split(SHEET_BOUNDARY_PATTERN)) {
        const sheetPdf = await PDFDocument.load(await createTextPdf(extractLines(sheet)));
        const pages = await pdf.copyPages(sheetPdf, sheetPdf.getPageIndices());
        pages.forEach((page) => pdf.addPage(page));
      }
      return pdf.save({ useObjectStreams: false });
    },
  };
}
