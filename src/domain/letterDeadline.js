import { calculateDeadline } from './deadlines.js';

/** The linked decision's own deadline comes first, because the user may have corrected it. */
export function getReconsiderationDeadline({ answers: { decisionDate }, decision }) {
  if (!decisionDate) {
    return null;
  }
  if (decision?.deadlineDate && decision.documentDate === decisionDate) {
    return decision.deadlineDate;
  }
  return calculateDeadline('reconsideration', decisionDate);
}
