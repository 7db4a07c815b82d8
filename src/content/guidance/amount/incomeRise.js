import { RATES } from '../../rateText.js';
import { CHANGE_LIMIT, REPORT_CHANGES_URL } from '../sharedText.js';

export const INCOME_RISE_ARTICLE = {
  id: 'income-rise',
  icon: 'trending-up',
  title: 'The other parent is earning more',
  summary: 'When a pay rise or new job changes the amount, and how to raise it.',
  audience: 'receiver',
  keywords: [
    'pay rise',
    'new job',
    'promotion',
    'higher salary',
    'wages',
    'overtime',
    'bonus',
    'back pay',
    'backdated',
    'increase',
  ],
  relatedTemplates: ['changeOfCircumstances'],
  linksToCalculator: true,
  supportEntryIds: ['gingerbread', 'one-parent-families-scotland'],
  source: { label: 'Changes you need to report (GOV.UK)', url: REPORT_CHANGES_URL },
  body: `
The Child Maintenance Service (CMS) normally uses the paying parent's income from the latest tax year that HMRC holds. A pay rise can therefore take a long time to reach your payments.

The service switches to current income when that is at least ${RATES.incomeChange} higher than the HMRC figure. If the HMRC figure was nil, any income is enough. A smaller rise is picked up at a later [annual review](article:annual-review), once it appears in the tax records.

${CHANGE_LIMIT}

## Can it be backdated?

Sometimes. If the service had told the paying parent in writing to report a rise and they didn't, the new amount can run from the day their income changed. A decision that favoured someone because they misstated or withheld a fact can be corrected at any time.

## What to do

1. Find the income figure and its tax year on your latest decision letter.
2. Tell the service what you know: the employer, the job, roughly when it began and how you know. You don't need to have their payslips.
3. Ask it to check their current income, and whether they had a duty to report the rise.
4. Ask for the decision in writing, even if the answer is no.
5. If you disagree, [ask for a mandatory reconsideration](article:reconsideration).

Rent, dividends and interest are [dealt with separately](article:unearned-income). A new partner's income never counts.

## What to keep

- Messages in which they mention the job or the pay.
- Public information, such as a job advert with a salary. Don't open their post or accounts.
- The date you told the service, and who you spoke to.
`,
};
