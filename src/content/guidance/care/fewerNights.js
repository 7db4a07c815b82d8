import { RATES } from '../../rateText.js';
import { CALCULATION_REGULATIONS_URL, WRONG_OR_CHANGED_LIMIT } from '../sharedText.js';

export const FEWER_NIGHTS_ARTICLE = {
  id: 'fewer-nights',
  icon: 'cloudy-night',
  title: 'The children stay away fewer nights than the service counted',
  summary: 'What to do when a shared-care reduction no longer fits.',
  audience: 'receiver',
  keywords: [
    'shared care',
    'overnight stays',
    'cancelled contact',
    'stopped seeing',
    'never has them',
    'missed weekends',
    'access',
    'custody',
    'band',
  ],
  relatedTemplates: ['sharedCareCover', 'changeOfCircumstances'],
  linksToCalculator: true,
  supportEntryIds: ['gingerbread', 'one-parent-families-scotland'],
  source: {
    label: 'Calculation Regulations 2012, regulations 46 and 47',
    url: CALCULATION_REGULATIONS_URL,
  },
  body: `
Your maintenance is reduced when the Child Maintenance Service (CMS) expects a child to stay with the paying parent for ${RATES.sharedCareNights} nights a year or more. The reduction steps up at ${RATES.bandStarts} nights. If those stays aren't happening, you may be getting too little.

The service looks ahead 12 months. It must consider any agreement or court order, and otherwise looks at the past pattern. If you both accept that there is some shared care but disagree on how much, it may assume one night a week until it has better evidence.

${WRONG_OR_CHANGED_LIMIT}

## What counts as a night

The paying parent must be looking after the child and staying at the same address. Daytime visits don't count. Maintenance is owed whether or not they see the child.

## What to do

1. Find the band on your decision letter.
2. Count the nights that each child really spent with the other parent in the last 12 months. List the planned nights that didn't happen too.
3. Check whether the true count falls in a lower band. A few missed nights may change nothing.
4. Tell the service when the pattern changed and what you expect for the next 12 months. If there is an order or agreement, explain how real life differs from it.
5. If there are no overnight stays at all, say so plainly.
6. Ask for the decision in writing. If you disagree, [ask the service to look again](article:reconsideration).

## What to keep

- A diary of nights, filled in as they happen. It is evidence, not proof, so back it up.
- Messages that cancel or change a stay.
- The order or agreement, and school or childcare records.
`,
};
