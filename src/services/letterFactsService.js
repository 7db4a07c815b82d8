// What a letter quotes from the rest of the case.
import { callRepository } from '../database/repositories/callRepository.js';
import { caseRepository } from '../database/repositories/caseRepository.js';
import { documentRepository } from '../database/repositories/documentRepository.js';
import { paymentRepository } from '../database/repositories/paymentRepository.js';
import { formatLongDay, toDay } from '../domain/dates.js';
import { DECISION_TYPE_LABELS } from '../domain/documents/documentLabels.js';
import { getChallengedDecision } from '../domain/letters/letterDecision.js';
import { getSharedCareSummary } from './nightService.js';
import { getPaymentSchedule } from './paymentService.js';

const RECENT_CALL_COUNT = 20;

async function getPaymentFigures(context, caseId, { periodFrom, periodTo }) {
  if (!periodFrom || !periodTo || periodFrom > periodTo) {
    return null;
  }
  const schedule = await getPaymentSchedule(context, caseId, {
    fromDay: periodFrom,
    toDay: periodTo,
  });
  // Without records, totals of zero would claim that nothing was due.
  return schedule.ledger.length > 0 || schedule.openingBalancePence !== 0 ? schedule : null;
}

async function getNightFigures(context, caseId, { periodTo }) {
  if (!periodTo) {
    return null;
  }
  const summary = await getSharedCareSummary(context, caseId, periodTo);
  // Without records, a count of zero would claim that the children never stayed.
  return summary.firstRecordedDate !== null && summary.firstRecordedDate <= periodTo
    ? summary
    : null;
}

function getDecisionLabel(fields) {
  const decisionType = getChallengedDecision(fields)?.decisionType;
  return decisionType === 'other' ? null : DECISION_TYPE_LABELS[decisionType];
}

export async function getLetterFacts(context, caseId, { templateKey, fields }) {
  const { role, children } = await context.database.read((connection) =>
    caseRepository.getCase(connection, caseId),
  );
  const { answers } = fields;
  return {
    role,
    childNames: children.map(({ name }) => name),
    decisionLabel: getDecisionLabel(fields),
    payments:
      templateKey === 'arrearsQuery' ? await getPaymentFigures(context, caseId, answers) : null,
    sharedCare:
      templateKey === 'sharedCareCover' ? await getNightFigures(context, caseId, answers) : null,
  };
}

export async function getFirstPaymentDay(connection, caseId) {
  const [payment] = await paymentRepository.listRecords(connection, caseId, {
    order: 'dueDate',
    limit: 1,
  });
  return payment?.dueDate ?? null;
}

/** The decisions for which no reconsideration has been requested, newest first. */
export function listChallengeableDecisions(context, caseId) {
  return context.database.read((connection) =>
    documentRepository.listRecords(connection, caseId, {
      where:
        "kind = 'decision' AND decisionStage = 'received' AND deadlineType = 'reconsideration'",
      order: 'documentDate DESC',
    }),
  );
}

/** Returns recent calls, newest first, each with the `eventLine` that a complaint quotes. */
export async function listQuotableCalls(context, caseId) {
  const calls = await context.database.read((connection) =>
    callRepository.listRecords(connection, caseId, { order: 'at DESC', limit: RECENT_CALL_COUNT }),
  );
  return calls.map((call) => {
    const speaker = call.staffName ? ` with ${call.staffName}` : '';
    return {
      ...call,
      eventLine: `${formatLongDay(toDay(call.at))}, call${speaker}: ${call.summary}`,
    };
  });
}
