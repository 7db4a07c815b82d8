import { MAX_FILE_BYTES, MAX_PDF_PAGE_COUNT } from '../../domain/documents/documentLimits.js';
import { formatCount, formatFileSize } from '../../domain/text.js';

export const DOCUMENT_MESSAGES = {
  fileEmpty: 'This file is empty. Download or save it again.',
  fileTooLarge: `This file is over the ${formatFileSize(MAX_FILE_BYTES)} limit. Save a smaller copy, or photograph the pages you need.`,
  fileTruncated:
    'The end of this file is missing, so it may not have finished downloading. Download it again.',
  fileUnsupported:
    "This isn't a PDF or a photo. Save it as a PDF or take a screenshot, then add that.",
  imageUnreadable:
    "Your phone couldn't convert this picture. It may be damaged, or your phone may be out of space. Try adding a screenshot of it.",
  pdfDamaged: 'This PDF is damaged. Download it again, or add screenshots of its pages.',
  pdfDynamicForm:
    'This form only opens in Adobe Reader. Print it to a new PDF from there, then add that.',
  pdfEncryptionUnsupported:
    "This PDF is locked in a way that Tallykeep can't open. Add screenshots of its pages instead.",
  pdfPasswordRequired: 'This PDF needs its password.',
  pdfPasswordIncorrect: "That password didn't open it. Check it and try again.",
  pdfTooManyPages: ({ pageCount }) =>
    `This PDF has ${formatCount(pageCount, 'page')}, and the limit is ${MAX_PDF_PAGE_COUNT}. Save the pages you need as a new PDF.`,
  fileNotShown: "This file couldn't be shown. Please try again.",
  photoNotTaken: "The photo wasn't taken. Check that your phone has free space, then try again.",
};
