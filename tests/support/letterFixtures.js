import {
  getLetter,
  saveLetterDetails,
  startLetter,
} from '../../src/services/letterDraftService.js';
import { saveProfile } from '../../src/services/profileService.js';
import { addDocument, DECISION_FIELDS } from './documentFixtures.js';
import { createContextWithCase } from './testContext.js';

export const TEST_PROFILE = {
  fullName: 'Alex Example',
  address: '14 Sample Street\nExampleton',
  postcode: 'zz1 2zz',
};

export const COMPLETE_ANSWERS = {
  reconsideration: { decisionDate: '2027-01-04', reasons: 'The income is wrong.' },
  changeOfCircumstances: {
    changeType: 'income',
    changeDate: '2027-01-04',
    change: 'Hours were cut.',
  },
  complaint: { events: 'No call-back.', effect: 'Lost pay.', remedy: 'An apology.' },
  arrearsQuery: {},
  sharedCareCover: { expectedPattern: 'Alternate weekends.' },
};

export async function createLetterContext(caseFields) {
  const fixture = await createContextWithCase({
    caseFields: { serviceRef: '121000000001', ...caseFields },
  });
  await saveProfile(fixture.context, TEST_PROFILE);
  return fixture;
}

export async function saveAnswers({ context, caseId }, letterId, answers) {
  const { fields } = await getLetter(context, caseId, letterId);
  return saveLetterDetails(context, caseId, letterId, {
    ...fields,
    answers: { ...fields.answers, ...answers },
  });
}

/** Returns a draft with every required answer, and then `answers`. */
export async function addCompleteDraft(fixture, templateKey, answers) {
  const letterId = await startLetter(fixture.context, fixture.caseId, { templateKey });
  return saveAnswers(fixture, letterId, { ...COMPLETE_ANSWERS[templateKey], ...answers });
}

export async function createDraftFixture(templateKey = 'complaint', answers = {}) {
  const fixture = await createLetterContext();
  const letter = await addCompleteDraft(fixture, templateKey, answers);
  return { ...fixture, letter, letterArguments: [fixture.context, fixture.caseId, letter.id] };
}

/** A decision of DECISION_FIELDS and `decisionFields`, with a draft that challenges it. */
export async function createChallengeFixture(decisionFields) {
  const fixture = await createLetterContext();
  const { context, caseId } = fixture;
  const documentId = await addDocument(fixture, { ...DECISION_FIELDS, ...decisionFields });
  const letterId = await startLetter(context, caseId, {
    templateKey: 'reconsideration',
    documentId,
  });
  await saveAnswers(fixture, letterId, { reasons: 'The income is wrong.' });
  return {
    ...fixture,
    documentId,
    letterId,
    decisionArguments: [context, caseId, documentId],
    letterArguments: [context, caseId, letterId],
  };
}
