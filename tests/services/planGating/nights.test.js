import { undoNightChange } from '../../../src/services/nightChanges.js';
import { confirmPlannedNights, toggleNight } from '../../../src/services/nightLogService.js';
import { applyPattern } from '../../../src/services/nightPatternService.js';
import { describePlanGating } from '../../support/describePlanGating.js';
import {
  createPatternInput,
  logConsecutiveNights,
  saveChoices,
} from '../../support/nightFixtures.js';

const DATE = '2027-01-08';

describePlanGating('logNights', (fixture) => () => logConsecutiveNights(fixture, DATE, 2));

describePlanGating('toggleNight', ({ context, caseId }) => {
  return () => toggleNight(context, caseId, DATE);
});

describePlanGating('saveNightDetails', (fixture) => {
  return () => saveChoices(fixture, { fromDay: DATE, choices: ['user'] });
});

describePlanGating('confirmPlannedNights', ({ context, caseId }) => {
  return () => confirmPlannedNights(context, caseId, { stayedDates: [DATE] });
});

describePlanGating('applyPattern', (fixture) => {
  return () => applyPattern(fixture.context, fixture.caseId, createPatternInput(fixture));
});

describePlanGating('undoNightChange', async ({ context, caseId }) => {
  const change = await toggleNight(context, caseId, DATE);
  return () => undoNightChange(context, caseId, change);
});
