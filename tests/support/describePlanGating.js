import { setPlanState } from '../../dev/node/createNodeContext.js';
import { createContextWithCase } from './testContext.js';

const ALLOWED_STATES = ['trial', 'active', 'grace'];
const REFUSED_STATES = [
  ['none', 'planRequired'],
  ['expired', 'planExpired'],
];

/**
 * Tests a paid operation in all five plan states. `prepareOperation({ context, caseId,
 * caseRecord })` runs with an active plan and returns the operation as a function.
 */
export function describePlanGating(operationName, prepareOperation) {
  async function prepareInState(planState) {
    const fixture = await createContextWithCase();
    const runOperation = await prepareOperation(fixture);
    await setPlanState(fixture.context, planState);
    return runOperation;
  }

  describe(operationName, () => {
    test.each(ALLOWED_STATES)('succeeds in plan state %s', async (planState) => {
      const runOperation = await prepareInState(planState);

      await expect(runOperation().then(() => 'fulfilled')).resolves.toBe('fulfilled');
    });

    test.each(REFUSED_STATES)('is refused in plan state %s', async (planState, code) => {
      const runOperation = await prepareInState(planState);

      await expect(runOperation()).rejects.toMatchObject({ code });
    });
  });
}
