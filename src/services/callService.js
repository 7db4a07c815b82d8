import { callRepository } from '../database/repositories/callRepository.js';
import { reminderRepository } from '../database/repositories/reminderRepository.js';
import { getFollowUpTitle } from '../domain/calls/callLabels.js';
import { createCallSchema } from '../domain/calls/callSchema.js';
import { addDaysToDay, toTimestamp } from '../domain/dates.js';
import { parseInput } from '../domain/errors.js';
import { deleteLinkedReminders, replaceLinkedReminders } from './linkedReminderService.js';
import { reconcileNotifications } from './notificationService.js';
import { assertCanEdit } from './planService.js';
import { createChanges, createRecord, getTimestamp, getToday } from './recordStamps.js';

const DEFAULT_FOLLOW_UP_DAY_COUNT = 7;
const DEFAULT_FOLLOW_UP_TIME = '10:00';

const NOTE_FIELD_NAMES = ['at', 'staffName', 'department', 'summary'];

/**
 * Returns `{ calls, hasCalls }`. `calls` match `searchText`, latest first, and each has its
 * `followUpReminder` or null. `hasCalls` ignores the search.
 */
export function getCallLog(context, caseId, searchText, limit) {
  return context.database.read(async (connection) => {
    const calls = await callRepository.searchRecords(connection, caseId, searchText, limit);
    const followUpIds = calls.filter((call) => call.followUp).map(({ id }) => id);
    const reminders = await reminderRepository.listGenerated(connection, caseId, followUpIds);
    const remindersByCallId = new Map(reminders.map((reminder) => [reminder.linkedId, reminder]));
    return {
      calls: calls.map((call) => ({
        ...call,
        followUpReminder: remindersByCallId.get(call.id) ?? null,
      })),
      hasCalls: calls.length > 0 || (await callRepository.countRecords(connection, caseId)) > 0,
    };
  });
}

/** Returns the editor's values for the call, or for a new call when `callId` is null. */
export async function getCallInput(context, caseId, callId) {
  const followUpDay = addDaysToDay(getToday(context), DEFAULT_FOLLOW_UP_DAY_COUNT);
  const followUpAt = toTimestamp(followUpDay, DEFAULT_FOLLOW_UP_TIME);
  if (!callId) {
    const at = getTimestamp(context);
    return { at, staffName: '', department: '', summary: '', followUp: false, followUpAt };
  }
  return context.database.read(async (connection) => {
    const call = await callRepository.getRecord(connection, caseId, callId);
    const [reminder] = await reminderRepository.listGenerated(connection, caseId, [callId]);
    return {
      at: call.at,
      staffName: call.staffName ?? '',
      department: call.department ?? '',
      summary: call.summary,
      followUp: call.followUp,
      followUpAt: reminder?.at ?? followUpAt,
    };
  });
}

function replaceFollowUp(context, connection, caseId, callId, fields) {
  const reminders = fields.followUp
    ? [{ title: getFollowUpTitle(fields), at: fields.followUpAt }]
    : [];
  const link = { linkedType: 'call', linkedId: callId };
  return replaceLinkedReminders(context, connection, caseId, link, reminders);
}

/** Keeps a title that the user changed. Only a new time reopens the reminder and alerts again. */
function getFollowUpChanges(reminder, storedCall, fields) {
  const hasCustomTitle = reminder.title !== getFollowUpTitle(storedCall);
  const isSameTime = reminder.at === fields.followUpAt;
  return {
    title: hasCustomTitle ? reminder.title : getFollowUpTitle(fields),
    at: fields.followUpAt,
    done: reminder.done && isSameTime,
    notificationId: isSameTime ? reminder.notificationId : null,
  };
}

/** The pack reports `updatedAt` as an edit to the call's notes, so a follow-up alone keeps it. */
function getCallChanges(context, storedCall, fields) {
  const isNoteEdited = NOTE_FIELD_NAMES.some((name) => fields[name] !== storedCall[name]);
  return isNoteEdited ? createChanges(context, fields) : { followUp: fields.followUp };
}

/** Returns the new call's ID. With `input.followUp`, a reminder is set for `input.followUpAt`. */
export async function createCall(context, caseId, input) {
  assertCanEdit(context);
  const fields = parseInput(createCallSchema(getToday(context)), input);
  const call = createRecord(context, fields);
  await context.database.write(async (connection) => {
    await callRepository.insertRecords(connection, caseId, [call]);
    await replaceFollowUp(context, connection, caseId, call.id, fields);
  });
  await reconcileNotifications(context, { requestPermission: fields.followUp });
  return call.id;
}

export async function updateCall(context, caseId, callId, input) {
  assertCanEdit(context);
  const fields = parseInput(createCallSchema(getToday(context)), input);
  await context.database.write(async (connection) => {
    const storedCall = await callRepository.getRecord(connection, caseId, callId);
    const [reminder] = await reminderRepository.listGenerated(connection, caseId, [callId]);
    const callChanges = getCallChanges(context, storedCall, fields);
    await callRepository.updateRecord(connection, caseId, callId, callChanges);
    if (reminder && fields.followUp) {
      const changes = createChanges(context, getFollowUpChanges(reminder, storedCall, fields));
      await reminderRepository.updateRecord(connection, caseId, reminder.id, changes);
    } else {
      await replaceFollowUp(context, connection, caseId, callId, fields);
    }
  });
  await reconcileNotifications(context, { requestPermission: fields.followUp });
}

export async function deleteCall(context, caseId, callId) {
  assertCanEdit(context);
  await context.database.write(async (connection) => {
    await deleteLinkedReminders(connection, caseId, [callId]);
    await callRepository.deleteRecords(connection, caseId, [callId]);
  });
  await reconcileNotifications(context);
}
