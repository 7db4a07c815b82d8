import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema, daySchema } from './fieldSchemas.js';

export const MAX_CHILD_COUNT = 12;
export const DEFAULT_OTHER_PARENT_LABEL = 'the other parent';

const childSchema = z.object({
  id: z.string().optional(),
  name: createRequiredTextSchema('Enter a first name or initials.', 40),
  dateOfBirth: daySchema.nullable().default(null),
});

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

export const caseSchema = z.object({
  nickname: createRequiredTextSchema('Give this case a name.', 40),
  role: z.enum(['payer', 'receiver'], 'Choose whether you pay or receive.'),
  serviceRef: createOptionalTextSchema(40),
  otherParentLabel: createOptionalTextSchema(40).transform(
    (label) => label ?? DEFAULT_OTHER_PARENT_LABEL,
  ),
  children: z
    .array(childSchema)
    .min(1, 'Add at least one child.')
    .max(MAX_CHILD_COUNT, `A case can have up to ${MAX_CHILD_COUNT} children.`)
    .superRefine(rejectDuplicateNames),
});
