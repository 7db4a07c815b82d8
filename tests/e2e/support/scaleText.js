import { waitUntilIdle } from './preview.js';

/**
 * Imitates the phone's text size setting, which react-native-web lacks. It honours each element's
 * `maxFontSizeMultiplier`, read from React's tree because the prop never reaches the DOM.
 */
export async function scaleText(page, textScale) {
  await page.evaluate(
    (scale) => globalThis.tallykeepDev.adapters.textSize.setFontScale(scale),
    textScale,
  );
  await waitUntilIdle(page);
  await page.evaluate((scale) => {
    function findMaxMultiplier(element) {
      let fiber =
        element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
      while (fiber && typeof fiber.type !== 'string') {
        if (fiber.memoizedProps?.maxFontSizeMultiplier) {
          return fiber.memoizedProps.maxFontSizeMultiplier;
        }
        fiber = fiber.return;
      }
      return 1;
    }

    document.getElementById('scaled-text')?.remove();
    const rules = [...document.querySelectorAll('[dir], span, input, textarea')].map(
      (element, index) => {
        const multiplier = Math.min(scale, findMaxMultiplier(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.textIndex = index;
        return multiplier === 1
          ? ''
          : `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${multiplier}) !important; line-height: calc(${lineHeight} * ${multiplier}) !important }`;
      },
    );
    document.head.append(
      Object.assign(document.createElement('style'), {
        id: 'scaled-text',
        textContent: rules.join(''),
      }),
    );
  }, textScale);
}
