import { toDay } from '../domain/dates.js';

export function getToday(context) {
  return toDay(context.clock.now());
}

export function getTimestamp(context) {
  return context.clock.now().toISOString();
}

/** Adds `id`, `createdAt` and `updatedAt` to `fields`. */
export function createRecord(context, fields) {
  const timestamp = getTimestamp(context);
  return { ...fields, id: context.generateId(), createdAt: timestamp, updatedAt: timestamp };
}

/** Adds `updatedAt` to `fields`. */
export function createChanges(context, fields) {
  return { ...fields, updatedAt: getTimestamp(context) };
}
