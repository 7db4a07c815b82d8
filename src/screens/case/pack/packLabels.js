import { formatCount, formatFileSize } from '../../../domain/text.js';

export const ITEM_ICONS = {
  chronology: 'git-commit',
  nights: 'moon',
  payments: 'cash',
  calls: 'call',
  document: 'document-text',
  letter: 'mail',
  night: 'moon',
  payment: 'cash',
  call: 'call',
};

export const RECORD_TYPE_LABELS = {
  document: 'Documents',
  letter: 'Letters',
  night: 'Single nights',
  payment: 'Single payments',
  call: 'Single calls',
};

export function getEntryIcon({ itemRef, hasOnlyPhotos }) {
  return hasOnlyPhotos ? 'image' : ITEM_ICONS[itemRef.type];
}

export function describeEntry({ itemRef, dateText, description }) {
  return itemRef.id ? `${dateText} · ${description}` : description;
}

export function describePackFile({ pageCount, sizeBytes }) {
  return `${formatCount(pageCount, 'page')} · ${formatFileSize(sizeBytes)}`;
}
