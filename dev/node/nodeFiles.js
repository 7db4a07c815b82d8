import fs from 'node:fs';
import nodePath from 'node:path';
import { pathToFileURL } from 'node:url';

/** Stands in for src/platform/files.js on a real directory. */
export function createNodeFiles(rootDirectory) {
  const resolvePath = (path) => nodePath.join(rootDirectory, path);

  function prepareDestination(path) {
    fs.mkdirSync(nodePath.dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  function readChunk(descriptor, length) {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, fs.readSync(descriptor, bytes));
  }

  return {
    rootDirectory,
    async readBytes(path) {
      const { buffer, byteOffset, length } = fs.readFileSync(resolvePath(path));
      return byteOffset === 0 && length === buffer.byteLength
        ? new Uint8Array(buffer)
        : new Uint8Array(buffer.slice(byteOffset, byteOffset + length));
    },
    writeBytes: async (path, bytes) => fs.writeFileSync(prepareDestination(path), bytes),
    async openReader(path) {
      const descriptor = fs.openSync(resolvePath(path), 'r');
      return {
        size: fs.fstatSync(descriptor).size,
        read: async (length) => readChunk(descriptor, length),
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openWriter(path) {
      const descriptor = fs.openSync(prepareDestination(path), 'w');
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    getSize: async (path) => fs.statSync(resolvePath(path)).size,
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
    async moveFile(fromPath, toPath) {
      if (fs.existsSync(resolvePath(toPath))) {
        throw new Error(`toPath ${toPath} already exists`);
      }
      fs.renameSync(resolvePath(fromPath), prepareDestination(toPath));
    },
    copyFile: async (fromPath, toPath) =>
      fs.copyFileSync(
        resolvePath(fromPath),
        prepareDestination(toPath),
        fs.constants.COPYFILE_EXCL,
      ),
    listNames: async (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [],
    deletePath: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
  };
}
