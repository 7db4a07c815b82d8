// Backs up and restores a case with argv[2] MB of files, and prints this process's peak memory.
import { randomFillSync } from 'node:crypto';
import { loadDemoCase } from '../../dev/demo/loadDemoCase.js';
import { createNodeContext } from '../../dev/node/createNodeContext.js';
import { listNamedFilePaths } from '../../src/database/snapshot.js';
import { BYTES_PER_MEGABYTE } from '../../src/domain/text.js';
import { backUpAndRestore } from '../benchmarks/backup.js';

/** Overwrites the case's files, a megabyte at a time so that seeding sets no peak of its own. */
async function enlargeFiles(context, sizeMegabytes) {
  const paths = await context.database.read(listNamedFilePaths);
  const block = randomFillSync(new Uint8Array(BYTES_PER_MEGABYTE));
  for (const path of paths) {
    const writer = await context.files.openWriter(path);
    for (let index = 0; index < sizeMegabytes / paths.length; index += 1) {
      await writer.write(block);
    }
    await writer.close();
  }
}

function getPeakMegabytes() {
  return Math.round(process.resourceUsage().maxRSS / 1024);
}

const context = await createNodeContext();
try {
  await loadDemoCase(context, { yearCount: 1 });
  await enlargeFiles(context, Number(process.argv[2]));
  const baselineMegabytes = getPeakMegabytes();
  const { sizeBytes } = await backUpAndRestore({ context });
  const backupMegabytes = Math.round(sizeBytes / BYTES_PER_MEGABYTE);
  console.log(
    JSON.stringify({ backupMegabytes, baselineMegabytes, peakMegabytes: getPeakMegabytes() }),
  );
} finally {
  context.dispose();
}
