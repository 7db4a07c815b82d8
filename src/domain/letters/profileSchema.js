import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema } from '../fieldSchemas.js';

const MAX_ADDRESS_LENGTH = 400;

export function splitLines(text) {
  return (text ?? '')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** The sender's details, as typed in the profile and in a letter. `address` has one line a row. */
export const contactSchema = z.object({
  fullName: createRequiredTextSchema('Enter your full name.'),
  address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  postcode: createOptionalTextSchema(12).transform((postcode) => postcode?.toUpperCase() ?? null),
  phone: createOptionalTextSchema(30),
  email: createOptionalTextSchema().pipe(
    z
      .email({
        pattern: z.regexes.unicodeEmail,
        error: 'Enter an email address like name@example.com.',
      })
      .nullable(),
  ),
});

export const profileSchema = contactSchema
  .extend({ reference: createOptionalTextSchema(40) })
  .transform(({ address, ...fields }) => ({ ...fields, addressLines: splitLines(address) }));

export function toContactValues({ fullName, addressLines, postcode, phone, email }) {
  return {
    fullName,
    address: addressLines.join('\n'),
    postcode: postcode ?? '',
    phone: phone ?? '',
    email: email ?? '',
  };
}

export function listContactLines({ address, postcode, phone, email }) {
  return splitLines([address, postcode?.toUpperCase(), phone, email].join('\n'));
}
