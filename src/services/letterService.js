import { getLetterTitle } from '../content/letters/index.js';
import { letterRepository } from '../database/repositories/letterRepository.js';
import { parseInput } from '../domain/errors.js';
import { assertCompleteLetter, createCompleteLetterSchema } from '../domain/letters/letters.js';
import { renderHtmlDocument } from '../pdf/html.js';
import { LETTER_STYLES, renderLetterMarkup } from '../pdf/letterMarkup.js';
import { sharePdf } from './exportService.js';
import { getLetter, updateDraft } from './letterDraftService.js';
import { deleteLinkedReminders } from './linkedReminderService.js';
import { reconcileNotifications } from './notificationService.js';
import { assertCanEdit } from './planService.js';
import { getProfile, saveProfile } from './profileService.js';
import { getToday } from './recordStamps.js';

export function listLetters(context, caseId, limit) {
  return context.database.read((connection) =>
    letterRepository.listSummaries(connection, caseId, limit),
  );
}

/** Returns a message for each missing or invalid detail. A letter with any must not be exported. */
export function listLetterProblems(letter) {
  const result = createCompleteLetterSchema(letter).safeParse({
    ...letter.fields,
    body: letter.body,
  });
  return result.success ? [] : result.error.issues.map((issue) => issue.message);
}

/**
 * Throws the field errors of a draft's details, as they stand today. The first complete sender
 * becomes the profile, which also lets the pack builder recognise those contact details.
 */
export async function checkLetterDetails(context, caseId, letterId) {
  const letter = { ...(await getLetter(context, caseId, letterId)), letterDate: getToday(context) };
  parseInput(createCompleteLetterSchema(letter).omit({ body: true }), letter.fields);
  if ((await getProfile(context)).fullName === '') {
    await saveProfile(context, letter.fields.sender);
  }
}

/** Shares the letter as an A4 PDF. A draft is dated today; a sent letter keeps its date. */
export async function exportLetter(context, caseId, letterId) {
  assertCanEdit(context);
  const storedLetter = await getLetter(context, caseId, letterId);
  const letter =
    storedLetter.status === 'draft'
      ? await updateDraft(context, caseId, letterId, (draft) => {
          assertCompleteLetter(draft);
          return draft;
        })
      : storedLetter;
  const body = renderLetterMarkup(letter, { includesContactDetails: true });
  const bytes = await context.printer.printToPdf(
    renderHtmlDocument({ styles: LETTER_STYLES, body }),
  );
  await sharePdf(context, {
    bytes,
    title: `${getLetterTitle(letter.templateKey)} ${letter.letterDate}`,
  });
}

export async function deleteLetter(context, caseId, letterId) {
  assertCanEdit(context);
  await context.database.write(async (connection) => {
    await deleteLinkedReminders(connection, caseId, [letterId]);
    await letterRepository.deleteRecords(connection, caseId, [letterId]);
  });
  await reconcileNotifications(context);
}
