/** What the paywall says about each `planFeature`. */
export const PLAN_FEATURES = {
  nights: {
    icon: 'moon',
    title: 'Nights',
    summary: 'Each stay, and your shared-care band',
    benefits: [
      'Log an overnight stay in one tap',
      'See your shared-care band as it changes',
      'Keep a separate count for each child',
    ],
  },
  payments: {
    icon: 'cash',
    title: 'Payments',
    summary: 'What was due, paid and still owed',
    benefits: [
      'Record what was due and what was paid',
      'See shortfalls and arrears to the penny',
      'Bring payments in from a bank statement',
    ],
  },
  calls: {
    icon: 'call',
    title: 'Call log',
    summary: 'Who you spoke to, and what they said',
    benefits: [
      'Note who you spoke to, and when',
      'Keep what they said and promised',
      'Get a reminder when it needs chasing',
    ],
  },
  documents: {
    icon: 'folder',
    title: 'Documents',
    summary: 'Decisions and evidence in one place',
    benefits: [
      'Keep letters and evidence together',
      'Add them from your camera or files',
      'See the deadline to challenge a decision',
    ],
  },
  letters: {
    icon: 'mail',
    title: 'Letters',
    summary: 'Written for you, ready to send',
    benefits: [
      'Challenge a decision, or complain',
      'Your details are filled in for you',
      'Edit the wording, then share a PDF',
    ],
  },
  timeline: {
    icon: 'time',
    title: 'Timeline',
    summary: 'Your whole case in date order',
    benefits: [
      'See your whole case in date order',
      'Spot when your shared-care band changed',
      'Filter by the kind of record',
    ],
  },
  pack: {
    icon: 'document-text',
    title: 'Dispute pack',
    summary: 'One PDF for a caseworker or tribunal',
    benefits: [
      'One PDF for a caseworker or tribunal',
      'With your statement and an index',
      'You choose the records that go in',
    ],
  },
};

/** Shown when the paywall opens from no particular feature. */
export const WHOLE_PLAN = {
  title: 'Full access',
  benefits: [
    'Record nights, payments and calls',
    'Keep documents and write letters',
    'Turn it all into one dispute pack',
  ],
};

export const FREE_FEATURES_TEXT =
  'The calculator, guidance, support directory, reminders, app lock and backups need no plan. If a plan ends, you can still read everything you recorded.';
