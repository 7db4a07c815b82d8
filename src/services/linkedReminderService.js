// These run inside the caller's transaction. The caller reconciles notifications after the commit.
import { reminderRepository } from '../database/repositories/reminderRepository.js';
import { createRecord } from './recordStamps.js';

function isSameReminder(first, second) {
  return first.title === second.title && first.at === second.at;
}

/**
 * Makes `reminders` (`{ title, at, alertMinutesBefore }`) the generated reminders of a record. One
 * with an unchanged title and time keeps its ID and done state. Manual reminders are unaffected.
 */
export async function replaceLinkedReminders(context, connection, caseId, link, reminders) {
  const storedReminders = await reminderRepository.listGenerated(connection, caseId, [
    link.linkedId,
  ]);
  const staleIds = storedReminders
    .filter((stored) => !reminders.some((reminder) => isSameReminder(reminder, stored)))
    .map(({ id }) => id);
  const newRecords = reminders
    .filter((reminder) => !storedReminders.some((stored) => isSameReminder(reminder, stored)))
    .map(({ title, at, alertMinutesBefore = 0 }) =>
      createRecord(context, {
        ...link,
        title,
        at,
        alertMinutesBefore,
        isManual: false,
        done: false,
      }),
    );
  await reminderRepository.deleteRecords(connection, caseId, staleIds);
  await reminderRepository.insertRecords(connection, caseId, newRecords);
}

/** Deletes generated and manual reminders alike, for when the linked records are deleted. */
export function deleteLinkedReminders(connection, caseId, linkedIds) {
  return reminderRepository.deleteLinked(connection, caseId, linkedIds);
}
