export const PLAN_MESSAGES = {
  planRequired: 'You need a plan to do this.',
  planExpired: 'Your plan has ended. Renew it to edit or export.',
  planUnconfirmed: 'Connect to the internet so your plan can be confirmed, then try again.',
};
