/**
 * What a pack can be for. `scheduleTypes`, `documentKinds` and `letterKeys` choose its suggested
 * items, `packName` names it in the app, `coverTitle` heads the PDF, and `prompts` help with the
 * statement.
 */
export const PACK_PURPOSES = {
  sharedCare: {
    label: 'Show shared care',
    description: 'The nights the children stay',
    icon: 'moon',
    packName: 'Shared care pack',
    coverTitle: 'Evidence of shared care',
    scheduleTypes: ['nights'],
    documentKinds: ['decision', 'evidence'],
    letterKeys: ['sharedCareCover', 'changeOfCircumstances'],
    prompts: [
      'What is the usual pattern of overnight stays, and when did it start?',
      'Is there a court order or a written agreement?',
      'How many nights has the service used, and how many do you expect in the next 12 months?',
    ],
  },
  arrears: {
    label: 'Query payments or arrears',
    description: 'What was due and what was paid',
    icon: 'cash',
    packName: 'Payments pack',
    coverTitle: 'Evidence of payments and arrears',
    scheduleTypes: ['payments', 'calls'],
    documentKinds: ['received', 'evidence'],
    letterKeys: ['arrearsQuery'],
    prompts: [
      'What balance has the service given you, and on what date?',
      'Which payments were missed, short, late or not counted?',
      'What would you like the service to do?',
    ],
  },
  reconsideration: {
    label: 'Challenge a decision',
    description: 'Mandatory reconsideration',
    icon: 'flag',
    packName: 'Decision challenge',
    coverTitle: 'Evidence for a mandatory reconsideration',
    scheduleTypes: ['nights', 'payments', 'calls'],
    documentKinds: ['decision', 'evidence'],
    letterKeys: ['reconsideration'],
    prompts: [
      'Which decision is it, and what is the date on the letter?',
      'What do you think is wrong, and which item in the pack shows it?',
      'What should the decision be instead?',
    ],
  },
  appeal: {
    label: 'Appeal to a tribunal',
    description: 'The whole story, in order',
    icon: 'library',
    packName: 'Appeal pack',
    coverTitle: 'Evidence for an appeal',
    scheduleTypes: ['chronology', 'nights', 'payments', 'calls'],
    documentKinds: ['decision', 'received', 'evidence'],
    letterKeys: ['reconsideration', 'changeOfCircumstances', 'arrearsQuery', 'sharedCareCover'],
    prompts: [
      'Which decision are you appealing, and when was it reconsidered?',
      'What were the facts on the date of that decision?',
      'What do you ask the tribunal to decide?',
    ],
  },
  complaint: {
    label: 'Make a complaint',
    description: 'Delays, mistakes or poor service',
    icon: 'megaphone',
    packName: 'Complaint pack',
    coverTitle: 'Evidence for a complaint',
    scheduleTypes: ['chronology', 'calls'],
    documentKinds: ['decision', 'received'],
    letterKeys: ['complaint'],
    prompts: [
      'What went wrong, and when?',
      'What were you promised, and by whom?',
      'How has it affected you and the children, and what would put it right?',
    ],
  },
  general: {
    label: 'Something else',
    description: 'For an adviser or your own file',
    icon: 'folder-open',
    packName: 'Records pack',
    coverTitle: 'Child maintenance records',
    scheduleTypes: ['nights', 'payments', 'calls'],
    documentKinds: [],
    letterKeys: [],
    prompts: [
      'Who is this pack for?',
      'What has happened so far?',
      'What would you like the reader to do?',
    ],
  },
};
