import { getLetterTitle } from '../content/letters/index.js';
import { letterRepository } from '../database/repositories/letterRepository.js';
import { toTimestamp } from '../domain/dates.js';
import { parseInput } from '../domain/errors.js';
import { getChallengedDecision } from '../domain/letters/letterDecision.js';
import {
  assertCompleteLetter,
  assertDraft,
  createSentLetterSchema,
} from '../domain/letters/letters.js';
import { markReconsiderationRequested, undoReconsiderationRequest } from './decisionService.js';
import { readLetter } from './letterDraftService.js';
import { replaceLinkedReminders } from './linkedReminderService.js';
import { reconcileNotifications } from './notificationService.js';
import { assertCanEdit } from './planService.js';
import { createChanges, getToday } from './recordStamps.js';

const CHASE_REMINDER_TIME = '09:00';

function replaceChaseReminder(context, connection, letter, chaseDate) {
  const title = `Chase your ${getLetterTitle(letter.templateKey).toLowerCase()}`;
  return replaceLinkedReminders(
    context,
    connection,
    letter.caseId,
    { linkedType: 'letter', linkedId: letter.id },
    chaseDate ? [{ title, at: toTimestamp(chaseDate, CHASE_REMINDER_TIME) }] : [],
  );
}

/** Records `sentDate`, fixes the text and ends a challenged decision's deadline. */
export async function markLetterSent(context, caseId, letterId, input) {
  assertCanEdit(context);
  await context.database.write(async (connection) => {
    const draft = await readLetter(connection, caseId, letterId);
    assertDraft(draft);
    const schema = createSentLetterSchema(draft, getToday(context));
    const { sentDate, chaseDate } = parseInput(schema, input);
    const letterDate = draft.letterDate < sentDate ? draft.letterDate : sentDate;
    assertCompleteLetter({ ...draft, letterDate });
    await letterRepository.updateRecord(
      connection,
      caseId,
      letterId,
      createChanges(context, { status: 'final', fields: draft.fields, letterDate, sentDate }),
    );
    await replaceChaseReminder(context, connection, draft, chaseDate);
    const decision = getChallengedDecision(draft.fields);
    if (decision) {
      await markReconsiderationRequested(context, connection, caseId, decision.id);
    }
  });
  await reconcileNotifications(context, { requestPermission: input.chaseDate !== null });
}

/** Reverses `markLetterSent`, so a challenged decision gets its deadline and reminders back. */
export async function markLetterUnsent(context, caseId, letterId) {
  assertCanEdit(context);
  await context.database.write(async (connection) => {
    const letter = await readLetter(connection, caseId, letterId);
    if (letter.status === 'draft') {
      return;
    }
    await letterRepository.updateRecord(
      connection,
      caseId,
      letterId,
      createChanges(context, { status: 'draft', sentDate: null }),
    );
    await replaceChaseReminder(context, connection, letter, null);
    const decision = getChallengedDecision(letter.fields);
    if (decision) {
      await undoReconsiderationRequest(context, connection, caseId, decision);
    }
  });
  await reconcileNotifications(context);
}
