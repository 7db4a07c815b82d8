import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRecordTimestampSchema,
  createRequiredTextSchema,
  MAX_NOTE_LENGTH,
  timestampSchema,
} from '../fieldSchemas.js';

function hasValidFollowUpTime({ at, followUp, followUpAt }) {
  return !followUp || Date.parse(followUpAt) > Date.parse(at);
}

export function createCallSchema(today) {
  return z
    .object({
      at: createRecordTimestampSchema(today),
      staffName: createOptionalTextSchema(),
      department: createOptionalTextSchema(),
      summary: createRequiredTextSchema('Write down what was said.', MAX_NOTE_LENGTH),
      followUp: z.boolean().default(false),
      followUpAt: timestampSchema.nullish(),
    })
    .refine(hasValidFollowUpTime, { path: ['followUpAt'], error: 'Choose a time after the call.' });
}
