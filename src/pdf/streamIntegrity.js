// pdf-lib copies streams without decoding them, so a damaged one would print as a blank page.
import { PDFArray, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { Inflate } from 'fflate';
import { BYTES_PER_MEGABYTE } from '../domain/text.js';

// Bounds the time spent on large scans, and on a small stream that inflates without end.
const MAX_INFLATED_BYTES = 4 * BYTES_PER_MEGABYTE;
const INPUT_CHUNK_BYTES = 4096;

// RFC 1950: a two-byte header, the compressed data, then the Adler-32 of the inflated data.
const ZLIB_HEADER_BYTES = 2;
const ADLER_MODULUS = 65521;
// The checksum may be followed by an end-of-line marker or by cipher padding.
const TRAILER_BYTES = 32;

function isFlateStream(object) {
  if (!(object instanceof PDFRawStream)) {
    return false;
  }
  const filter = object.dict.lookup(PDFName.of('Filter'));
  return (filter instanceof PDFArray ? filter.lookup(0) : filter) === PDFName.of('FlateDecode');
}

function updateAdler32({ lowSum, highSum }, bytes) {
  for (let index = 0; index < bytes.length; index += 1) {
    lowSum = (lowSum + bytes[index]) % ADLER_MODULUS;
    highSum = (highSum + lowSum) % ADLER_MODULUS;
  }
  return { lowSum, highSum };
}

function hasChecksum(contents, { lowSum, highSum }) {
  const checksum = String.fromCharCode(highSum >> 8, highSum & 0xff, lowSum >> 8, lowSum & 0xff);
  return String.fromCharCode(...contents.subarray(-TRAILER_BYTES)).includes(checksum);
}

/** Returns `{ byteCount, isChecksumValid }`, or null past `maxByteCount`. Throws on invalid data. */
function inflateStream({ contents }, maxByteCount) {
  let byteCount = 0;
  let sums = { lowSum: 1, highSum: 0 };
  const inflater = new Inflate((bytes) => {
    byteCount += bytes.length;
    sums = updateAdler32(sums, bytes);
  });
  for (let index = ZLIB_HEADER_BYTES; index < contents.length; index += INPUT_CHUNK_BYTES) {
    inflater.push(contents.subarray(index, index + INPUT_CHUNK_BYTES));
    if (byteCount > maxByteCount) {
      return null;
    }
  }
  return { byteCount, isChecksumValid: hasChecksum(contents, sums) };
}

/**
 * Throws when a Flate stream of `pdf` does not inflate or fails its checksum. Short streams come
 * first, because page content and fonts are shorter than images.
 */
export function assertIntactStreams(pdf) {
  const streams = pdf.context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => isFlateStream(object) && object.contents.length > TRAILER_BYTES)
    .sort((first, second) => first.contents.length - second.contents.length);
  const checksumResults = new Set();
  let remainingByteCount = MAX_INFLATED_BYTES;
  for (const stream of streams) {
    const result = inflateStream(stream, remainingByteCount);
    if (result === null) {
      break;
    }
    remainingByteCount -= result.byteCount;
    checksumResults.add(result.isChecksumValid);
  }
  // Some writers never store a valid checksum, and viewers accept their files.
  if (checksumResults.has(true) && checksumResults.has(false)) {
    throw new Error('A Flate stream does not match its Adler-32 checksum');
  }
}
