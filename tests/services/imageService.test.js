import sharp from 'sharp';
import { getDocument } from '../../src/services/documentService.js';
import { addDocument, countStoredFiles, EVIDENCE_FIELDS } from '../support/documentFixtures.js';
import { createContextWithCase } from '../support/testContext.js';

async function importBlackImage({ format, alpha }) {
  const fixture = await createContextWithCase();
  const image = sharp({
    create: { width: 300, height: 200, channels: 4, background: { r: 0, g: 0, b: 0, alpha } },
  });
  const bytes = new Uint8Array(await image.toFormat(format).toBuffer());
  return { ...fixture, documentId: await addDocument(fixture, EVIDENCE_FIELDS, [bytes]) };
}

async function readMeanBrightness({ context, caseId, documentId }) {
  const { files } = await getDocument(context, caseId, documentId);
  const { channels } = await sharp(
    Buffer.from(await context.files.readBytes(files[0].filePath)),
  ).stats();
  return channels[0].mean / 255;
}

test.each([
  ['png', 0, 1],
  ['png', 0.5, 0.5],
  ['png', 1, 0],
  ['webp', 0, 1],
])(
  'a black %s with alpha %p is stored with brightness %p',
  async (format, alpha, expectedBrightness) => {
    const fixture = await importBlackImage({ format, alpha });

    expect(await readMeanBrightness(fixture)).toBeCloseTo(expectedBrightness, 1);
  },
);

test('flattening leaves no temporary file', async () => {
  const fixture = await importBlackImage({ format: 'png', alpha: 0 });

  expect(await countStoredFiles(fixture)).toEqual({ saved: 1, temporary: 0 });
});
