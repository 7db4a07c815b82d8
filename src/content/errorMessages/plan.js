export const PLAN_MESSAGES = {
  planRequired: 'You need a plan to do this.',
  planExpired: 'Your plan has ended. Renew it to edit or export.',
  planUnconfirmed: 'Connect to the internet so your plan can be confirmed, then try again.',
  storeTimeout: 'The store is taking too long to answer. Check your connection, then try again.',
  storeUnreachable: "We couldn't reach the store. Check your connection, then try again.",
  storeRefused:
    "The store didn't accept that. Check that you're signed in, that purchases are allowed on this phone and that your payment details are up to date.",
  storeUnavailable:
    "The store isn't available on this phone just now. Check that you're signed in to it, then try again.",
  purchaseUnconfirmed:
    "The store hasn't confirmed your purchase yet. Don't buy again: wait a minute, then choose Restore purchases.",
  storeLinkFailed: ({ storeName }) =>
    `That didn't open. You'll find the plan in your ${storeName} account, under Subscriptions.`,
  childHasNights: 'Removing a child deletes the nights logged for them, so it needs confirming.',
  lastOpenCase: "This is your only open case, so it can't be archived. Add another case first.",
  caseFilesRemain:
    "The case was deleted, but some of its files couldn't be removed yet. Close Tallykeep and open it again to finish.",
};
