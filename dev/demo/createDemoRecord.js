import { toTimestamp } from '../../src/domain/dates.js';

/** Returns a record that was entered on the morning of `recordedDay`. */
export function createDemoRecord(context, recordedDay, fields) {
  const timestamp = toTimestamp(recordedDay, '08:00');
  return { ...fields, id: context.generateId(), createdAt: timestamp, updatedAt: timestamp };
}
