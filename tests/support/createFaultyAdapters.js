/**
 * Wraps a test context's adapters so that, once `state.isArmed`, the file or database write at
 * `fault.writeIndex` rejects. With `fault.isKill` every later write rejects too, so no error
 * handler can clean up. An interrupted file write leaves half of its bytes.
 */
export function createFaultyAdapters(context, fault) {
  const { files, databaseDriver } = context;
  const state = { isArmed: false, writeCount: 0 };
  let idCount = 0;

  function countWrite() {
    const writeIndex = state.writeCount;
    state.writeCount += 1;
    return {
      isInterrupted: writeIndex === fault?.writeIndex,
      isAfterKill: fault?.isKill && writeIndex > fault.writeIndex,
    };
  }

  function wrapWrite(write, writePartially) {
    return async (...parameters) => {
      const { isInterrupted, isAfterKill } = state.isArmed ? countWrite() : {};
      if (isInterrupted) {
        await writePartially?.(...parameters);
      }
      if (isInterrupted || isAfterKill) {
        throw new Error(`Injected fault at writeIndex ${fault.writeIndex}`);
      }
      return write(...parameters);
    };
  }

  const getFirstHalf = (bytes) => bytes.subarray(0, bytes.length >> 1);

  async function openWriter(path) {
    const writer = await files.openWriter(path);
    return {
      ...writer,
      write: wrapWrite(writer.write, (bytes) => writer.write(getFirstHalf(bytes))),
    };
  }

  const adapters = {
    ...context,
    // The same IDs in every run make the runs comparable.
    generateId: () => `generated-${(idCount += 1)}`,
    files: {
      ...files,
      writeBytes: wrapWrite(files.writeBytes, (path, bytes) =>
        files.writeBytes(path, getFirstHalf(bytes)),
      ),
      openWriter: wrapWrite(openWriter),
      moveFile: wrapWrite(files.moveFile),
      deletePath: wrapWrite(files.deletePath),
    },
    openDatabaseDriver: async () => ({
      ...databaseDriver,
      execAsync: wrapWrite(databaseDriver.execAsync),
      runAsync: wrapWrite(databaseDriver.runAsync),
    }),
  };
  return { adapters, state };
}
