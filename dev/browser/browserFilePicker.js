import { storePickedFile } from '../standIns/storePickedFile.js';
import { browserFiles } from './browserFiles.js';

function chooseFiles(mimeTypes, allowsMultiple) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(','),
    multiple: allowsMultiple,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const browserFilePicker = {
  async pickFiles({ mimeTypes = ['*/*'], allowsMultiple = false } = {}) {
    const chosenFiles = await chooseFiles(mimeTypes, allowsMultiple);
    return Promise.all(
      chosenFiles.map(async (file) =>
        storePickedFile(browserFiles, {
          name: file.name,
          bytes: new Uint8Array(await file.arrayBuffer()),
        }),
      ),
    );
  },
};
