import {
  copyStringIntoBuffer,
  PDFCrossRefSection,
  PDFRawStream,
  PDFRef,
  PDFTrailer,
  PDFTrailerDict,
} from '@cantoo/pdf-lib';

const OBJECTS_PER_WRITE = 200;

// A "part" is an ASCII string, a Uint8Array, or a pdf-lib object that serialises itself.

function getByteCount(part) {
  return part.sizeInBytes?.() ?? part.length;
}

function sumByteCounts(parts) {
  return parts.reduce((total, part) => total + getByteCount(part), 0);
}

function copyPart(part, bytes, offset) {
  if (typeof part === 'string') {
    return copyStringIntoBuffer(part, bytes, offset);
  }
  if (part.copyBytesInto) {
    return part.copyBytesInto(bytes, offset);
  }
  bytes.set(part, offset);
  return part.length;
}

function serializeParts(parts) {
  const bytes = new Uint8Array(sumByteCounts(parts));
  let offset = 0;
  for (const part of parts) {
    offset += copyPart(part, bytes, offset);
  }
  return bytes;
}

/** pdf-lib copies a stream one byte at a time, which without a JIT would dominate the build. */
function listObjectParts(object) {
  if (!(object instanceof PDFRawStream)) {
    return [object];
  }
  object.updateDict();
  return [object.dict, '\nstream\n', object.getContents(), '\nendstream'];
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
      const objectParts = [`${ref.objectNumber} 0 obj\n`, ...listObjectParts(object), '\nendobj\n'];
      offsetsByObjectNumber.set(ref.objectNumber, offset);
      offset += sumByteCounts(objectParts);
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
