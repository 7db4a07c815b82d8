import { createNotifier } from './notifier.js';

export function createNotifierAdapters() {
  return { notifier: createNotifier() };
}
