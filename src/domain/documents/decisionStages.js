import { calculateDeadline } from '../deadlines.js';

// Each procedure maps its stages, in order, to the type of deadline that runs during the stage.
const APPEAL_PROCEDURE = { noticeReceived: 'appeal', appealed: null, closed: null };
const RECONSIDERATION_PROCEDURE = {
  received: 'reconsideration',
  reconsiderationRequested: null,
  ...APPEAL_PROCEDURE,
};
const PROCEDURES_BY_DECISION_TYPE = {
  reconsiderationNotice: APPEAL_PROCEDURE,
  complaintResponse: { received: 'caseExaminer', appealed: null, closed: null },
};

function getProcedure(decisionType) {
  return PROCEDURES_BY_DECISION_TYPE[decisionType] ?? RECONSIDERATION_PROCEDURE;
}

export function listDecisionStages(decisionType) {
  return Object.keys(getProcedure(decisionType));
}

/** True when the reconsideration notice is a later letter than the document itself. */
export function requiresNoticeDate({ decisionType, decisionStage }) {
  return decisionStage === 'noticeReceived' && decisionType !== 'reconsiderationNotice';
}

/**
 * Returns the `{ deadlineType, letterDate, deadlineDate }` that the law gives a decision's stage.
 * Null when the stage has no deadline, or the date that it runs from is missing.
 */
export function getStatutoryDeadline(decision) {
  const deadlineType = getProcedure(decision.decisionType)[decision.decisionStage];
  const letterDate = requiresNoticeDate(decision) ? decision.noticeDate : decision.documentDate;
  return deadlineType && letterDate
    ? { deadlineType, letterDate, deadlineDate: calculateDeadline(deadlineType, letterDate) }
    : null;
}

/** Returns a saved decision's deadline if the user changed it, and null if it was calculated. */
export function getCustomDeadlineDate(decision) {
  const isCalculated = decision.deadlineDate === getStatutoryDeadline(decision)?.deadlineDate;
  return isCalculated ? null : decision.deadlineDate;
}
