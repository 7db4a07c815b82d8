import { AppError } from '../../../domain/errors.js';

// Each yield costs a frame on the phone, so work runs for this long between yields.
const TIME_SLICE_MS = 50;

function createCancellationError() {
  return new AppError('packCancelled', 'signal was aborted before the pack was finished');
}

/** Cooperative scheduling and cancellation by the AbortSignal `signal`. */
export function createBuildControl(signal) {
  let sliceStartMs = Date.now();

  function assertNotCancelled() {
    if (signal.aborted) {
      throw createCancellationError();
    }
  }

  return {
    /** Lets the UI run when the time slice is used up, and rejects after a cancellation. */
    async yieldToUi() {
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = Date.now();
      }
      assertNotCancelled();
    },

    /** Stops waiting for `task()` on cancellation, since a native print job cannot be stopped. */
    runCancellable(task) {
      return new Promise((resolve, reject) => {
        assertNotCancelled();
        const rejectTask = () => reject(createCancellationError());
        signal.addEventListener('abort', rejectTask);
        task()
          .then(resolve, reject)
          .finally(() => signal.removeEventListener('abort', rejectTask));
      });
    },
  };
}
