import { AppError } from '../domain/errors.js';

// How Android, iOS, SQLite and Node word a full disk. None of the phone's errors has a code for it.
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|enough space|disk is full/i;

export function createDamagedError(message, cause) {
  return new AppError('backupDamaged', message, { cause });
}

function createCancelledError() {
  return new AppError('backupCancelled', 'signal was aborted');
}

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw createCancelledError();
  }
}

/** Rejects as soon as `signal` aborts. The work behind `promise` runs on and is ignored. */
export function raceWithAbort(promise, signal) {
  const abortion = new Promise((resolve, reject) => {
    throwIfAborted(signal);
    signal?.addEventListener('abort', () => reject(createCancelledError()));
  });
  return Promise.race([abortion, promise]);
}

/** Keeps an AppError, and gives any other error the code `storageFull` or `fallbackCode`. */
export function toBackupError(error, fallbackCode) {
  if (error instanceof AppError) {
    return error;
  }
  const code = STORAGE_FULL_PATTERN.test(error.message) ? 'storageFull' : fallbackCode;
  return new AppError(code, error.message, { cause: error });
}
