import { discardPackDraft, savePackDraft } from '../../../src/services/packDraftService.js';
import { copyPackToDraft, deletePack, sharePack } from '../../../src/services/packService.js';
import { describePlanGating } from '../../support/describePlanGating.js';
import { buildTestPack, createTestDraft } from '../../support/packFixtures.js';

const PACK_FIELDS = { itemRefs: [{ type: 'calls' }] };

describePlanGating('buildPack', (fixture) => () => buildTestPack(fixture, PACK_FIELDS));

for (const changeDraft of [savePackDraft, discardPackDraft]) {
  describePlanGating(
    changeDraft.name,
    ({ context, caseId }) =>
      () =>
        changeDraft(context, caseId, createTestDraft()),
  );
}

for (const operation of [sharePack, copyPackToDraft, deletePack]) {
  describePlanGating(operation.name, async (fixture) => {
    const pack = await buildTestPack(fixture, PACK_FIELDS);
    return () => operation(fixture.context, fixture.caseId, pack.id);
  });
}
