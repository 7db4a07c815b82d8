// Android delivers a passcode prompt's result and the return to the foreground in either order.
const PROMPT_RETURN_WINDOW_MS = 2000;

export const AUTO_LOCK_OPTIONS = [
  { value: 0, label: 'Immediately' },
  { value: 30, label: 'After 30 seconds' },
  { value: 60, label: 'After 1 minute' },
  { value: 300, label: 'After 5 minutes' },
  { value: 900, label: 'After 15 minutes' },
];

/** A negative `backgroundDurationMs` means that the clock was set back, which must not avoid it. */
export function isLockDue(backgroundDurationMs, autoLockSeconds) {
  return backgroundDurationMs < 0 || backgroundDurationMs >= autoLockSeconds * 1000;
}

export function isWithinPromptReturnWindow(msSincePromptEnded) {
  return msSincePromptEnded >= 0 && msSincePromptEnded < PROMPT_RETURN_WINDOW_MS;
}
