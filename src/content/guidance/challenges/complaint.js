import { COMPLAINTS_AND_APPEALS_URL, RECONSIDERATION_PERIOD } from '../sharedText.js';

export const COMPLAINT_ARTICLE = {
  id: 'complaint',
  icon: 'chatbox-ellipses',
  title: 'Making a complaint and taking it further',
  summary: 'Four stages, from your caseworker to the Ombudsman.',
  audience: 'both',
  keywords: [
    'complain',
    'poor service',
    'rude',
    'delay',
    'lost documents',
    'wrong advice',
    'compensation',
    'Independent Case Examiner',
    'ICE',
    'ombudsman',
    'MP',
  ],
  relatedTemplates: ['complaint'],
  linksToCalculator: false,
  supportEntryIds: ['child-maintenance-service', 'citizens-advice'],
  source: { label: 'Complaints and appeals (GOV.UK)', url: COMPLAINTS_AND_APPEALS_URL },
  body: `
A complaint is about how the Child Maintenance Service (CMS) has treated you: delays, lost papers, wrong advice or a failure to act.

It can't change a calculation, and it doesn't pause the ${RECONSIDERATION_PERIOD} for a [mandatory reconsideration](article:reconsideration). If both the amount and the service are wrong, do both.

> **Time limit:** You have 6 months from the final response to go to the Independent Case Examiner. For the Ombudsman, contact an MP within about 12 months of learning of the problem.

## What to do

1. **Complain to the service.** Write to your caseworker or their manager, with the heading "Complaint". It aims to acknowledge this in 2 working days and resolve it in 15. Those are targets, not rights.
2. **Ask for a senior review.** If you aren't satisfied, ask for the complaint to be escalated, and for a final response in writing.
3. **Go to the Independent Case Examiner.** Enclose the final response. [See how on GOV.UK](https://www.gov.uk/complain-independent-case-examiner), or write to PO Box 209, Bootle, L20 7WA.
4. **Ask an MP** to refer it to the Parliamentary and Health Service Ombudsman. You can't go there directly. In Northern Ireland, the last stage is the Northern Ireland Public Services Ombudsman.

## What to say

Give your reference, then list what happened in date order. Say how it affected you and the children, and exactly what you want done. Short and factual works best.

If your complaint is upheld, you should get an apology and have the mistake put right. The service may also make a payment to say sorry, but it doesn't have to.

## What to keep

- A log of calls, with dates, names and promises.
- Your complaint and every reply, especially the final response.
- Receipts for any costs. You can also [ask for your records](article:records).
`,
};
