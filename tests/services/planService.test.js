import {
  assertCanEdit,
  getCurrentAccess,
  listProducts,
  purchasePlan,
  refreshEntitlement,
  restorePlan,
} from '../../src/services/planService.js';
import { loadAppState } from '../../src/services/settingsService.js';
import { insertPayment } from '../support/caseRecords.js';
import { createContextWithCase, createTestContext } from '../support/testContext.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const MONTHLY_ID = 'tallykeep.monthly';

async function readEntitlement(context) {
  await loadAppState(context);
  return context.store.getState().settings.entitlement;
}

afterEach(() => jest.useRealTimers());

describe('purchasePlan', () => {
  test('starts a 7-day trial for a new subscriber', async () => {
    const context = await createTestContext({ planState: 'none', now: '2027-01-11T10:00:00Z' });

    await purchasePlan(context, MONTHLY_ID);

    expect(await readEntitlement(context)).toMatchObject({
      state: 'trial',
      productId: MONTHLY_ID,
      expiresAt: '2027-01-18T10:00:00.000Z',
      lastCheckedAt: '2027-01-11T10:00:00.000Z',
    });
  });

  test('gives a returning subscriber a paid plan', async () => {
    const context = await createTestContext({ planState: 'expired' });

    expect(await purchasePlan(context, MONTHLY_ID)).toBe('purchased');
  });

  test.each(['cancelled', 'pending'])('a %s purchase grants nothing', async (sheetOutcome) => {
    const context = await createTestContext({ planState: 'none' });
    context.billing.setBehavior({ sheetOutcome });

    await purchasePlan(context, MONTHLY_ID);

    expect(getCurrentAccess(context)).toBe('locked');
  });

  test("time in the store's sheet is not subject to the timeout", async () => {
    const context = await createTestContext({ planState: 'none' });
    jest.useFakeTimers();
    context.billing.setBehavior({ sheetDurationMs: 120_000 });

    const purchase = purchasePlan(context, MONTHLY_ID);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await purchase).toBe('trialStarted');
  });

  test('a refresh that started earlier does not overwrite the purchase', async () => {
    const context = await createTestContext({ planState: 'none' });
    jest.useFakeTimers();
    context.billing.setBehavior({ delayMs: 10_000 });
    const slowRefresh = refreshEntitlement(context);
    context.billing.setBehavior({});

    await purchasePlan(context, MONTHLY_ID);
    await jest.advanceTimersByTimeAsync(10_000);
    await slowRefresh;

    expect((await readEntitlement(context)).state).toBe('trial');
  });
});

describe('restorePlan', () => {
  test('finds a plan bought on another phone', async () => {
    const context = await createTestContext({ planState: 'none' });
    context.billing.setState('active');

    expect(await restorePlan(context)).toBe('restored');
  });

  test.each(['none', 'expired'])('finds nothing in store state %s', async (planState) => {
    const context = await createTestContext({ planState });

    expect(await restorePlan(context)).toBe('nothingToRestore');
  });

  test('does not report a stored plan as restored when the store returns none', async () => {
    const context = await createTestContext();
    context.billing.getEntitlement = async () => null;

    expect(await restorePlan(context)).toBe('nothingToRestore');
  });
});

describe.each([
  ['listProducts', listProducts],
  ['refreshEntitlement', refreshEntitlement],
  ['purchasePlan', (context) => purchasePlan(context, MONTHLY_ID)],
  ['restorePlan', restorePlan],
])('%s', (name, callStore) => {
  test('leaves the stored entitlement unchanged when the store is unreachable', async () => {
    const context = await createTestContext();
    const expectedEntitlement = await readEntitlement(context);
    context.clock.advanceTime(DAY_MS);
    context.billing.setState('expired');
    context.billing.setBehavior({ errorCode: 'storeUnreachable' });

    await expect(callStore(context)).rejects.toMatchObject({ code: 'storeUnreachable' });

    expect(await readEntitlement(context)).toEqual(expectedEntitlement);
  });

  test('times out after 15 seconds', async () => {
    const context = await createTestContext();
    jest.useFakeTimers();
    context.billing.setBehavior({ delayMs: 15_001 });

    const result = callStore(context).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toBe('storeTimeout');
  });
});

describe('assertCanEdit', () => {
  test('requires a plan for records that are viewable without one', async () => {
    const { context, caseId } = await createContextWithCase({ planState: 'none' });
    await insertPayment(context, caseId);
    await loadAppState(context);

    expect(() => assertCanEdit(context)).toThrow(expect.objectContaining({ code: 'planRequired' }));
  });

  test('passes six days after the last confirmation', async () => {
    const context = await createTestContext();
    context.clock.advanceTime(6 * DAY_MS);

    expect(() => assertCanEdit(context)).not.toThrow();
  });

  test('reports an unconfirmed plan after eight days', async () => {
    const context = await createTestContext();
    context.clock.advanceTime(8 * DAY_MS);

    expect(() => assertCanEdit(context)).toThrow(
      expect.objectContaining({ code: 'planUnconfirmed' }),
    );
  });

  test('passes again once a refresh confirms the plan on a clock that was set back', async () => {
    const context = await createTestContext();
    context.clock.advanceTime(-30 * DAY_MS);

    await refreshEntitlement(context);

    expect(() => assertCanEdit(context)).not.toThrow();
  });
});
