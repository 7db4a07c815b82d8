import { RATES } from '../../rateText.js';
import { COMPLAINTS_AND_APPEALS_URL, RECONSIDERATION_PERIOD } from '../sharedText.js';

export const ARREARS_TOTAL_ARTICLE = {
  id: 'arrears-total',
  icon: 'receipt',
  title: "The total I'm owed looks wrong",
  summary: 'How to check the arrears balance against your own records.',
  audience: 'receiver',
  keywords: [
    'arrears balance',
    'statement',
    'breakdown',
    'back pay',
    'backdated',
    'debt disappeared',
    'written off',
    'overpayment',
  ],
  relatedTemplates: ['arrearsQuery'],
  linksToCalculator: false,
  supportEntryIds: ['citizens-advice', 'gingerbread'],
  source: { label: 'Complaints and appeals (GOV.UK)', url: COMPLAINTS_AND_APPEALS_URL },
  body: `
Your total and the one from the Child Maintenance Service (CMS) can differ without anyone being dishonest. The usual reasons are:

- A new decision was backdated, which changed what was due in the past.
- Missed Direct Pay payments were never reported, so the service doesn't know about them.
- A payment was counted twice, or put against the wrong period.
- On Collect and Pay, ${RATES.receiverFee} is taken off before the money reaches you.
- Your total includes money missed under a private arrangement, which the service can't collect.

> **Time limit:** You can query a balance at any time. If a new calculation caused the change, the service must receive your challenge within ${RECONSIDERATION_PERIOD} of the date on the letter.

## What to do

1. Ask the service for a written breakdown of every amount due, payment, fee and adjustment.
2. Make your own list from the payment schedules and your bank statements.
3. Compare the two, one month at a time, and mark each line that differs.
4. Send the service those lines with the statements that support them. Ask it to correct the balance or explain each one.
5. If the weekly amount itself is wrong, [ask for a mandatory reconsideration](article:reconsideration).
6. If the balance is still wrong, [make a complaint](article:complaint). A tribunal can't hear an appeal about an arrears balance.

The service needs your written consent before it accepts part of the arrears as a final settlement. Get advice before you agree.

## What to keep

- Every decision letter and schedule, including those that were replaced.
- Bank statements for the whole period.
- Each statement from the service with its date, so that you can show when the balance moved.
`,
};
