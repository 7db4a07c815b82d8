import { formatList } from './text.js';

export const ROLE_LABELS = { payer: 'Paying parent', receiver: 'Receiving parent' };

export function describeCase({ role, children }) {
  return `${ROLE_LABELS[role]} · ${formatList(children.map((child) => child.name))}`;
}
