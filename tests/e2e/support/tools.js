import { fillField, openTabs, pressButton } from './preview.js';

/** `name` is Calculator, Guidance or Support. */
export async function openTool(page, name) {
  await openTabs(page, 'Tools');
  await pressButton(page, name);
}

export function enterIncome(page, text) {
  return fillField(page, "Paying parent's gross income", text);
}

/** Scrolls a heading of the screen in front to the top. */
export function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}
