import {
  resolveOutdatedBody,
  saveLetterBody,
  saveLetterDetails,
  startLetter,
} from '../../../src/services/letterDraftService.js';
import { deleteLetter, exportLetter } from '../../../src/services/letterService.js';
import { saveProfile } from '../../../src/services/profileService.js';
import { markLetterSent, markLetterUnsent } from '../../../src/services/sentLetterService.js';
import { describePlanGating } from '../../support/describePlanGating.js';
import { addCompleteDraft, TEST_PROFILE } from '../../support/letterFixtures.js';
import { TEST_TODAY } from '../../support/testContext.js';

const DRAFT_OPERATIONS = [
  [saveLetterDetails, (letter) => letter.fields],
  [saveLetterBody, () => 'My own words'],
  [resolveOutdatedBody, () => ({ replacesBody: true })],
  [markLetterSent, () => ({ sentDate: TEST_TODAY, chaseDate: null })],
  [markLetterUnsent, () => undefined],
  [exportLetter, () => undefined],
  [deleteLetter, () => undefined],
];

describePlanGating(
  'startLetter',
  async ({ context, caseId }) =>
    () =>
      startLetter(context, caseId, { templateKey: 'complaint' }),
);

for (const [runOperation, getInput] of DRAFT_OPERATIONS) {
  describePlanGating(runOperation.name, async (fixture) => {
    await saveProfile(fixture.context, { ...TEST_PROFILE, reference: '121' });
    const letter = await addCompleteDraft(fixture, 'complaint');
    return () => runOperation(fixture.context, fixture.caseId, letter.id, getInput(letter));
  });
}
