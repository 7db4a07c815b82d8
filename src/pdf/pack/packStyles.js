import { PACK_COLORS } from '../../styles/packColors.js';
import { A4_PAGE, PAGE_MARGINS } from '../pageGeometry.js';

// Lengths are points.
export const PRINTABLE_WIDTH = A4_PAGE.width - PAGE_MARGINS.left - PAGE_MARGINS.right;
export const TABLE_COLUMN_GAP = 9;
export const TABLE_HEADING_FONT_SIZE = 9;

const { text, secondaryText, rule, shade, paper, accent } = PACK_COLORS;

// Tables and inline blocks only: web views break flex and grid layouts across pages unreliably.
// WebKit prints a CSS point 6.7% larger than Chromium does, so a block that must fit one page or
// one column needs that much to spare.
export const PACK_STYLES = `
html { -webkit-text-size-adjust: 100%; }
h1 { margin: 0; font-size: 17pt; line-height: 1.25; }
h2 { margin: 16pt 0 5pt; font-size: 12pt; break-after: avoid; page-break-after: avoid; }
.heading { margin-bottom: 12pt; padding-bottom: 7pt; border-bottom: 1pt solid ${accent}; }
.eyebrow, .detail, .remark { color: ${secondaryText}; font-size: 9pt; }
.eyebrow { font-weight: bold; letter-spacing: 0.4pt; }
.remark { margin: 6pt 0; }
.typed { white-space: pre-wrap; overflow-wrap: anywhere; word-break: break-word; }
.unbroken, .data { break-inside: avoid; page-break-inside: avoid; }

table { width: 100%; border-collapse: collapse; }
.data { table-layout: fixed; font-size: 9.5pt; line-height: 1.3; }
.data th, .data td, .facts th, .facts td { padding: 4pt ${TABLE_COLUMN_GAP}pt 4pt 0; text-align: left; vertical-align: top; }
.data th:last-child, .data td:last-child, .facts td:last-child { padding-right: 0; }
.data th { border-bottom: 0.75pt solid ${text}; font-size: ${TABLE_HEADING_FONT_SIZE}pt; vertical-align: bottom; }
.data tr + tr td { padding-top: 0; }
.data tr:last-child td, .facts th, .facts td { border-bottom: 0.5pt solid ${rule}; }
.data .number, .amounts td { text-align: right; }
.data td.number, .data td.date, .amounts td { white-space: nowrap; }
.data .timing { font-size: 9pt; }
.emphasis th, .emphasis td { font-weight: bold; }
.facts th { width: 32%; font-weight: normal; color: ${secondaryText}; }
.amounts th { width: auto; color: ${text}; }
.facts .emphasis th { font-weight: bold; }

.cover { padding-top: 56pt; }
.cover h1 { margin: 6pt 0 4pt; font-size: 26pt; }
.cover .heading { margin-bottom: 18pt; padding-bottom: 14pt; }
.cover h2 { margin-top: 24pt; }
.cover .declaration { margin-top: 26pt; }
.figure { padding: 7pt 0; border-top: 0.5pt solid ${rule}; }
.figure strong { font-size: 14pt; }

.paragraphs { margin: 0; padding-left: 32pt; font-size: 11pt; line-height: 1.5; }
.paragraphs li { margin-bottom: 9pt; padding-left: 4pt; orphans: 2; widows: 2; }
.signature { margin-top: 22pt; }
.signature td { height: 40pt; padding-bottom: 2pt; vertical-align: bottom; }
.signature .label { width: 52pt; }
.signature .line { border-bottom: 0.75pt solid ${text}; }
.signature table { width: 70%; }

.year { break-before: page; page-break-before: always; }
.year h2, .part-heading { margin-top: 0; }
.year .data td { padding-top: 1.5pt; padding-bottom: 1.5pt; }
.month { display: inline-block; width: 22.6%; margin: 0 2.3% 8pt 0; vertical-align: top; }
.month table { table-layout: fixed; border-collapse: separate; border-spacing: 1pt; font-size: 7.5pt; line-height: 1; }
.month caption { padding: 2pt 1pt; font-size: 8.5pt; text-align: left; white-space: nowrap; }
.month th { color: ${secondaryText}; font-weight: normal; }
.month td { height: 12pt; padding: 0; text-align: center; }
.legend { margin-bottom: 8pt; font-size: 8.5pt; }
.legend-entry { display: inline-block; margin: 2pt 10pt 2pt 0; }
.swatch { display: inline-block; width: 14pt; margin-right: 3pt; font-size: 7.5pt; line-height: 12.5pt; text-align: center; }
.atTheTime { background: ${text}; color: ${paper}; font-weight: bold; }
.later { background: ${rule}; font-weight: bold; }
.pattern { border: 1pt solid ${text}; background: ${shade}; font-weight: bold; }
.missed { border: 0.75pt dashed ${text}; text-decoration: line-through; }
.receiver { text-decoration: underline; }

.item-label { margin-bottom: 10pt; }
`;
