import { z } from 'zod';
import { addMonthsToDay } from '../dates.js';
import {
  createOptionalTextSchema,
  createRecordDaySchema,
  daySchema,
  MAX_NOTE_LENGTH,
} from '../fieldSchemas.js';
import { NIGHT_CHOICES } from './nightEntries.js';
import { CYCLE_DAY_COUNT } from './nightPattern.js';

// Maintenance ends by a child's 20th birthday.
const MAX_RANGE_YEAR_COUNT = 20;

export function createNightRangeSchema(today, extraFields = {}) {
  const recordDaySchema = createRecordDaySchema(today);
  const areDaysValid = ({ issues }) =>
    issues.every(({ path }) => !['fromDay', 'toDay'].includes(path?.[0]));
  return z
    .object({ fromDay: recordDaySchema, toDay: recordDaySchema, ...extraFields })
    .refine(({ fromDay, toDay }) => fromDay <= toDay, {
      when: areDaysValid,
      path: ['toDay'],
      message: 'Choose a last night on or after the first night.',
    })
    .refine(({ fromDay, toDay }) => fromDay >= addMonthsToDay(toDay, -12 * MAX_RANGE_YEAR_COUNT), {
      when: areDaysValid,
      path: ['fromDay'],
      message: `Choose dates no more than ${MAX_RANGE_YEAR_COUNT} years apart.`,
    });
}

export function createNightDetailsSchema(today) {
  return createNightRangeSchema(today, {
    choicesByChildId: z.record(z.string(), z.enum(NIGHT_CHOICES)),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  });
}

export function createPatternSchema(today) {
  return createNightRangeSchema(today, {
    cycleStart: daySchema,
    nightIndexes: z
      .array(z.int().nonnegative().lt(CYCLE_DAY_COUNT))
      .min(1, 'Choose at least one night.'),
    childIds: z.array(z.string()).min(1, 'Choose at least one child.'),
  });
}

export const plannedAnswersSchema = z.object({
  stayedDates: z.array(daySchema).default([]),
  missedDates: z.array(daySchema).default([]),
});
