import { createCompleteLetterSchema } from '../domain/letters.js';

/** Returns a message for each missing or invalid detail. A letter with any must not be exported. */
export function listLetterProblems(letter) {
  const result = createCompleteLetterSchema(letter).safeParse({
    ...letter.fields,
    body: letter.body,
  });
  return result.success ? [] : result.error.issues.map((issue) => issue.message);
}
