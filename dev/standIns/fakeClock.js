/** Stands still at `start` until it is set or advanced, unless `isRunning`. */
export function createFakeClock(start, { isRunning = false } = {}) {
  const createdAtMs = Date.now();
  const getElapsedMs = () => (isRunning ? Date.now() - createdAtMs : 0);
  let baseMs = new Date(start).getTime();
  return {
    now: () => new Date(baseMs + getElapsedMs()),
    setTime(time) {
      baseMs = new Date(time).getTime() - getElapsedMs();
    },
    advanceTime(durationMs) {
      baseMs += durationMs;
    },
  };
}
