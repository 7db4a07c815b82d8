import { COMPLAINTS_AND_APPEALS_URL } from '../sharedText.js';

export const APPEAL_ARTICLE = {
  id: 'appeal',
  icon: 'library',
  title: 'Appealing to a tribunal',
  summary: 'How to take a decision to an independent judge.',
  audience: 'both',
  keywords: [
    'appeal',
    'SSCS2',
    'First-tier Tribunal',
    'hearing',
    'judge',
    'bundle',
    'evidence',
    'Upper Tribunal',
    'reconsideration refused',
    'deadline',
  ],
  relatedTemplates: [],
  linksToCalculator: false,
  supportEntryIds: ['citizens-advice', 'nacsa'],
  source: { label: 'Complaints and appeals (GOV.UK)', url: COMPLAINTS_AND_APPEALS_URL },
  body: `
If you still disagree after a [mandatory reconsideration](article:reconsideration), either parent can appeal to a tribunal. It is independent of the Child Maintenance Service (CMS).

It can look at a calculation, a variation, or a refusal to change one. It can't deal with an arrears balance or whether you can afford to pay. Disputes about [parentage](article:parentage) go to a court.

> **Time limit:** The tribunal must receive your appeal within 1 month of the date the reconsideration notice was sent. If you are late, appeal at once and give your reasons. It may not be accepted.

## What to do

1. Get form SSCS2 from GOV.UK. [Northern Ireland](article:courts-and-nations) has its own form and appeals service.
2. Say what is wrong with the decision and what it should have been.
3. Choose whether to attend the hearing. Attending lets you answer questions.
4. Enclose the reconsideration notice, and send it all to the address on the form.
5. Read the response from the service when it comes. You have 1 month from when it was sent to reply.
6. Send your evidence in date order, with numbered pages and an index.

Payments stay due while you wait.

## The other parent sees your evidence

The tribunal copies the papers to both parents. You can ask it to withhold your address or your child's. Ask when you appeal, and check every page yourself for addresses, schools and workplaces.

## If you lose

Ask for written reasons within 1 month. A further appeal to the Upper Tribunal needs those reasons, permission and an error of law. Disagreeing with the result isn't enough.

## What to keep

- The decision letter and the reconsideration notice.
- A copy of the form, with proof of posting.
- Everything that the tribunal sends you.
`,
};
