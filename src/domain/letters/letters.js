// A letter's `fields` are `{ sender, reference, recipient, answers, decision, composedBody }`.
// `composedBody` is the template's text on which `body` is based; they differ once it is edited.
import { z } from 'zod';
import { LETTER_TEMPLATES } from '../../content/letters/index.js';
import { addDaysToDay, formatShortDay } from '../dates.js';
import { AppError, parseInput } from '../errors.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  daySchema,
  MAX_BODY_LENGTH,
  MAX_NOTE_LENGTH,
} from '../fieldSchemas.js';
import { contactSchema } from './profileSchema.js';
import { formatList } from '../text.js';

const MAX_RECIPIENT_LENGTH = 400;
const ROLE_NAMES = { payer: 'paying parent', receiver: 'receiving parent' };

export function listAskedQuestions(letter) {
  return LETTER_TEMPLATES[letter.templateKey].questions.filter(
    ({ isAsked }) => isAsked?.(letter) ?? true,
  );
}

export function isBodyEdited(letter) {
  return letter.body !== letter.fields.composedBody;
}

/** `facts` holds `role`, `childNames` and the figures that the template quotes. */
export function composeLetterBody(letter, facts) {
  const answers = Object.fromEntries(
    listAskedQuestions(letter).map(({ name }) => [name, letter.fields.answers[name]?.trim()]),
  );
  const paragraphs = [
    'Dear Sir or Madam,',
    `I am the ${ROLE_NAMES[facts.role]} in this case, which concerns ${formatList(facts.childNames)}.`,
    ...LETTER_TEMPLATES[letter.templateKey].composeParagraphs({ answers, facts }),
    `Yours faithfully,\n\n\n${letter.fields.sender.fullName.trim()}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

function createAnswerSchema({ requiredMessage, notBefore }, answers) {
  if (!requiredMessage) {
    return createOptionalTextSchema(MAX_NOTE_LENGTH);
  }
  return createRequiredTextSchema(requiredMessage, MAX_NOTE_LENGTH).refine(
    (answer) => !answers[notBefore] || answer >= answers[notBefore],
    'Choose a date after the start of the period.',
  );
}

/** The rules that a letter must meet before it is exported. Drafts save without meeting them. */
export function createCompleteLetterSchema(letter) {
  const answerSchemas = listAskedQuestions(letter).map((question) => [
    question.name,
    createAnswerSchema(question, letter.fields.answers),
  ]);
  return z.object({
    answers: z.object(Object.fromEntries(answerSchemas)),
    reference: createRequiredTextSchema(
      'Enter your case reference, so the letter reaches your file.',
      40,
    ),
    sender: contactSchema,
    recipient: createRequiredTextSchema('Enter who the letter is going to.', MAX_RECIPIENT_LENGTH),
    body: createRequiredTextSchema('The letter has no text.', MAX_BODY_LENGTH),
  });
}

export function assertCompleteLetter(letter) {
  parseInput(createCompleteLetterSchema(letter), { ...letter.fields, body: letter.body });
}

export function assertDraft({ id, status }) {
  if (status !== 'draft') {
    throw new AppError(
      'letterAlreadySent',
      `Letter ${id} must have status draft, received ${status}`,
    );
  }
}

export const draftBodySchema = z.object({
  body: z
    .string()
    .max(
      MAX_BODY_LENGTH,
      'A letter can have up to 50,000 characters. Shorten it to save your changes.',
    ),
});

/** Returns the latest past day that the letter's answers name, or undefined. */
export function getEarliestSentDate({ templateKey, fields }) {
  return LETTER_TEMPLATES[templateKey].questions
    .filter(({ name, type }) => type === 'pastDate' && fields.answers[name])
    .map(({ name }) => fields.answers[name])
    .sort()
    .at(-1);
}

export function createSentLetterSchema(letter, today) {
  const earliestDate = getEarliestSentDate(letter);
  return z.object({
    sentDate: daySchema
      .refine((day) => day <= today, "The date sent can't be in the future.")
      .refine((day) => !earliestDate || day >= earliestDate, {
        error: () =>
          `The letter refers to ${formatShortDay(earliestDate)}, so it can't have been sent before then.`,
      }),
    chaseDate: daySchema.nullable(),
  });
}

/** The template's usual wait after `sentDate`, but not before tomorrow. */
export function getDefaultChaseDate(templateKey, sentDate, today) {
  const chaseDate = addDaysToDay(sentDate, LETTER_TEMPLATES[templateKey].chaseDayCount);
  return chaseDate > today ? chaseDate : addDaysToDay(today, 1);
}
