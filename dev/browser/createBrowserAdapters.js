import { openDatabaseAsync } from 'expo-sqlite';
import { AppError } from '../../src/domain/errors.js';
import { COMPONENT_STAND_INS } from '../standIns/componentStandIns.js';
import { createCommonStandIns } from '../standIns/createCommonStandIns.js';
import { createFakeClock } from '../standIns/fakeClock.js';
import { browserFilePicker } from './browserFilePicker.js';
import { browserFiles } from './browserFiles.js';
import { createBrowserDocumentStandIns } from './documentStandIns.js';

const devServerPrinter = {
  async printToPdf(html) {
    const response = await fetch('/print', { method: 'POST', body: html });
    if (!response.ok) {
      throw new AppError(
        'printFailed',
        `POST /print returned ${response.status}: ${await response.text()}`,
      );
    }
    return new Uint8Array(await response.arrayBuffer());
  },
};

const downloadSharing = {
  async shareFile({ path }) {
    const href = await browserFiles.getUri(path);
    Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
  },
};

/** The page's `now` query parameter sets the clock. */
export function createBrowserAdapters() {
  const startTime = new URLSearchParams(location.search).get('now') ?? new Date();
  const clock = createFakeClock(startTime, { isRunning: true });
  return {
    ...createCommonStandIns({ clock, files: browserFiles }),
    ...COMPONENT_STAND_INS,
    ...createBrowserDocumentStandIns(),
    clock,
    files: browserFiles,
    generateId: () => crypto.randomUUID(),
    openDatabaseDriver: () => openDatabaseAsync('tallykeep.db'),
    filePicker: browserFilePicker,
    printer: devServerPrinter,
    sharing: downloadSharing,
  };
}
