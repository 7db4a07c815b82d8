import { deflateSync } from 'node:zlib';
import {
  AnnotationFlags,
  decodePDFRawStream,
  PDFDocument,
  PDFName,
  PDFRawStream,
  PDFRef,
  PDFString,
} from '@cantoo/pdf-lib';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { normalizePdf } from '../../src/pdf/normalizePdf.js';
import {
  createPdfBytes,
  createPhotoBytes,
  createProtectedPdfBytes,
} from '../support/documentFixtures.js';

async function listStreams(bytes) {
  const { context } = await PDFDocument.load(bytes);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream);
}

async function listStreamContents(bytes) {
  return (await listStreams(bytes)).map((stream) =>
    Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'),
  );
}

/** Returns the strings that pdf-lib's text operators draw. */
async function listDrawnTexts(bytes) {
  return (await listStreamContents(bytes)).flatMap((operators) =>
    [...operators.matchAll(/<(\w+)> Tj/g)].map(([, hex]) =>
      Buffer.from(hex, 'hex').toString('latin1'),
    ),
  );
}

async function normalizeCustomPdf(customize, saveOptions) {
  return (await normalizePdf(await createPdfBytes({ customize, saveOptions }))).bytes;
}

async function normalizeToSource(customize) {
  return Buffer.from(await normalizeCustomPdf(customize)).toString('latin1');
}

function addAnnotation(pdf, entries) {
  const annotation = pdf.context.obj({ Type: 'Annot', Rect: [10, 10, 90, 40], ...entries });
  pdf.getPage(0).node.addAnnot(pdf.context.register(annotation));
}

/** Stores `text` in a field without drawing it, as some form fillers do. */
function normalizeFilledForm(text, customizeField) {
  return normalizeCustomPdf(
    (pdf) => {
      const field = pdf.getForm().createTextField('name');
      field.addToPage(pdf.getPage(0));
      field.setText(text);
      customizeField?.(field, pdf);
    },
    { updateFieldAppearances: false },
  );
}

test('pages keep their text and order', async () => {
  const { bytes, pageCount } = await normalizePdf(await createPdfBytes({ pageCount: 2 }));

  expect(pageCount).toBe(2);
  expect(await listDrawnTexts(bytes)).toEqual(['Text of page 1', 'Text of page 2']);
});

test('a page keeps the rotation that it inherits', async () => {
  const bytes = await normalizeCustomPdf((pdf) =>
    pdf.catalog.Pages().set(PDFName.of('Rotate'), pdf.context.obj(90)),
  );

  expect((await PDFDocument.load(bytes)).getPage(0).getRotation().angle).toBe(90);
});

describe('passwords', () => {
  test('the correct password gives a decrypted PDF', async () => {
    const { bytes } = await normalizePdf(await createProtectedPdfBytes('secret'), 'secret');

    expect(await listDrawnTexts(bytes)).toEqual(['Text of page 1']);
  });

  test('a PDF with only an owner password needs none', async () => {
    const { bytes } = await normalizePdf(await createProtectedPdfBytes(''));

    expect(await listDrawnTexts(bytes)).toEqual(['Text of page 1']);
  });

  test.each([
    [undefined, 'pdfPasswordRequired'],
    ['wrong', 'pdfPasswordIncorrect'],
  ])('password %s is refused with %s', async (password, code) => {
    const bytes = await createProtectedPdfBytes('secret');

    await expect(normalizePdf(bytes, password)).rejects.toMatchObject({ code });
  });
});

describe('forms', () => {
  test('a stored value is drawn on the page', async () => {
    expect(await listDrawnTexts(await normalizeFilledForm('Alice'))).toContain('Alice');
  });

  test('a combed field keeps its value', async () => {
    const bytes = await normalizeFilledForm('121', (field) => {
      field.setMaxLength(12);
      field.enableCombing();
    });

    expect((await listDrawnTexts(bytes)).join('')).toContain('121');
  });

  test('a letter outside the standard font loses only its accent', async () => {
    const bytes = await normalizeFilledForm('Tŷ Siân', (field, pdf) =>
      pdf.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), pdf.context.obj(true)),
    );

    expect(await listDrawnTexts(bytes)).toContain('Ty Siân');
  });

  test('a value in a shallow field is drawn at 10 points', async () => {
    const bytes = await normalizeFilledForm('Alice', (field) => {
      const [widget] = field.acroField.getWidgets();
      widget.dict.delete(PDFName.of('MK'));
      widget.setRectangle({ x: 50, y: 50, width: 100, height: 8 });
    });

    expect((await listStreamContents(bytes)).join('')).toContain('/Helvetica 10 Tf');
  });

  test('a hidden field stays hidden', async () => {
    const bytes = await normalizeFilledForm('Internal', (field) =>
      field.acroField.getWidgets()[0].setFlag(AnnotationFlags.Hidden),
    );

    expect(await listDrawnTexts(bytes)).not.toContain('Internal');
  });
});

