import { RATES } from '../../rateText.js';
import {
  CALCULATION_REGULATIONS_URL,
  SHARED_CARE_BAND_LIST,
  WRONG_OR_CHANGED_LIMIT,
} from '../sharedText.js';

export const MORE_NIGHTS_ARTICLE = {
  id: 'more-nights',
  icon: 'moon',
  title: 'My children stay more nights than the service counted',
  summary: 'How nights are counted, and the evidence that moves a band.',
  audience: 'payer',
  keywords: [
    'shared care',
    'overnight stays',
    'sleepovers',
    'weekends',
    'holidays',
    'contact',
    'access',
    'custody',
    'band',
    'reduction',
  ],
  relatedTemplates: ['sharedCareCover', 'changeOfCircumstances'],
  linksToCalculator: true,
  supportEntryIds: ['both-parents-matter', 'shared-parenting-scotland'],
  source: {
    label: 'Calculation Regulations 2012, regulations 46 and 47',
    url: CALCULATION_REGULATIONS_URL,
  },
  body: `
On the reduced and basic rates, maintenance falls once a child stays with you for ${RATES.sharedCareNights} nights a year:

${SHARED_CARE_BAND_LIST}

The Child Maintenance Service (CMS) decides how many nights are expected in the next 12 months. It must consider any agreement or court order, and otherwise looks at the past pattern. If you both accept that care is shared but the evidence is thin or disputed, it may assume one night a week.

${WRONG_OR_CHANGED_LIMIT}

## What counts as a night

You must be looking after the child, and both of you must stay at the same address. It needn't be your home, so holidays count. Daytime visits don't. A night in hospital or at boarding school goes to whoever would have had the child.

## What to do

1. Count each child's nights for the last 12 months, including school holidays.
2. Check whether your count is in a different band from the one on your letter. Extra nights inside the same band change nothing.
3. Write down the pattern that you expect for the next 12 months.
4. Send the service the count, the pattern and your evidence. Say whether its decision was wrong at the time or the pattern has changed since.
5. Keep paying the current amount until you have a new decision.

If you do as much of the day-to-day care as the other parent, read about [equal care](article:equal-care).

## What to keep

- A diary of nights, filled in as they happen. It is evidence, not proof, so back it up.
- The court order or written agreement.
- Messages about handovers, school records and travel bookings.
`,
};
