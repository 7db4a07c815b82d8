import { createBillingAdapters } from '../../src/platform/billing/createBillingAdapters.js';

describe('a build without the native module', () => {
  test.each(['getProducts', 'getEntitlement', 'purchase', 'restore'])(
    '%s reports that the store is unavailable',
    async (functionName) => {
      const { billing } = createBillingAdapters();

      await expect(billing[functionName]()).rejects.toMatchObject({ code: 'storeUnavailable' });
    },
  );

  test('subscribing and unsubscribing do nothing', () => {
    const { billing } = createBillingAdapters();

    expect(billing.subscribe(() => {})).not.toThrow();
  });
});
