import { deleteCall, updateCall } from '../../../src/services/callService.js';
import { describePlanGating } from '../../support/describePlanGating.js';
import { addTestCall, CALL_INPUT } from '../../support/reminderFixtures.js';

describePlanGating(
  'createCall',
  ({ context, caseId }) =>
    () =>
      addTestCall(context, caseId),
);

describePlanGating('updateCall', async ({ context, caseId }) => {
  const callId = await addTestCall(context, caseId);
  return () => updateCall(context, caseId, callId, CALL_INPUT);
});

describePlanGating('deleteCall', async ({ context, caseId }) => {
  const callId = await addTestCall(context, caseId);
  return () => deleteCall(context, caseId, callId);
});
