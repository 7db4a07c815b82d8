// A reconsideration letter's `fields.decision` is a copy of the decision that it challenges:
// `{ id, documentDate, decisionType, deadlineDate }`. The copy outlives the document.
import { calculateDeadline } from '../deadlines.js';

/** Returns null unless the letter names the date of the decision that it was started from. */
export function getChallengedDecision({ answers, decision }) {
  return decision && decision.documentDate === answers.decisionDate ? decision : null;
}

/** The decision's own deadline comes first, because the user may have corrected it. */
export function getReconsiderationDeadline(fields) {
  const { decisionDate } = fields.answers;
  if (!decisionDate) {
    return null;
  }
  return (
    getChallengedDecision(fields)?.deadlineDate ??
    calculateDeadline('reconsideration', decisionDate)
  );
}

/**
 * Returns `fields` with a current copy of the decision `document`. The answered date follows the
 * document's, unless the user has chosen another one.
 */
export function linkDecision(fields, document) {
  const { id, documentDate, decisionType, deadlineType, deadlineDate } = document;
  const previous = fields.decision;
  // A later stage no longer stores the reconsideration deadline.
  const previousDeadlineDate =
    previous?.documentDate === documentDate ? previous.deadlineDate : null;
  const followsDocument = fields.answers.decisionDate === previous?.documentDate;
  return {
    ...fields,
    decision: {
      id,
      documentDate,
      decisionType,
      deadlineDate: deadlineType === 'reconsideration' ? deadlineDate : previousDeadlineDate,
    },
    answers: followsDocument ? { ...fields.answers, decisionDate: documentDate } : fields.answers,
  };
}