describe('privacy', () => {
  test('the author is removed', async () => {
    const bytes = await normalizeCustomPdf((pdf) => pdf.setAuthor('Sam'));

    expect((await PDFDocument.load(bytes)).getAuthor()).toBeUndefined();
  });

  test('document and page scripts are removed', async () => {
    const source = await normalizeToSource((pdf) => {
      pdf.addJavaScript('greeting', 'app.alert(1)');
      const action = { S: 'JavaScript', JS: PDFString.of('app.alert(2)') };
      pdf.getPage(0).node.set(PDFName.of('AA'), pdf.context.obj({ O: action }));
    });

    expect(source).not.toContain('JavaScript');
  });

  test('embedded files are removed', async () => {
    const source = await normalizeToSource((pdf) => pdf.attach(new Uint8Array(9), 'notes.txt'));

    expect(source).not.toContain('EmbeddedFile');
  });

  test('links are removed', async () => {
    const action = { S: 'URI', URI: PDFString.of('https://example.invalid/account') };

    const source = await normalizeToSource((pdf) =>
      addAnnotation(pdf, { Subtype: 'Link', A: action }),
    );

    expect(source).not.toContain('example.invalid');
  });

  test('a box drawn over text stays, without its author', async () => {
    const source = await normalizeToSource((pdf) =>
      addAnnotation(pdf, { Subtype: 'Square', IC: [0, 0, 0], T: PDFString.of('Sam Author') }),
    );

    expect(source).toContain('/Square');
    expect(source).not.toContain('Sam Author');
  });

  test('an embedded photo loses its EXIF and still decodes', async () => {
    const bytes = await normalizeCustomPdf(async (pdf) =>
      pdf.getPage(0).drawImage(await pdf.embedJpg(await createPhotoBytes())),
    );

    const photo = (await listStreams(bytes)).find(({ dict }) => dict.has(PDFName.of('Width')));
    const { exif, width } = await sharp(Buffer.from(photo.contents)).metadata();
    expect({ exif, width }).toEqual({ exif: undefined, width: 60 });
  });
});

describe('compressed streams', () => {
  const OPERATORS = Array.from({ length: 200 }, (_, index) => `${index} 0 m 0 ${index} l S`).join(
    '\n',
  );

  /** Gives each page the stream of the same index. */
  async function normalizeStreams(streams) {
    const customize = (pdf) =>
      streams.forEach((contents, index) => {
        const stream = pdf.context.stream(new Uint8Array(contents), { Filter: 'FlateDecode' });
        pdf.getPage(index).node.set(PDFName.Contents, pdf.context.register(stream));
      });
    return normalizePdf(await createPdfBytes({ pageCount: streams.length, customize }));
  }

  test('a page with any run of zeroed content is refused', async () => {
    const intactStream = deflateSync(OPERATORS);

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 2, max: intactStream.length - 20 }), async (index) => {
        const damagedStream = Buffer.from(intactStream).fill(0, index, index + 20);
        await expect(normalizeStreams([intactStream, damagedStream])).rejects.toMatchObject({
          code: 'pdfDamaged',
        });
      }),
    );
  });

  test('a PDF whose writer omits checksums is accepted', async () => {
    const stream = deflateSync(OPERATORS).subarray(0, -4);

    expect((await normalizeStreams([stream, stream])).pageCount).toBe(2);
  });

  test('a stream that inflates past the limit is accepted unchecked', async () => {
    const oversizedStream = deflateSync(Buffer.alloc(40 * 1024 * 1024, ' ')).subarray(0, -4);

    expect((await normalizeStreams([deflateSync(OPERATORS), oversizedStream])).pageCount).toBe(2);
  });
});

describe('refusals', () => {
  async function expectRefusal(bytes, code) {
    await expect(normalizePdf(bytes)).rejects.toMatchObject({ code });
  }

  test('a file cut at any length is refused as truncated', async () => {
    const bytes = await createPdfBytes({ pageCount: 3 });

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 8, max: bytes.length - 2 }), (length) =>
        expectRefusal(bytes.subarray(0, length), 'fileTruncated'),
      ),
    );
  });

  test('a file over 50 MB is refused', () =>
    expectRefusal(new Uint8Array(50 * 1024 * 1024 + 1), 'fileTooLarge'));

  test('500 pages are accepted', async () => {
    expect((await normalizePdf(await createPdfBytes({ pageCount: 500 }))).pageCount).toBe(500);
  });

  test('501 pages are refused', async () =>
    expectRefusal(await createPdfBytes({ pageCount: 501 }), 'pdfTooManyPages'));

  test('a PDF without pages is refused', async () =>
    expectRefusal(await createPdfBytes({ pageCount: 0 }), 'pdfDamaged'));

  test('text between a header and an end marker is refused', () =>
    expectRefusal(new Uint8Array(Buffer.from('%PDF-1.7\nhello\n%%EOF')), 'pdfDamaged'));

  test('a page whose content stream is missing is refused', async () => {
    const customize = (pdf) => pdf.getPage(0).node.set(PDFName.Contents, pdf.context.nextRef());

    await expectRefusal(await createPdfBytes({ customize }), 'pdfDamaged');
  });

  test('a page whose image is missing is refused', async () => {
    const customize = (pdf) => pdf.getPage(0).node.setXObject(PDFName.of('Scan'), PDFRef.of(9999));

    await expectRefusal(await createPdfBytes({ customize }), 'pdfDamaged');
  });

  test('a dynamic XFA form is refused', async () => {
    const customize = (pdf) => pdf.catalog.set(PDFName.of('NeedsRendering'), pdf.context.obj(true));

    await expectRefusal(await createPdfBytes({ customize }), 'pdfDynamicForm');
  });
});
