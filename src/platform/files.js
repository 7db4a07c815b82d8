import { Directory, File, FileMode, Paths } from 'expo-file-system';

const rootDirectory = new Directory(Paths.document, 'storage');

function getFile(path) {
  return new File(rootDirectory, path);
}

function createFile(path) {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** App storage. Every `path` is relative to it, and parent directories are created as needed. */
export const files = {
  readBytes: async (path) => getFile(path).bytes(),

  writeBytes: async (path, bytes) => createFile(path).write(bytes),

  /** `read(length)` returns fewer than `length` bytes only at the end of the file. */
  async openReader(path) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      read: async (length) => handle.readBytes(length),
      close: async () => handle.close(),
    };
  },

  async openWriter(path) {
    const handle = createFile(path).open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  getSize: async (path) => getFile(path).size,

  /** Returns a URI for image views, the PDF viewer and the share sheet. */
  getUri: async (path) => getFile(path).uri,

  /** Rejects when `toPath` exists. */
  moveFile: async (fromPath, toPath) => getFile(fromPath).move(prepareDestination(toPath)),

  /** Rejects when `toPath` exists. */
  copyFile: async (fromPath, toPath) => getFile(fromPath).copy(prepareDestination(toPath)),

  /** Moves a file that a native module left in the cache into app storage. Phone adapters only. */
  adoptFile: async (uri, toPath) => new File(uri).move(prepareDestination(toPath)),

  /** Returns the names of the entries in a directory; none when it does not exist. */
  async listNames(path) {
    const directory = new Directory(rootDirectory, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  /** Deletes a file or a directory tree, if it exists. */
  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(getFile(path).uri);
    if (exists) {
      (isDirectory ? new Directory(rootDirectory, path) : getFile(path)).delete();
    }
  },
};
