/** An expected failure. `code` selects the user's message; `details` fills it in. */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/**
 * Parses `input` with a zod `schema`. Throws `validationFailed`, whose `details.fieldErrors` maps
 * each dotted field path to its first message. The technical message omits the values, because
 * they are record contents.
 */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  throw createValidationError(fieldErrors);
}

export function createValidationError(fieldErrors) {
  const fieldPaths = Object.keys(fieldErrors).join(', ');
  return new AppError('validationFailed', `Validation failed for fields: ${fieldPaths}`, {
    details: { fieldErrors },
  });
}
