import { withTimeout } from '../../src/domain/withTimeout.js';
import { waitUntilIdle } from '../../tests/e2e/support/preview.js';

const RESULT_TIMEOUT_MS = 120_000;

/** Runs in the page: resolves `tapDurationMs` once a DOM change after the next click matches. */
function watchNextTap(patternSource) {
  const pattern = new RegExp(patternSource);
  const getChangedText = ({ target, type, addedNodes }) =>
    type === 'childList'
      ? [...addedNodes].map((node) => node.textContent).join(' ')
      : (target.getAttribute?.('aria-label') ?? target.textContent);
  globalThis.tapDurationMs = new Promise((resolve) => {
    let startMs;
    const observer = new MutationObserver((records) => {
      if (records.some((record) => pattern.test(getChangedText(record)))) {
        observer.disconnect();
        // Measuring the page forces its layout, which belongs in the duration.
        document.body.getBoundingClientRect();
        resolve(performance.now() - startMs);
      }
    });
    function startTiming() {
      startMs = performance.now();
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        characterData: true,
        attributeFilter: ['aria-label'],
      });
    }
    document.addEventListener('click', startTiming, { capture: true, once: true });
  });
}

/** Returns the time from the click that `tap` makes until text matching `resultPattern` is laid out. */
export async function measureTapMs(page, tap, resultPattern) {
  await waitUntilIdle(page);
  await page.evaluate(watchNextTap, resultPattern.source);
  await tap();
  return withTimeout(
    page.evaluate(() => globalThis.tapDurationMs),
    RESULT_TIMEOUT_MS,
    `noTextMatching ${resultPattern}`,
  );
}
