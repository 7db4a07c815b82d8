import { LETTER_TEMPLATES } from '../content/letters/index.js';
import { formatLongDay } from '../domain/dates.js';
import { listContactLines, splitLines } from '../domain/letters/profileSchema.js';
import { markup } from './html.js';

export const LETTER_STYLES = `
.letter { font-size: 11pt; line-height: 1.4; }
.letter p { margin: 0 0 11pt; white-space: pre-wrap; }
.letter .sender { margin-left: 50%; text-align: right; }
.letter .subject { margin-top: 16pt; padding-bottom: 5pt; border-bottom: 0.75pt solid black; }
.letter .subject strong { font-size: 13pt; }
.letter .body { white-space: pre-wrap; orphans: 3; widows: 6; }
`;

export function renderLetterMarkup(
  { templateKey, letterDate, fields, body },
  { includesContactDetails },
) {
  const contactLines = includesContactDetails ? listContactLines(fields.sender) : [];
  return markup`<div class="letter">
    <p class="sender"><strong>${fields.sender.fullName.trim()}</strong>${contactLines.map((line) => markup`<br>${line}`)}</p>
    <p>${splitLines(fields.recipient).join('\n')}</p>
    <p>${formatLongDay(letterDate)}</p>
    <p class="subject"><strong>${LETTER_TEMPLATES[templateKey].subject}</strong><br>Reference: ${fields.reference.trim()}</p>
    <div class="body">${body.trim()}</div>
  </div>`;
}
