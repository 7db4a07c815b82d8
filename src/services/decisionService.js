import { documentRepository } from '../database/repositories/documentRepository.js';
import { reminderRepository } from '../database/repositories/reminderRepository.js';
import { formatShortDay } from '../domain/dates.js';
import { listReminderTimes } from '../domain/deadlines.js';
import { DEADLINE_ACTION_LABELS } from '../domain/documents/documentLabels.js';
import { parseDocument } from '../domain/documents/documentSchema.js';
import { replaceLinkedReminders } from './linkedReminderService.js';
import { reconcileNotifications } from './notificationService.js';
import { assertCanEdit } from './planService.js';
import { createChanges, getTimestamp, getToday } from './recordStamps.js';

/** Returns null when `document` needs no deadline reminders. */
function getReminderTitle(document) {
  if (!document?.deadlineDate || !document.hasDeadlineReminders) {
    return null;
  }
  const { deadlineType, deadlineDate } = document;
  return `${DEADLINE_ACTION_LABELS[deadlineType]} by ${formatShortDay(deadlineDate)}`;
}

function listDeadlineReminders(context, document) {
  const title = getReminderTitle(document);
  const timestamps = title ? listReminderTimes(document.deadlineDate, context.clock.now()) : [];
  return timestamps.map((at) => ({ title, at, alertMinutesBefore: 0 }));
}

/**
 * Replaces the deadline reminders inside the caller's transaction. While the deadline is the same
 * as in `previousDocument`, they keep any changes that the user made to them.
 */
export async function syncDeadlineReminders(
  context,
  connection,
  caseId,
  previousDocument,
  document,
) {
  if (getReminderTitle(previousDocument) !== getReminderTitle(document)) {
    await replaceLinkedReminders(
      context,
      connection,
      caseId,
      { linkedType: 'document', linkedId: document.id },
      listDeadlineReminders(context, document),
    );
  }
}

/** Runs after a commit. Asks for notification permission only if `document` has alerts to come. */
export function reconcileDeadlineAlerts(context, document) {
  return reconcileNotifications(context, {
    requestPermission: listDeadlineReminders(context, document).length > 0,
  });
}

/** Resolves to the document's next unfinished reminder, or undefined. */
export async function getNextReminder(context, caseId, documentId) {
  const [reminder] = await context.database.read((connection) =>
    reminderRepository.listRecords(connection, caseId, {
      where: 'linkedId = ? AND NOT done AND at > ?',
      parameters: [documentId, getTimestamp(context)],
      limit: 1,
    }),
  );
  return reminder;
}

async function writeDecisionChanges(context, connection, caseId, decision, fields) {
  const changes = createChanges(context, fields);
  const changedDecision = { ...decision, ...changes };
  await documentRepository.updateRecord(connection, caseId, decision.id, changes);
  await syncDeadlineReminders(context, connection, caseId, decision, changedDecision);
  return changedDecision;
}

/** `input` is `{ decisionStage, noticeDate, customDeadlineDate, hasDeadlineReminders }`. */
export async function updateDecisionStage(context, caseId, documentId, input) {
  assertCanEdit(context);
  const changedDecision = await context.database.write(async (connection) => {
    const decision = await documentRepository.getRecord(connection, caseId, documentId);
    const fields = parseDocument({ ...decision, ...input }, getToday(context));
    return writeDecisionChanges(context, connection, caseId, decision, fields);
  });
  await reconcileDeadlineAlerts(context, changedDecision);
}

/**
 * Ends a decision's reconsideration deadline inside the caller's transaction. Does nothing when
 * the document is deleted or has no such deadline. The caller reconciles notifications.
 */
export async function markReconsiderationRequested(context, connection, caseId, documentId) {
  const decision = await documentRepository.findDocument(connection, caseId, documentId);
  if (decision?.deadlineType === 'reconsideration') {
    await writeDecisionChanges(context, connection, caseId, decision, {
      decisionStage: 'reconsiderationRequested',
      deadlineType: null,
      deadlineDate: null,
    });
  }
}

/**
 * Reverses `markReconsiderationRequested` inside the caller's transaction, given the `id`,
 * `documentDate` and `deadlineDate` that the decision had. Does nothing at any other stage.
 */
export async function undoReconsiderationRequest(context, connection, caseId, previous) {
  const decision = await documentRepository.findDocument(connection, caseId, previous.id);
  if (decision?.decisionStage === 'reconsiderationRequested') {
    const customDeadlineDate =
      decision.documentDate === previous.documentDate ? previous.deadlineDate : null;
    const fields = parseDocument(
      { ...decision, decisionStage: 'received', customDeadlineDate },
      getToday(context),
    );
    await writeDecisionChanges(context, connection, caseId, decision, fields);
  }
}
