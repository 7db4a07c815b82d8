import { z } from 'zod';
import {
  getCustomDeadlineDate,
  getStatutoryDeadline,
  listDecisionStages,
  requiresNoticeDate,
} from './decisionStages.js';
import {
  DECISION_TYPE_LABELS,
  DOCUMENT_KIND_LABELS,
  getDefaultDecisionTitle,
} from './documentLabels.js';
import { MAX_DOCUMENT_FILE_COUNT } from './documentLimits.js';
import { createValidationError, parseInput } from '../errors.js';
import {
  createOptionalTextSchema,
  createRecordDaySchema,
  createRequiredTextSchema,
  daySchema,
  MAX_NOTE_LENGTH,
} from '../fieldSchemas.js';

const EMPTY_DECISION_COLUMNS = {
  decisionType: null,
  decisionStage: null,
  noticeDate: null,
  deadlineType: null,
  deadlineDate: null,
  hasDeadlineReminders: false,
};

export const documentFilesSchema = z.object({
  files: z
    .array(z.unknown())
    .min(1, 'Add at least one photo or PDF.')
    .max(MAX_DOCUMENT_FILE_COUNT, `A document can have up to ${MAX_DOCUMENT_FILE_COUNT} files.`),
});

function createDocumentSchema(today) {
  return z.object({
    kind: z.enum(Object.keys(DOCUMENT_KIND_LABELS), 'Choose what this document is.'),
    documentDate: createRecordDaySchema(today),
    title: createRequiredTextSchema('Give this document a title.'),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  });
}

function createDecisionSchema(today) {
  return createDocumentSchema(today).extend({
    title: createOptionalTextSchema(),
    decisionType: z.enum(Object.keys(DECISION_TYPE_LABELS), 'Choose the kind of decision.'),
    decisionStage: z.string().nullish(),
    noticeDate: createRecordDaySchema(today).nullish(),
    customDeadlineDate: daySchema.nullish(),
    hasDeadlineReminders: z.boolean().default(true),
  });
}

function assertNoticeDate({ noticeDate, documentDate }) {
  if (!noticeDate) {
    throw createValidationError({ noticeDate: 'Choose the date on the notice.' });
  }
  if (noticeDate < documentDate) {
    throw createValidationError({ noticeDate: "The notice can't be dated before the decision." });
  }
}

function parseDecision(input, today) {
  const { customDeadlineDate, ...fields } = parseInput(createDecisionSchema(today), input);
  const stages = listDecisionStages(fields.decisionType);
  const decision = { ...fields, decisionStage: fields.decisionStage ?? stages[0] };
  if (!stages.includes(decision.decisionStage)) {
    throw createValidationError({ decisionStage: 'Choose where this decision has got to.' });
  }
  if (requiresNoticeDate(decision)) {
    assertNoticeDate(decision);
  }
  const deadline = getStatutoryDeadline(decision);
  if (deadline && customDeadlineDate && customDeadlineDate < deadline.letterDate) {
    throw createValidationError({
      customDeadlineDate: "The deadline can't be before the date on the letter.",
    });
  }
  return {
    ...decision,
    title: decision.title ?? getDefaultDecisionTitle(decision.decisionType),
    noticeDate: decision.noticeDate ?? null,
    deadlineType: deadline?.deadlineType ?? null,
    deadlineDate: deadline ? (customDeadlineDate ?? deadline.deadlineDate) : null,
  };
}

/**
 * Validates `input` and returns the columns of a documents row. A decision starts at its first
 * stage, and has that stage's statutory deadline unless `customDeadlineDate` is set.
 */
export function parseDocument(input, today) {
  return input.kind === 'decision'
    ? parseDecision(input, today)
    : { ...parseInput(createDocumentSchema(today), input), ...EMPTY_DECISION_COLUMNS };
}

/** Returns the input that `parseDocument` turns back into the saved `document`. */
export function getDocumentInput(document) {
  const hasDefaultTitle =
    document.kind === 'decision' &&
    document.title === getDefaultDecisionTitle(document.decisionType);
  return {
    ...document,
    title: hasDefaultTitle ? '' : document.title,
    note: document.note ?? '',
    customDeadlineDate: getCustomDeadlineDate(document),
    hasDeadlineReminders: document.kind !== 'decision' || document.hasDeadlineReminders,
  };
}
