import { z } from 'zod';
import { createRequiredTextSchema, timestampSchema } from '../fieldSchemas.js';

const MAX_REMINDER_TITLE_LENGTH = 200;

const MAX_ALERT_MINUTES_BEFORE = 365 * 24 * 60;
const ALERT_MESSAGE = 'Choose when to be alerted.';

const linkSchema = z.object({
  linkedType: z.enum(['call', 'document', 'letter', 'payment']),
  linkedId: z.string(),
});

/** `at` must be after the Date `now`, unless it equals `storedAt`, so an overdue one is editable. */
export function createReminderSchema(now, storedAt) {
  return z.object({
    title: createRequiredTextSchema('Say what to remind you about.', MAX_REMINDER_TITLE_LENGTH),
    at: timestampSchema
      .transform((timestamp) => new Date(timestamp).toISOString())
      .refine(
        (timestamp) => timestamp === storedAt || Date.parse(timestamp) > now.getTime(),
        'That time has passed. Choose a later one.',
      ),
    alertMinutesBefore: z
      .int(ALERT_MESSAGE)
      .min(0, ALERT_MESSAGE)
      .max(MAX_ALERT_MINUTES_BEFORE, ALERT_MESSAGE)
      .default(0),
    link: linkSchema.nullable().default(null),
    done: z.boolean().default(false),
  });
}
