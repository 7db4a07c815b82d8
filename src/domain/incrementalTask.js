// An incremental task is a generator that yields its progress, from 0 to 1, and returns a result.

// Each pause costs a frame on the phone, so work runs for this long between pauses.
const TIME_SLICE_MS = 50;

export function runTaskSynchronously(task) {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Calls `onProgress(fraction)` and frees the JavaScript thread after each time slice. */
export async function runTaskInTimeSlices(task, onProgress) {
  let sliceStartMs = Date.now();
  let step = task.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    step = task.next();
  }
  return step.value;
}
