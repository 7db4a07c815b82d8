import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema, daySchema } from '../fieldSchemas.js';

export const MAX_CHILD_COUNT = 12;
export const DEFAULT_OTHER_PARENT_LABEL = 'the other parent';
export const FIXED_ROLE_MESSAGE =
  'This case has payments, so changing your role would reverse who owes what. If the roles have swapped, add a new case.';

function createChildSchema(today) {
  return z.object({
    id: z.string().optional(),
    name: createRequiredTextSchema('Enter a first name or initials.', 40),
    dateOfBirth: daySchema
      .refine((day) => day <= today, "Choose a date that isn't in the future.")
      .nullable()
      .default(null),
  });
}

function rejectDuplicateNames(children, refinement) {
  const names = children.map((child) => child.name.toLowerCase());
  names.forEach((name, index) => {
    if (names.indexOf(name) < index) {
      refinement.addIssue({
        code: 'custom',
        path: [index, 'name'],
        message: 'Use a different name for each child, so their nights can be told apart.',
      });
    }
  });
}

/** The keys follow the form's order, because the form reports and focuses the first error. */
export function createCaseSchema(today) {
  return z.object({
    role: z.enum(['payer', 'receiver'], 'Choose whether you pay or receive.'),
    children: z
      .array(createChildSchema(today))
      .min(1, 'Add at least one child.')
      .max(MAX_CHILD_COUNT, `A case can have up to ${MAX_CHILD_COUNT} children.`)
      .superRefine(rejectDuplicateNames),
    nickname: createRequiredTextSchema('Give this case a name.', 40),
    otherParentLabel: createOptionalTextSchema(40).transform(
      (label) => label ?? DEFAULT_OTHER_PARENT_LABEL,
    ),
    serviceRef: createOptionalTextSchema(40),
  });
}

// Phone keyboards vary the case and the style of quotation marks.
function normalizeName(name) {
  return name
    .trim()
    .toLowerCase()
    .replace(/[‘’“”"]/g, "'")
    .replace(/\s+/g, ' ');
}

export function createDeletionSchema(nickname) {
  const message = `Type “${nickname}” to delete this case.`;
  return z.object({
    confirmation: z
      .string(message)
      .refine((text) => normalizeName(text) === normalizeName(nickname), message),
  });
}
