import { encode } from 'html-entities';
import { PAGE_MARGINS } from './pageGeometry.js';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === null || value === undefined || value === false ? '' : encode(String(value));
}

/** Template tag that escapes every value except other `markup` results. Arrays are concatenated. */
export function markup(strings, ...values) {
  return new Markup(
    strings.reduce((source, text, index) => source + renderValue(values[index - 1]) + text),
  );
}

/** Returns the HTML string for the printer. `styles` is trusted CSS; `body` is `markup`. */
export function renderHtmlDocument({ styles, body }) {
  const { top, right, bottom, left } = PAGE_MARGINS;
  return `<!DOCTYPE html>
<html lang="en-GB"><head><meta charset="utf-8"><title></title><style>
@page { size: A4; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; }
body { margin: 0; color: black; font: 10.5pt/1.45 Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
${styles}
</style></head><body>${renderValue(body)}</body></html>`;
}
