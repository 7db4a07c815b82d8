import { AppError } from './errors.js';

/** Settles as `promise` does, or rejects with an AppError of `errorCode` after `timeoutMs`. */
export function withTimeout(promise, timeoutMs, errorCode) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError(errorCode, `No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
