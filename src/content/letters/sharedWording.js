export const EVIDENCE_QUESTION = {
  name: 'evidence',
  type: 'longText',
  label: 'What are you enclosing?',
  hint: 'One item on each line. Send copies and keep the originals.',
};

/** Returns `text` under `introduction`, or null when there is no text. */
export function introduceText(introduction, text) {
  return text ? `${introduction}\n${text}` : null;
}

export function formatBullets(items) {
  return items.map((item) => `• ${item}`).join('\n');
}

export function formatSteps(items) {
  return items.map((item, index) => `${index + 1}. ${item}`).join('\n');
}

export function describeEnclosures(evidence = '') {
  const items = evidence
    .split('\n')
    .map((line) => line.trim().replace(/^[-•*]\s+/, ''))
    .filter(Boolean);
  return introduceText('I enclose copies of:', formatBullets(items));
}
