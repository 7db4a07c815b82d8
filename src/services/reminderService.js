import { callRepository } from '../database/repositories/callRepository.js';
import { caseRepository } from '../database/repositories/caseRepository.js';
import { reminderRepository } from '../database/repositories/reminderRepository.js';
import { addDaysToDay, toTimestamp } from '../domain/dates.js';
import { parseInput } from '../domain/errors.js';
import { hasSameAlertTime } from '../domain/reminders/notificationPlan.js';
import { createReminderSchema } from '../domain/reminders/reminderSchema.js';
import { switchCase } from './caseService.js';
import { reconcileNotifications } from './notificationService.js';
import { createChanges, createRecord, getToday } from './recordStamps.js';
import { assertLinkExists, findLinkTarget } from './reminderLinkService.js';

const DEFAULT_TIME = '09:00';

function isFollowUp({ isManual, linkedType }) {
  return !isManual && linkedType === 'call';
}

/**
 * Returns `{ values, isManual, isFollowUp }` for the editor, with a new reminder's values when
 * `reminderId` is null. `values.link` is a link target or null.
 */
export async function getReminderInput(context, caseId, reminderId) {
  if (!reminderId) {
    const at = toTimestamp(addDaysToDay(getToday(context), 1), DEFAULT_TIME);
    const values = { title: '', at, alertMinutesBefore: 0, link: null, done: false };
    return { values, isManual: true, isFollowUp: false };
  }
  return context.database.read(async (connection) => {
    const reminder = await reminderRepository.getRecord(connection, caseId, reminderId);
    const { title, at, alertMinutesBefore, done, isManual } = reminder;
    const link = await findLinkTarget(connection, caseId, reminder);
    return {
      values: { title, at, alertMinutesBefore, link, done },
      isManual,
      isFollowUp: isFollowUp(reminder),
    };
  });
}

async function getLinkColumns(connection, caseId, link) {
  if (link === null) {
    return { linkedType: null, linkedId: null };
  }
  await assertLinkExists(connection, caseId, link);
  return link;
}

/** Returns the new reminder's ID. Reminders are free, so no function here checks the plan. */
export async function createReminder(context, caseId, input) {
  const { link, ...fields } = parseInput(createReminderSchema(context.clock.now()), input);
  const reminderId = await context.database.write(async (connection) => {
    const linkColumns = await getLinkColumns(connection, caseId, link);
    const reminder = createRecord(context, { ...fields, ...linkColumns, isManual: true });
    await reminderRepository.insertRecords(connection, caseId, [reminder]);
    return reminder.id;
  });
  await reconcileNotifications(context, { requestPermission: true });
  return reminderId;
}

/** A generated reminder keeps its link, whatever `input.link` is. */
export async function updateReminder(context, caseId, reminderId, input) {
  await context.database.write(async (connection) => {
    const stored = await reminderRepository.getRecord(connection, caseId, reminderId);
    const schema = createReminderSchema(context.clock.now(), stored.at);
    const { link, ...fields } = parseInput(schema, input);
    const linkColumns = stored.isManual ? await getLinkColumns(connection, caseId, link) : {};
    const notificationId = hasSameAlertTime(stored, fields) ? stored.notificationId : null;
    const changes = createChanges(context, { ...fields, ...linkColumns, notificationId });
    await reminderRepository.updateRecord(connection, caseId, reminderId, changes);
  });
  await reconcileNotifications(context, { requestPermission: !input.done });
}

export async function setReminderDone(context, caseId, reminderId, done) {
  await context.database.write((connection) =>
    reminderRepository.updateRecord(
      connection,
      caseId,
      reminderId,
      createChanges(context, { done }),
    ),
  );
  await reconcileNotifications(context);
}

/** Deleting a call's follow-up reminder also clears that call's `followUp`, keeping its `updatedAt`. */
export async function deleteReminder(context, caseId, reminderId) {
  await context.database.write(async (connection) => {
    const reminder = await reminderRepository.getRecord(connection, caseId, reminderId);
    await reminderRepository.deleteRecords(connection, caseId, [reminderId]);
    if (isFollowUp(reminder)) {
      await callRepository.updateRecord(connection, caseId, reminder.linkedId, { followUp: false });
    }
  });
  await reconcileNotifications(context);
}

/** Switches to the case that holds the reminder. Resolves to false when no case does. */
export async function activateReminderCase(context, reminderId) {
  const reminder = await context.database.read(async (connection) => {
    const cases = await caseRepository.listCases(connection);
    const matches = await Promise.all(
      cases.map(({ id }) => reminderRepository.findRecord(connection, id, reminderId)),
    );
    return matches.find(Boolean);
  });
  if (!reminder) {
    return false;
  }
  await switchCase(context, reminder.caseId);
  return true;
}
