import { COMPLAINTS_AND_APPEALS_URL, RECONSIDERATION_PERIOD } from '../sharedText.js';

export const ARREARS_DISPUTE_ARTICLE = {
  id: 'arrears-dispute',
  icon: 'wallet',
  title: "I disagree with my arrears or can't afford them",
  summary: 'How to check the debt, prove what you paid and agree a plan.',
  audience: 'payer',
  keywords: [
    'back pay',
    'backdated',
    'debt',
    'already paid',
    'overpaid',
    'repayment plan',
    'hardship',
    'struggling',
    'owe',
    'balance',
  ],
  relatedTemplates: ['arrearsQuery'],
  linksToCalculator: false,
  supportEntryIds: ['stepchange', 'national-debtline', 'samaritans'],
  source: { label: 'Complaints and appeals (GOV.UK)', url: COMPLAINTS_AND_APPEALS_URL },
  body: `
Arrears can come from missed payments, from a backdated decision, or from payments that the Child Maintenance Service (CMS) has no record of. Find out which it is, because each has a different remedy.

A tribunal can look at a wrong calculation. It can't hear an appeal about the balance, or about whether you can afford it.

> **Time limit:** Reply by the date on the arrears letter, before enforcement starts. To challenge a calculation, the service must receive your request within ${RECONSIDERATION_PERIOD} of the date on the letter.

## What to do if the figure is wrong

1. Ask for a written breakdown of every amount due, payment, fee and adjustment.
2. Compare it with your bank statements, one month at a time.
3. Send proof of each payment that is missing from the list.
4. If the weekly amount is wrong, [ask for a mandatory reconsideration](article:reconsideration).
5. If the service won't correct the balance, [make a complaint](article:complaint).

## What to do if you can't afford it

The service aims to clear arrears within two years, and may ask for up to 40% of your net income. Plans can be negotiated.

1. Write a budget that shows your income and essential spending. A free debt adviser can help.
2. Offer an amount that you can keep up, and ask for the plan in writing.
3. Report it if [your income has dropped](article:income-drop).

Keep up the regular maintenance meanwhile. If you stop, the service can [take money from your wages or bank](article:deduction-orders) and add charges.

## What to keep

- Bank statements, and receipts for anything paid in cash.
- Every schedule and arrears letter.
- Your budget, your offer and the reply.

Debt can feel overwhelming. You can talk to Samaritans about it, however bad things seem.
`,
};
