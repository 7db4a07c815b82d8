// Pickers report types by file extension, which can be wrong, so formats are read from the bytes.

const SEARCH_WINDOW_BYTES = 1024;

const IMAGE_SIGNATURES = {
  jpeg: /^\xFF\xD8\xFF/,
  png: /^\x89PNG/,
  gif: /^GIF8[79]a/,
  webp: /^RIFF[^]{4}WEBP/,
  heif: /^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1|avif)/,
};

const PNG_SIGNATURE_BYTES = 8;
// Each chunk has a length, a type and a checksum of four bytes each.
const PNG_CHUNK_OVERHEAD_BYTES = 12;

const JPEG_MARKERS = { prefix: 0xff, startOfScan: 0xda, endOfImage: 0xd9 };
// APP1 holds EXIF and XMP, APP13 holds IPTC, and COM holds free text.
const JPEG_METADATA_MARKERS = [0xe1, 0xed, 0xfe];

export function isPhoto(documentFile) {
  return documentFile.mimeType === 'image/jpeg';
}

function readHead(bytes) {
  return String.fromCharCode(...bytes.subarray(0, SEARCH_WINDOW_BYTES));
}

function readTail(bytes) {
  return String.fromCharCode(...bytes.subarray(-SEARCH_WINDOW_BYTES));
}

/** Returns `pdf`, a key of IMAGE_SIGNATURES, or null. */
export function detectFileFormat(bytes) {
  const head = readHead(bytes);
  const imageFormat = Object.keys(IMAGE_SIGNATURES).find((format) =>
    IMAGE_SIGNATURES[format].test(head),
  );
  return imageFormat ?? (head.includes('%PDF-') ? 'pdf' : null);
}

/** Returns the `{ marker, startIndex, endIndex }` of each segment before a JPEG's image data. */
function listJpegHeaderSegments(bytes) {
  const segments = [];
  let startIndex = 2;
  while (
    bytes[startIndex] === JPEG_MARKERS.prefix &&
    bytes[startIndex + 1] !== JPEG_MARKERS.startOfScan
  ) {
    const marker = bytes[startIndex + 1];
    const isFillByte = marker === JPEG_MARKERS.prefix;
    const length = isFillByte ? 1 : 2 + ((bytes[startIndex + 2] << 8) | bytes[startIndex + 3]);
    segments.push({ marker, startIndex, endIndex: startIndex + length });
    startIndex += length;
  }
  return segments;
}

// The header is skipped because its EXIF thumbnail has an end marker too. The marker need not be
// last: motion photos append a video.
function hasJpegEndMarker(bytes) {
  const scanIndex = listJpegHeaderSegments(bytes).at(-1)?.endIndex ?? 0;
  let index = bytes.lastIndexOf(JPEG_MARKERS.endOfImage);
  while (index > scanIndex && bytes[index - 1] !== JPEG_MARKERS.prefix) {
    index = bytes.lastIndexOf(JPEG_MARKERS.endOfImage, index - 1);
  }
  return index > scanIndex;
}

function hasPngEndChunk(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let index = PNG_SIGNATURE_BYTES;
  while (index + PNG_CHUNK_OVERHEAD_BYTES <= bytes.length) {
    if (String.fromCharCode(...bytes.subarray(index + 4, index + 8)) === 'IEND') {
      return true;
    }
    index += view.getUint32(index) + PNG_CHUNK_OVERHEAD_BYTES;
  }
  return false;
}

const END_MARKER_CHECKS = {
  pdf: (bytes) => readTail(bytes).includes('%%EOF'),
  jpeg: hasJpegEndMarker,
  png: hasPngEndChunk,
};

/** pdf-lib and the phones' image decoders accept a truncated file and silently lose its content. */
export function isTruncated(bytes, format) {
  return END_MARKER_CHECKS[format]?.(bytes) === false;
}

/** Returns a copy of a JPEG whose metadata segments are zero-filled. */
export function eraseJpegMetadata(bytes) {
  const erasedBytes = new Uint8Array(bytes);
  for (const { marker, startIndex, endIndex } of listJpegHeaderSegments(bytes)) {
    if (JPEG_METADATA_MARKERS.includes(marker)) {
      erasedBytes.fill(0, startIndex + 4, endIndex);
    }
  }
  return erasedBytes;
}
