import * as fc from 'fast-check';
import { getPlanAccess } from '../../src/domain/plan/planAccess.js';
import { describeOffer, describePlanStatus } from '../../src/domain/plan/planLabels.js';
import { getSavingPercent } from '../../src/domain/plan/planProducts.js';

const LAST_CHECKED_AT = '2027-01-11T10:00:00.000Z';

function getAccessAt(state, time) {
  return getPlanAccess({ state, lastCheckedAt: LAST_CHECKED_AT }, new Date(time));
}

describe('getPlanAccess', () => {
  test.each([
    ['none', 'locked'],
    ['trial', 'full'],
    ['active', 'full'],
    ['grace', 'full'],
    ['expired', 'expired'],
  ])('a freshly confirmed state %s gives %s access', (state, expectedAccess) => {
    expect(getAccessAt(state, LAST_CHECKED_AT)).toBe(expectedAccess);
  });

  test.each([
    ['just under 7 days later', '2027-01-18T09:59:59.999Z', 'full'],
    ['exactly 7 days later', '2027-01-18T10:00:00.000Z', 'unconfirmed'],
    ['with the clock corrected back an hour', '2027-01-11T09:00:00.000Z', 'full'],
    ['with the clock set back two days', '2027-01-09T10:00:00.000Z', 'unconfirmed'],
  ])('an active plan %s', (description, time, expectedAccess) => {
    expect(getAccessAt('active', time)).toBe(expectedAccess);
  });

  test('no plan with records gives unsubscribed access', () => {
    expect(getPlanAccess({ state: 'none' }, new Date(), { hasRecords: true })).toBe('unsubscribed');
  });

  test('a plan that was never confirmed does not allow editing', () => {
    expect(getPlanAccess({ state: 'active', lastCheckedAt: null }, new Date())).toBe('unconfirmed');
  });

  test('no clock value makes a current plan expired', () => {
    fc.assert(
      fc.property(fc.constantFrom('trial', 'active', 'grace'), fc.date(), (state, now) => {
        expect(['full', 'unconfirmed']).toContain(getAccessAt(state, now));
      }),
    );
  });

  test('no clock value unlocks a missing or expired plan', () => {
    fc.assert(
      fc.property(fc.constantFrom('none', 'expired'), fc.date(), (state, now) => {
        expect(getAccessAt(state, now)).not.toBe('full');
      }),
    );
  });
});

describe('getSavingPercent', () => {
  const monthly = { period: 'month', priceMicros: 5_000_000 };

  test.each([
    [40_000_000, 33],
    [40_300_000, 32],
    [70_000_000, 0],
  ])('%d micros a year against £5 a month saves %d percent', (priceMicros, expectedPercent) => {
    const yearly = { period: 'year', priceMicros };

    expect(getSavingPercent(yearly, [monthly, yearly])).toBe(expectedPercent);
  });

  test('there is no saving without a monthly product', () => {
    const yearly = { period: 'year', priceMicros: 40_000_000 };

    expect(getSavingPercent(yearly, [yearly])).toBe(0);
  });
});

describe('plan wording', () => {
  const product = { displayPrice: '€5,99', period: 'month', trial: null };

  test("a one-week trial reads as 7 days, followed by the store's price", () => {
    const text = describeOffer({ ...product, trial: { count: 1, unit: 'week' } }, 'App Store');

    expect(text).toContain('Free for 7 days, then €5,99 a month.');
  });

  test('an offer without a trial mentions none', () => {
    expect(describeOffer(product, 'App Store')).not.toMatch(/free|trial/i);
  });

  test.each([
    [{ state: 'trial', willRenew: true }, 'Free until Mon 18 Jan 2027.'],
    [{ state: 'active', willRenew: true }, 'Paid until Mon 18 Jan 2027.'],
    [{ state: 'active', willRenew: false }, "Ends on Mon 18 Jan 2027 and won't renew."],
    [{ state: 'active', expiresAt: null }, 'Renews automatically until you cancel.'],
  ])('the status of %j is "%s"', (fields, expectedDetail) => {
    const entitlement = { expiresAt: '2027-01-18T12:00:00.000Z', ...fields };

    expect(describePlanStatus(entitlement, 'full').detail).toBe(expectedDetail);
  });
});
