import { ARREARS_QUERY } from './arrearsQuery.js';
import { CHANGE_OF_CIRCUMSTANCES } from './changeOfCircumstances.js';
import { COMPLAINT } from './complaint.js';
import { RECONSIDERATION } from './reconsideration.js';
import { SHARED_CARE_COVER } from './sharedCareCover.js';

export const DEFAULT_RECIPIENT =
  'Child Maintenance Service 21\nMail Handling Site A\nWolverhampton\nWV98 2BU';

/**
 * A template lists its `questions` and composes paragraphs from `{ answers, facts }`. A question
 * with a `requiredMessage` must be answered; `isAsked(letter)` makes it conditional. A paragraph
 * whose answer is missing is left out, so a letter never holds a placeholder.
 */
export const LETTER_TEMPLATES = {
  reconsideration: RECONSIDERATION,
  changeOfCircumstances: CHANGE_OF_CIRCUMSTANCES,
  complaint: COMPLAINT,
  arrearsQuery: ARREARS_QUERY,
  sharedCareCover: SHARED_CARE_COVER,
};

export function getLetterTitle(templateKey) {
  return LETTER_TEMPLATES[templateKey].title;
}
