import { RATES } from '../../rateText.js';
import { CALCULATION_REGULATIONS_URL } from '../sharedText.js';

export const BENEFITS_ARTICLE = {
  id: 'benefits',
  icon: 'card',
  title: "I've started getting benefits",
  summary: 'Which benefits mean the flat rate, and which make no difference.',
  audience: 'payer',
  keywords: [
    'Universal Credit',
    'UC',
    'JSA',
    'jobseeker',
    'ESA',
    'PIP',
    'DLA',
    'State Pension',
    'retired',
    'carer',
    'flat rate',
    'unemployed',
  ],
  relatedTemplates: ['changeOfCircumstances'],
  linksToCalculator: true,
  supportEntryIds: ['citizens-advice', 'moneyhelper'],
  source: {
    label: 'Calculation Regulations 2012, regulation 44',
    url: CALCULATION_REGULATIONS_URL,
  },
  body: `
Some benefits move you to the flat rate of ${RATES.flatRate} a week, however many children are in the case. If you get one of them and a child stays with you for ${RATES.sharedCareNights} nights a year or more, you pay nothing to that household.

> **Time limit:** Report it now. The change runs from the day a listed benefit starts or ends, but the old amount is expected until the Child Maintenance Service (CMS) makes a new decision.

## Benefits that count

Paid to you or your partner:

- Universal Credit, but only if you have no earnings.
- Income Support or Pension Credit.
- Income-based Jobseeker's Allowance or income-related Employment and Support Allowance.

Paid to you:

- State Pension, Carer's Allowance, Scottish Carer Support Payment or Maternity Allowance.
- Contribution-based Jobseeker's Allowance or Employment and Support Allowance.
- Some less common ones, such as industrial injuries benefit, widowed parent's benefits and war pensions.

Personal Independence Payment, Disability Living Allowance, Child Benefit and Housing Benefit don't count. If you work and get Universal Credit, the normal formula applies to your earnings.

## What to do

1. Tell the service which benefit it is, who gets it and when it began.
2. Tell it how many nights the children stay with you.
3. Ask for the new calculation in writing, and check its start date.
4. Check your benefit statement. Maintenance can be taken straight from a benefit, with a collection fee on top. Make sure you aren't paying twice.
5. Report it again when the benefit stops or you start earning, so that arrears don't build up.

Any arrears from before the benefit are still owed.

## What to keep

Keep the award letter, each statement that shows a deduction, and a record of overnight stays.
`,
};
