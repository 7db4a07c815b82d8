import { NATIONS, SUPPORT_ENTRIES } from '../../content/supportDirectory.js';
import { formatList } from '../text.js';

export function getSupportEntry(entryId) {
  return SUPPORT_ENTRIES.find(({ id }) => id === entryId);
}

/** `all` as the `category` or `nation` matches every entry. */
export function listSupportEntries({ category, nation }) {
  return SUPPORT_ENTRIES.filter(
    (entry) =>
      (category === 'all' || entry.category === category) &&
      (nation === 'all' || entry.nations.includes(nation)),
  );
}

export function describeNations(nations) {
  return nations.length === NATIONS.length ? 'All of the UK' : formatList(nations);
}
