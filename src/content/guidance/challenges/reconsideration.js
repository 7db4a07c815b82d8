import {
  COMPLAINTS_AND_APPEALS_URL,
  RECONSIDERATION_LIMIT,
  RECONSIDERATION_PERIOD,
} from '../sharedText.js';

export const RECONSIDERATION_ARTICLE = {
  id: 'reconsideration',
  icon: 'refresh-circle',
  title: 'Asking the service to look at a decision again',
  summary: 'Mandatory reconsideration: the first step in any challenge.',
  audience: 'both',
  keywords: [
    'mandatory reconsideration',
    'MR',
    'revision',
    'challenge',
    'dispute',
    'disagree',
    'wrong decision',
    'mistake',
    'deadline',
    'time limit',
  ],
  relatedTemplates: ['reconsideration'],
  linksToCalculator: true,
  supportEntryIds: ['child-maintenance-service', 'citizens-advice'],
  source: { label: 'Complaints and appeals (GOV.UK)', url: COMPLAINTS_AND_APPEALS_URL },
  body: `
If you think that a decision by the Child Maintenance Service (CMS) is wrong, either parent can ask it to look again. This is called a mandatory reconsideration. You must go through it before you can appeal.

${RECONSIDERATION_LIMIT}

Some guides say one month, but the law says ${RECONSIDERATION_PERIOD}. If your letter gives a different date, follow that. If the time has already passed, [ask anyway](article:late-reconsideration).

## Is it the right route?

Use it when the decision was wrong at the time it was made, such as the wrong income, nights or number of children. If something has changed since, report a change instead. For delays or poor service, [make a complaint](article:complaint). A complaint doesn't change the calculation or pause the time limit.

## What to do

1. Check the letter's figures in the calculator, so that you know what a correction would mean.
2. Ask by phone or letter. If time is short, phone first and then confirm in writing.
3. Use the words "mandatory reconsideration". Give your reference and the date of the decision.
4. Say what is wrong and what the right facts are.
5. Send copies of your evidence. Don't miss the deadline waiting for a document: say that it will follow.
6. Ask for the result in writing. You need that notice to [appeal](article:appeal).

Payments stay due while the service looks again.

## Where to send it

Use the address on your letter. In England, Wales and Scotland, the general address is Child Maintenance Service 21, Mail Handling Site A, Wolverhampton, WV98 2BU.

## What to keep

- The decision letter and a copy of your request.
- Proof of posting, or the date, time and name from your call.
- The notice that gives the result.
`,
};
