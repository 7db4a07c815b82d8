import { addDaysToDay } from '../../src/domain/dates.js';
import {
  getLetter,
  saveLetterDetails,
  startLetter,
} from '../../src/services/letterDraftService.js';
import { markLetterSent } from '../../src/services/sentLetterService.js';
import { getProfile, saveProfile } from '../../src/services/profileService.js';

const DEMO_PROFILE = {
  fullName: 'Alex Example',
  address: '14 Sample Street\nExampleton',
  postcode: 'ZZ1 2ZZ',
  phone: '07700 900123',
  email: 'alex@example.com',
};

const COMPLAINT_ANSWERS = {
  events: 'I was promised a call-back twice, a month apart. Neither came.',
  effect: 'I have taken unpaid time off work to phone, and still do not know where I stand.',
  remedy: 'An apology, and a written answer within 15 working days.',
};

const SHARED_CARE_ANSWERS = {
  expectedPattern: 'The same as in the last 12 months.',
  agreement: 'We agreed the pattern in writing at mediation.',
};

async function writeDraft(context, caseId, templateKey, answers) {
  const letterId = await startLetter(context, caseId, { templateKey });
  const { fields } = await getLetter(context, caseId, letterId);
  await saveLetterDetails(context, caseId, letterId, {
    ...fields,
    answers: { ...fields.answers, ...answers },
  });
  return letterId;
}

export async function insertDemoLetters(context, { caseRecord, today, yearCount }) {
  if ((await getProfile(context)).fullName === '') {
    await saveProfile(context, DEMO_PROFILE);
  }
  for (let yearIndex = 0; yearIndex < yearCount; yearIndex += 1) {
    const letterId = await writeDraft(context, caseRecord.id, 'complaint', COMPLAINT_ANSWERS);
    const sentDate = addDaysToDay(today, -75 - 365 * yearIndex);
    await markLetterSent(context, caseRecord.id, letterId, { sentDate, chaseDate: null });
  }
  const isPayer = caseRecord.role === 'payer';
  await writeDraft(
    context,
    caseRecord.id,
    isPayer ? 'sharedCareCover' : 'arrearsQuery',
    isPayer ? SHARED_CARE_ANSWERS : {},
  );
}
