import { CALCULATION_REGULATIONS_URL, RECONSIDERATION_PERIOD } from '../sharedText.js';

export const LATE_RECONSIDERATION_ARTICLE = {
  id: 'late-reconsideration',
  icon: 'hourglass',
  title: `I missed the ${RECONSIDERATION_PERIOD}`,
  summary: 'Late requests, and the mistakes that can be corrected at any time.',
  audience: 'both',
  keywords: [
    'too late',
    'out of time',
    'missed deadline',
    'late mandatory reconsideration',
    'extension',
    'official error',
    'any time revision',
    'old decision',
    'never got the letter',
  ],
  relatedTemplates: ['reconsideration'],
  linksToCalculator: false,
  supportEntryIds: ['citizens-advice', 'nacsa'],
  source: {
    label: 'Calculation Regulations 2012, regulations 14 and 15',
    url: CALCULATION_REGULATIONS_URL,
  },
  body: `
You may still be able to have the decision changed. The Child Maintenance Service (CMS) can accept a late request for a [mandatory reconsideration](article:reconsideration), and some mistakes have no time limit at all.

> **Time limit:** Ask now. The longer the delay, the stronger your reasons must be. Don't count on any fixed amount of extra time.

## Asking for more time

You need to show special circumstances that made it impracticable to ask in time. A serious illness or a bereavement might be examples, but the service decides each case. If it refuses more time, you can't ask for it again for that decision, so give all your reasons the first time.

## When there is no time limit

A decision can be corrected at any time if:

- It came from an official error by the Department for Work and Pensions, which runs the service, or by HMRC.
- It favoured someone who misstated or withheld a fact.
- HMRC has since amended the income figure.
- The person named isn't the child's parent.
- It was a default decision, made without enough information.

## What to do

1. Identify the decision by its date, and say what is wrong with it.
2. If one of the grounds above applies, name it.
3. Explain the delay with dates. Cover the whole time up to today.
4. Send evidence for both the mistake and the delay.
5. If your circumstances have also changed, report that separately today. A change usually counts only from the day you report it.
6. If the service refuses, get advice quickly on whether you can still [appeal](article:appeal).

Payments stay due in the meantime.

## What to keep

- The decision letter, and anything that shows when it reached you.
- Medical letters or other proof of what held you up.
- Your request, with proof of posting.
`,
};
