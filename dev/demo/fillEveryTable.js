import { createEmptyDraft } from '../../src/domain/pack/packSchemas.js';
import { createCase } from '../../src/services/caseService.js';
import { buildPack } from '../../src/services/packBuildService.js';
import { savePackDraft } from '../../src/services/packDraftService.js';
import { getPackChoices } from '../../src/services/packSelectionService.js';
import { getToday } from '../../src/services/recordStamps.js';
import { loadDemoCase } from './loadDemoCase.js';

/** Saves two cases, and at least one row in every table, through the app's own services. */
export async function fillEveryTable(context) {
  await createCase(context, {
    nickname: 'Tŷ Łukasz',
    role: 'receiver',
    children: [{ name: 'Zoë', dateOfBirth: '2016-02-29' }],
  });
  const { id: caseId } = await loadDemoCase(context, { yearCount: 1 });
  const draft = {
    ...createEmptyDraft(getToday(context)),
    purpose: 'appeal',
    statement: 'An invented statement.',
  };
  const { suggestedItemRefs: itemRefs } = await getPackChoices(context, caseId, draft);
  await buildPack(context, caseId, { ...draft, itemRefs });
  await savePackDraft(context, caseId, { ...draft, itemRefs });
}
