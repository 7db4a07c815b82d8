import { RATES } from '../../rateText.js';
import { RECONSIDERATION_LIMIT } from '../sharedText.js';

export const LOW_AMOUNT_ARTICLE = {
  id: 'low-amount',
  icon: 'arrow-down-circle',
  title: `I only get ${RATES.flatRate} a week, or nothing`,
  summary: 'The reasons for a flat or nil rate, and when to question one.',
  audience: 'receiver',
  keywords: [
    'nil rate',
    'nil assessment',
    'zero',
    'flat rate',
    'too low',
    'on benefits',
    'Universal Credit',
    'student',
    'prison',
    'not working',
  ],
  relatedTemplates: ['reconsideration'],
  linksToCalculator: true,
  supportEntryIds: ['gingerbread', 'one-parent-families-scotland'],
  source: {
    label: 'How child maintenance is worked out (GOV.UK)',
    url: 'https://www.gov.uk/how-child-maintenance-is-worked-out',
  },
  body: `
A very low amount usually means that the Child Maintenance Service (CMS) has used the flat rate or the nil rate. Your decision letter should say which, and why.

${RECONSIDERATION_LIMIT}

## Why it happens

The flat rate is ${RATES.flatRate} a week in total, not for each child. It applies when the paying parent's income is from ${RATES.flatFrom} to ${RATES.reducedAbove} a week, or they get [a listed benefit](article:benefits). Overnight stays can also bring a higher rate down to ${RATES.sharedCareMinimum}.

There is nothing to pay when:

- Their income is under ${RATES.flatFrom} a week.
- They get a listed benefit and a child stays with them for ${RATES.sharedCareNights} nights a year or more.
- They are exempt, for example because they are in prison. Being a student isn't an exemption by itself.

## What to do

1. Check the reason against what you know.
2. If they work and get Universal Credit, tell the service. That benefit brings the flat rate only when they have no earnings.
3. If they have started work, ask the service to check [their current income](article:income-rise). When the HMRC figure is nil, any income is enough for a new look.
4. If they get a benefit such as State Pension and also have income of over ${RATES.incomeOnFlatRate} a week, ask about a variation.
5. If the nights are wrong, [send your own record](article:fewer-nights).
6. If the decision was wrong when it was made, [ask the service to look again](article:reconsideration). Otherwise, report a change.

Even a nil case is looked at again at each annual review. Maintenance that you receive doesn't reduce your benefits.

## What to keep

Keep the decision letter, a record of overnight stays, and any messages about their work.
`,
};
