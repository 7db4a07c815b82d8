import { z } from 'zod';
import { PACK_PURPOSES } from '../../content/packPurposes.js';
import { createOptionalTextSchema, daySchema, MAX_BODY_LENGTH } from '../fieldSchemas.js';
import { getWindowStart } from '../sharedCare.js';
import { getItemKey, RECORD_TYPES, SCHEDULE_TYPES } from './packItems.js';

const itemRefsSchema = z
  .array(
    z.union([
      z.object({ type: z.enum(SCHEDULE_TYPES) }),
      z.object({ type: z.enum(RECORD_TYPES), id: z.string().min(1) }),
    ]),
  )
  .transform((itemRefs) => [...new Map(itemRefs.map((ref) => [getItemKey(ref), ref])).values()]);

const purposeSchema = z.enum(Object.keys(PACK_PURPOSES), 'Choose what the pack is for.');

/** A draft keeps unfinished input. While `itemRefs` is null, the purpose suggests the items. */
export const packDraftSchema = z.object({
  stepNumber: z.int().min(1).max(3),
  purpose: purposeSchema.nullable(),
  statement: z.string(),
  rangeFrom: daySchema,
  rangeTo: daySchema,
  itemRefs: itemRefsSchema.nullable(),
  includesContactDetails: z.boolean(),
});

export function createEmptyDraft(today) {
  return {
    stepNumber: 1,
    purpose: null,
    statement: '',
    rangeFrom: getWindowStart(today),
    rangeTo: today,
    itemRefs: null,
    includesContactDetails: false,
  };
}

export const purposeStepSchema = z.object({
  purpose: purposeSchema,
  statement: createOptionalTextSchema(MAX_BODY_LENGTH).transform((text) => text ?? ''),
});

export function createPackSchema(today) {
  return purposeStepSchema
    .extend({
      rangeFrom: daySchema,
      rangeTo: daySchema.refine((day) => day <= today, 'Choose today or an earlier date.'),
      itemRefs: itemRefsSchema,
      includesContactDetails: z.boolean().default(false),
    })
    .refine(({ rangeFrom, rangeTo }) => rangeFrom <= rangeTo, {
      path: ['rangeTo'],
      message: 'Choose an end date on or after the start date.',
    });
}
