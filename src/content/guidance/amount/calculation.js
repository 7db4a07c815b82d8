import { RATES } from '../../rateText.js';
import { RECONSIDERATION_LIMIT, SHARED_CARE_BAND_LIST } from '../sharedText.js';

export const CALCULATION_ARTICLE = {
  id: 'calculation',
  icon: 'calculator',
  title: 'How the amount is worked out',
  summary: 'The formula, step by step, and what to do if a figure is wrong.',
  audience: 'both',
  keywords: [
    'how much',
    'formula',
    'calculator',
    'percentage',
    'rates',
    'gross income',
    'basic rate',
    'reduced rate',
    'too high',
    'too low',
  ],
  relatedTemplates: ['reconsideration'],
  linksToCalculator: true,
  supportEntryIds: ['citizens-advice', 'nacsa'],
  source: {
    label: 'How child maintenance is worked out (GOV.UK)',
    url: 'https://www.gov.uk/how-child-maintenance-is-worked-out',
  },
  body: `
The Child Maintenance Service (CMS) uses one formula for everyone. It starts from the paying parent's gross weekly income: before tax and National Insurance, but after pension contributions. It ignores the receiving parent's income, a new partner's income, rent and bills.

${RECONSIDERATION_LIMIT}

## Which rate applies

- **Nil:** income under ${RATES.flatFrom} a week.
- **Flat:** ${RATES.flatRate} a week, on income up to ${RATES.reducedAbove} or on [certain benefits](article:benefits).
- **Reduced:** ${RATES.flatRate} plus a share of the income over ${RATES.reducedAbove}, while income is under ${RATES.basicFrom}.
- **Basic:** from ${RATES.basicFrom}. It is ${RATES.basicPercents[0]} for one child, ${RATES.basicPercents[1]} for two and ${RATES.basicPercents[2]} for three or more.
- **Basic plus:** the part above ${RATES.basicPlusAbove} is charged at ${RATES.basicPlusPercents[0]}, ${RATES.basicPlusPercents[1]} or ${RATES.basicPlusPercents[2]} instead.

Income above ${RATES.incomeCap} a week is left out, though the receiving parent can ask a court for more.

## What lowers it

On the reduced and basic rates, the amount falls if the paying parent supports [other children](article:other-children). It also falls when a child stays with them for enough nights a year:

${SHARED_CARE_BAND_LIST}

Overnight stays never take these rates below ${RATES.sharedCareMinimum} a week.

## What to do

1. Find the income, the number of children and the nights on your decision letter.
2. Put the same figures into the calculator. A gap of a few pence may just be rounding.
3. If a figure was wrong when the service decided, [ask it to look again](article:reconsideration).
4. If a figure was right then but has changed since, report the change instead.

## What to keep

Keep every page of the decision letter, including the breakdown, and whatever shows the right figure.
`,
};
