import { DEFAULT_RECIPIENT, LETTER_TEMPLATES } from '../content/letters/index.js';
import { caseRepository } from '../database/repositories/caseRepository.js';
import { documentRepository } from '../database/repositories/documentRepository.js';
import { letterRepository } from '../database/repositories/letterRepository.js';
import { profileRepository } from '../database/repositories/profileRepository.js';
import { parseInput } from '../domain/errors.js';
import { linkDecision } from '../domain/letters/letterDecision.js';
import {
  assertDraft,
  composeLetterBody,
  draftBodySchema,
  isBodyEdited,
} from '../domain/letters/letters.js';
import { toContactValues } from '../domain/letters/profileSchema.js';
import { getFirstPaymentDay, getLetterFacts } from './letterFactsService.js';
import { assertCanEdit } from './planService.js';
import { createChanges, createRecord, getToday } from './recordStamps.js';

/** A draft reflects the edits made to its decision since the draft was saved. */
export async function readLetter(connection, caseId, letterId) {
  const letter = await letterRepository.getRecord(connection, caseId, letterId);
  if (letter.status !== 'draft' || !letter.fields.decision) {
    return letter;
  }
  const document = await documentRepository.findDocument(
    connection,
    caseId,
    letter.fields.decision.id,
  );
  return document?.kind === 'decision'
    ? { ...letter, fields: linkDecision(letter.fields, document) }
    : letter;
}

export function getLetter(context, caseId, letterId) {
  return context.database.read((connection) => readLetter(connection, caseId, letterId));
}

async function composeCurrentBody(context, caseId, letter) {
  return composeLetterBody(letter, await getLetterFacts(context, caseId, letter));
}

async function getLastUsedReference(connection, caseId) {
  const [letter] = await letterRepository.listRecords(connection, caseId, {
    where: "fields ->> '$.reference' <> ''",
    order: 'letterDate DESC, updatedAt DESC',
    limit: 1,
  });
  return letter?.fields.reference ?? '';
}

async function getInitialFields(connection, caseId, { templateKey, documentId, today }) {
  const profile = await profileRepository.getProfile(connection);
  const { serviceRef } = await caseRepository.getCase(connection, caseId);
  const firstPaymentDay = await getFirstPaymentDay(connection, caseId);
  const fields = {
    sender: toContactValues(profile),
    reference: serviceRef ?? profile.reference ?? (await getLastUsedReference(connection, caseId)),
    recipient: DEFAULT_RECIPIENT,
    decision: null,
    answers: LETTER_TEMPLATES[templateKey].getDefaultAnswers?.({ today, firstPaymentDay }) ?? {},
  };
  return templateKey === 'reconsideration' && documentId
    ? linkDecision(fields, await documentRepository.getRecord(connection, caseId, documentId))
    : fields;
}

/** Starts a draft and returns its ID. A decision that already has a draft gets that draft. */
export async function startLetter(context, caseId, { templateKey, documentId }) {
  assertCanEdit(context);
  const today = getToday(context);
  const existingDraft =
    documentId &&
    (await context.database.read((connection) =>
      letterRepository.findDecisionDraft(connection, caseId, documentId),
    ));
  if (existingDraft && templateKey === 'reconsideration') {
    return existingDraft.id;
  }
  const fields = await context.database.read((connection) =>
    getInitialFields(connection, caseId, { templateKey, documentId, today }),
  );
  const body = await composeCurrentBody(context, caseId, {
    templateKey,
    letterDate: today,
    fields,
  });
  const letter = createRecord(context, {
    templateKey,
    letterDate: today,
    fields: { ...fields, composedBody: body },
    body,
    status: 'draft',
  });
  await context.database.write((connection) =>
    letterRepository.insertRecords(connection, caseId, [letter]),
  );
  return letter.id;
}

/**
 * Returns `{ letter, isOutdated }`. A draft is outdated when the details or records behind its text
 * have changed; the text itself stays as it was saved.
 */
export async function getLetterState(context, caseId, letterId) {
  const letter = await getLetter(context, caseId, letterId);
  const isOutdated =
    letter.status === 'draft' &&
    (await composeCurrentBody(context, caseId, letter)) !== letter.fields.composedBody;
  return { letter, isOutdated };
}

/** Saves what `changeLetter` makes of the draft. A changed draft is dated today. */
export async function updateDraft(context, caseId, letterId, changeLetter) {
  assertCanEdit(context);
  const draft = await getLetter(context, caseId, letterId);
  assertDraft(draft);
  const changedDraft = await changeLetter({ ...draft, letterDate: getToday(context) });
  await context.database.write((connection) =>
    letterRepository.updateRecord(
      connection,
      caseId,
      letterId,
      createChanges(context, changedDraft),
    ),
  );
  return changedDraft;
}

async function rebaseOnCurrentBody(context, caseId, letter, { replacesBody }) {
  const composedBody = await composeCurrentBody(context, caseId, letter);
  return {
    ...letter,
    body: replacesBody ? composedBody : letter.body,
    fields: { ...letter.fields, composedBody },
  };
}

/** The body follows the details until the user edits it, and is never overwritten after that. */
export function saveLetterDetails(
  context,
  caseId,
  letterId,
  { sender, reference, recipient, answers },
) {
  return updateDraft(context, caseId, letterId, (draft) => {
    const letter = { ...draft, fields: { ...draft.fields, sender, reference, recipient, answers } };
    return isBodyEdited(draft)
      ? letter
      : rebaseOnCurrentBody(context, caseId, letter, { replacesBody: true });
  });
}

export function saveLetterBody(context, caseId, letterId, body) {
  return updateDraft(context, caseId, letterId, (draft) => ({
    ...draft,
    ...parseInput(draftBodySchema, { body }),
  }));
}

/** Ends the outdated state, by rewriting the text (`replacesBody`) or by keeping it. */
export function resolveOutdatedBody(context, caseId, letterId, { replacesBody }) {
  return updateDraft(context, caseId, letterId, (draft) =>
    rebaseOnCurrentBody(context, caseId, draft, { replacesBody }),
  );
}
