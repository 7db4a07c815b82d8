// An item reference is `{ type }` for a schedule, which covers a whole type of records in the
// pack's period, and `{ type, id }` for one record. A night's `id` is its date.

export const SCHEDULE_TYPES = ['chronology', 'nights', 'payments', 'calls'];
export const RECORD_TYPES = ['document', 'letter', 'night', 'payment', 'call'];

export function isSchedule({ type }) {
  return SCHEDULE_TYPES.includes(type);
}

export function getItemKey({ type, id }) {
  return id ? `${type}:${id}` : type;
}

export function toItemRef({ type, id }) {
  return id ? { type, id } : { type };
}

export function removeItems(itemRefs, removedRefs) {
  const removedKeys = new Set(removedRefs.map(getItemKey));
  return itemRefs.filter((itemRef) => !removedKeys.has(getItemKey(itemRef)));
}

/** Adds schedules after the leading schedules and records at the end, skipping those present. */
export function addItems(itemRefs, addedRefs) {
  const newRefs = removeItems(addedRefs, itemRefs);
  const firstRecordIndex = itemRefs.findIndex((itemRef) => !isSchedule(itemRef));
  const splitIndex = firstRecordIndex === -1 ? itemRefs.length : firstRecordIndex;
  return [
    ...itemRefs.slice(0, splitIndex),
    ...newRefs.filter(isSchedule),
    ...itemRefs.slice(splitIndex),
    ...newRefs.filter((itemRef) => !isSchedule(itemRef)),
  ];
}

export function moveItem(itemRefs, fromIndex, toIndex) {
  const otherRefs = itemRefs.filter((itemRef, index) => index !== fromIndex);
  return [...otherRefs.slice(0, toIndex), itemRefs[fromIndex], ...otherRefs.slice(toIndex)];
}

/** Each schedule takes a letter, and each run of records shares one: A, B, C1, C2, D. */
export function assignReferences(items) {
  let letterIndex = -1;
  let recordNumber = 0;
  return items.map((item) => {
    if (isSchedule(item) || recordNumber === 0) {
      letterIndex += 1;
    }
    recordNumber = isSchedule(item) ? 0 : recordNumber + 1;
    const letter = String.fromCharCode('A'.charCodeAt(0) + letterIndex);
    return { ...item, key: getItemKey(item), reference: `${letter}${recordNumber || ''}` };
  });
}
