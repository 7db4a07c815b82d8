// The app's side of the pack benchmark, in a process of its own so that its peak memory is its own.
// Arguments: PHOTO_DIRECTORY PHOTO_COUNT. The parent process prints the text pages.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { monitorEventLoopDelay } from 'node:perf_hooks';
import { createNodeContext } from '../../dev/node/createNodeContext.js';
import { documentFileRepository } from '../../src/database/repositories/documentFileRepository.js';
import { documentRepository } from '../../src/database/repositories/documentRepository.js';
import { createEmptyDraft } from '../../src/domain/pack/packSchemas.js';
import { getCaseFilePath } from '../../src/domain/storagePaths.js';
import { createCase } from '../../src/services/caseService.js';
import { buildPack } from '../../src/services/packBuildService.js';
import { createRecord, getToday } from '../../src/services/recordStamps.js';
import { readProcessMemoryMiB } from './processMemory.js';

const [photoDirectory, photoCount] = process.argv.slice(2);

const printer = {
  async printToPdf(html) {
    process.send({ html });
    const [bytes] = await once(process, 'message');
    return bytes;
  },
};

/** Stores the photo as it is, so that both sides of the benchmark get the same bytes. */
async function addPhoto(context, caseId, index) {
  const bytes = readFileSync(path.join(photoDirectory, `${index}.jpg`));
  const filePath = getCaseFilePath(caseId, context.generateId(), 'jpg');
  await context.files.writeBytes(filePath, bytes);
  const fields = { title: `Photo ${index + 1}`, kind: 'evidence', documentDate: getToday(context) };
  const document = createRecord(context, fields);
  const file = { filePath, mimeType: 'image/jpeg', sizeBytes: bytes.length, pageCount: 1 };
  await context.database.write(async (connection) => {
    await documentRepository.insertRecords(connection, caseId, [document]);
    await documentFileRepository.insertRecords(connection, caseId, [
      createRecord(context, { ...file, documentId: document.id, sortIndex: 0 }),
    ]);
  });
  return { type: 'document', id: document.id };
}

const context = await createNodeContext({ adapters: { printer } });
const caseId = await createCase(context, {
  nickname: 'Benchmark',
  role: 'payer',
  children: [{ name: 'Ava' }],
});
const itemRefs = [];
for (let index = 0; index < Number(photoCount); index += 1) {
  itemRefs.push(await addPhoto(context, caseId, index));
}
const draft = { ...createEmptyDraft(getToday(context)), purpose: 'general', itemRefs };

const eventLoopDelay = monitorEventLoopDelay();
eventLoopDelay.enable();
const startMs = performance.now();
await buildPack(context, caseId, draft);
const durationMs = performance.now() - startMs;

context.dispose();
const result = {
  durationMs,
  peakMiB: await readProcessMemoryMiB(process.pid, 'status', 'VmHWM'),
  longestBlockMs: eventLoopDelay.max / 1e6,
};
process.send({ result }, () => process.disconnect());
