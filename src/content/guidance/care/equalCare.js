import { RATES } from '../../rateText.js';
import { CALCULATION_REGULATIONS_URL, WRONG_OR_CHANGED_LIMIT } from '../sharedText.js';

export const EQUAL_CARE_ARTICLE = {
  id: 'equal-care',
  icon: 'people',
  title: 'We share care equally',
  summary: 'Why equal day-to-day care is a separate test from counting nights.',
  audience: 'both',
  keywords: [
    '50/50',
    '50 50',
    'fifty fifty',
    'half the time',
    'joint custody',
    'week on week off',
    'shared care',
    'day-to-day care',
    'Child Benefit',
    'main carer',
  ],
  relatedTemplates: ['reconsideration'],
  linksToCalculator: false,
  supportEntryIds: ['citizens-advice', 'shared-parenting-scotland'],
  source: {
    label: 'Calculation Regulations 2012, regulation 50',
    url: CALCULATION_REGULATIONS_URL,
  },
  body: `
A parent has to pay through the Child Maintenance Service (CMS) only if they give less day-to-day care than the parent who applied. If care really is equal, neither is the paying parent and nothing is due, whatever each of you earns.

Equal nights aren't the same as equal care. At ${RATES.topBandNights} nights or more, the reduced or basic rate is halved and a further ${RATES.topBandDeduction} a week comes off for each such child, but at least ${RATES.sharedCareMinimum} is still due. Nights are only one part of the equal care test.

The service presumes that the parent who gets Child Benefit gives more of the care. Evidence can show otherwise.

${WRONG_OR_CHANGED_LIMIT}

## What to do

1. Write out a normal fortnight, and the school holidays, for each child.
2. Note who does the everyday work: school runs, meals, homework, appointments, days off sick and arranging childcare.
3. If you think care is equal, tell the service that you are asking about equal day-to-day care, and not only shared care.
4. If you think you do more, answer with the same kind of detail. Don't rely on Child Benefit alone.
5. Ask for a written decision that deals with day-to-day care. If you disagree, [ask the service to look again](article:reconsideration), and then [appeal](article:appeal).

Payments stay due until the decision is changed.

## What to keep

- The court order or parenting plan, and a diary of what really happens.
- Letters from the school, nursery, doctor and dentist that show who they deal with.
- Records of childcare, clubs and clothes that you arranged.
- Messages in which you divide up the jobs.
`,
};
