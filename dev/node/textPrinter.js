import { decode } from 'html-entities';
import { createTextPdf } from '../demo/createTextPdf.js';

function extractLines(html) {
  const text = html
    .replace(/^[\s\S]*<body>/, '')
    .replace(/\s+/g, ' ')
    .replace(/<\/(p|div|h\d|tr|li|caption)>|<br\s*\/?>/g, '\n')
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
      return createTextPdf(extractLines(html));
    },
  };
}
