export function formatInteger(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats as "1 night" or "2 nights". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats as "A, B and C". */
export function formatList(items) {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatFileSize(byteCount) {
  if (byteCount < BYTES_PER_MEGABYTE) {
    return `${Math.max(1, Math.round(byteCount / 1024))} KB`;
  }
  return `${Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}
