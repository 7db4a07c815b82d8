const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

export function getBillingActions({ billing, clock }) {
  return {
    Working: () => billing.setBehavior({}),
    Slow: () => billing.setBehavior({ delayMs: 3000 }),
    'Times out': () => billing.setBehavior({ delayMs: 60_000 }),
    Unreachable: () => billing.setBehavior({ errorCode: 'storeUnreachable' }),
    Refuses: () => billing.setBehavior({ sheetOutcome: 'refused' }),
    'User cancels': () => billing.setBehavior({ sheetOutcome: 'cancelled' }),
    'Needs approval': () => billing.setBehavior({ sheetOutcome: 'pending' }),
    Approve: () => billing.approvePendingPurchase(),
    'Expire now': () => billing.emitStateChange('expired'),
    // A development build runs on the phone's own clock, which cannot be advanced.
    ...(clock.advanceTime && {
      '8 days offline': () => {
        billing.setBehavior({ errorCode: 'storeUnreachable' });
        clock.advanceTime(EIGHT_DAYS_MS);
      },
    }),
  };
}
