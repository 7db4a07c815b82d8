import {
  copyStringIntoBuffer,
  PDFCrossRefSection,
  PDFRawStream,
  PDFRef,
  PDFTrailer,
  PDFTrailerDict,
} from '@cantoo/pdf-lib';

const OBJECTS_PER_WRITE = 200;

/** `parts` are ASCII strings, or pdf-lib objects that serialise themselves. */
function serializeParts(parts) {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + getByteCount(part), 0));
  let offset = 0;
  for (const part of parts) {
    offset +=
      typeof part === 'string'
        ? copyStringIntoBuffer(part, bytes, offset)
        : part.copyBytesInto(bytes, offset);
  }
  return bytes;
}

function getByteCount(part) {
  return typeof part === 'string' ? part.length : part.sizeInBytes();
}

/**
 * Writes `pdf` to `fileWriter` in stages. `PDFDocument.save` holds every attachment and a second
 * copy of the whole file in memory; this holds one attachment at a time.
 */
export async function createPdfWriter(pdf, fileWriter, yieldToUi) {
  const { context } = pdf;
  const offsetsByObjectNumber = new Map();
  let fileSize = 0;
  let nextObjectNumber = 1;

  async function writeParts(parts) {
    const bytes = serializeParts(parts);
    await fileWriter.write(bytes);
    fileSize += bytes.length;
    await yieldToUi();
  }

  async function writeObjects(indirectObjects) {
    let offset = fileSize;
    const parts = indirectObjects.flatMap(([ref, object]) => {
      const objectParts = [`${ref.objectNumber} 0 obj\n`, object, '\nendobj\n'];
      offsetsByObjectNumber.set(ref.objectNumber, offset);
      offset += objectParts.reduce((total, part) => total + getByteCount(part), 0);
      return objectParts;
    });
    await writeParts(parts);
  }

  function createCrossReferences() {
    const crossReferences = PDFCrossRefSection.create();
    for (let objectNumber = 1; objectNumber <= context.largestObjectNumber; objectNumber += 1) {
      if (offsetsByObjectNumber.has(objectNumber)) {
        crossReferences.addEntry(PDFRef.of(objectNumber), offsetsByObjectNumber.get(objectNumber));
      } else {
        crossReferences.addDeletedEntry(PDFRef.of(objectNumber), 0);
      }
    }
    return crossReferences;
  }

  await writeParts([context.header, '\n']);

  return {
    /** Writes the images, fonts and page contents added so far, and removes them from memory. */
    async flushStreams() {
      for (; nextObjectNumber <= context.largestObjectNumber; nextObjectNumber += 1) {
        const ref = PDFRef.of(nextObjectNumber);
        const object = context.lookup(ref);
        if (object instanceof PDFRawStream) {
          await writeObjects([[ref, object]]);
          context.delete(ref);
        }
      }
    },

    /** Writes the remaining objects and the trailer. Resolves to the file's size in bytes. */
    async finishFile() {
      await pdf.flush();
      const indirectObjects = context.enumerateIndirectObjects();
      for (let index = 0; index < indirectObjects.length; index += OBJECTS_PER_WRITE) {
        await writeObjects(indirectObjects.slice(index, index + OBJECTS_PER_WRITE));
      }
      const { Root, Info } = context.trailerInfo;
      await writeParts([
        createCrossReferences(),
        PDFTrailerDict.of(context.obj({ Size: context.largestObjectNumber + 1, Root, Info })),
        '\n',
        PDFTrailer.forLastCrossRefSectionOffset(fileSize),
        '\n',
      ]);
      return fileSize;
    },
  };
}
