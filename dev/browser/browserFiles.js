async function getDirectory(segments, create) {
  let directory = await navigator.storage.getDirectory();
  for (const segment of ['storage', ...segments]) {
    directory = await directory.getDirectoryHandle(segment, { create });
  }
  return directory;
}

async function getFileHandle(path, create = false) {
  const segments = path.split('/');
  return (await getDirectory(segments.slice(0, -1), create)).getFileHandle(segments.at(-1), {
    create,
  });
}

async function getFile(path) {
  return (await getFileHandle(path)).getFile();
}

function ignoreMissingEntry(error) {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
}

/** Stands in for src/platform/files.js on the browser's origin-private file system. */
export const browserFiles = {
  readBytes: async (path) => new Uint8Array(await (await getFile(path)).arrayBuffer()),
  async writeBytes(path, bytes) {
    const writer = await browserFiles.openWriter(path);
    await writer.write(bytes);
    await writer.close();
  },
  async openReader(path) {
    const file = await getFile(path);
    let offset = 0;
    return {
      size: file.size,
      async read(length) {
        const bytes = new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
        offset += bytes.length;
        return bytes;
      },
      close: async () => {},
    };
  },
  openWriter: async (path) => (await getFileHandle(path, true)).createWritable(),
  getSize: async (path) => (await getFile(path)).size,
  getUri: async (path) => URL.createObjectURL(await getFile(path)),
  copyFile: async (fromPath, toPath) => browserFiles.writeBytes(toPath, await getFile(fromPath)),
  async moveFile(fromPath, toPath) {
    await browserFiles.copyFile(fromPath, toPath);
    await browserFiles.deletePath(fromPath);
  },
  async listNames(path) {
    const directory = await getDirectory(path.split('/'), false).catch(ignoreMissingEntry);
    return directory ? Array.fromAsync(directory.keys()) : [];
  },
  async deletePath(path) {
    const segments = path.split('/');
    await getDirectory(segments.slice(0, -1), false)
      .then((directory) => directory.removeEntry(segments.at(-1), { recursive: true }))
      .catch(ignoreMissingEntry);
  },
};
