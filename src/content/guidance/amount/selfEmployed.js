import { RATES } from '../../rateText.js';
import { CALCULATION_REGULATIONS_URL, RECONSIDERATION_LIMIT } from '../sharedText.js';

export const SELF_EMPLOYED_ARTICLE = {
  id: 'self-employed',
  icon: 'hammer',
  title: "I'm self-employed, or the service guessed my income",
  summary: 'How profit is counted, and how to replace an estimate or default rate.',
  audience: 'payer',
  keywords: [
    'sole trader',
    'freelance',
    'contractor',
    'profit',
    'turnover',
    'tax return',
    'self assessment',
    'default maintenance decision',
    'estimated income',
  ],
  relatedTemplates: ['reconsideration'],
  linksToCalculator: true,
  supportEntryIds: ['citizens-advice', 'nacsa'],
  source: {
    label: 'Calculation Regulations 2012, regulations 36 to 49',
    url: CALCULATION_REGULATIONS_URL,
  },
  body: `
If you work for yourself, the Child Maintenance Service (CMS) counts your taxable profit, not your turnover. It normally takes this from the latest tax year that HMRC holds.

Your current income is used instead if it differs from that figure by ${RATES.incomeChange} or more, or if HMRC has no figure. That means the profit for your last completed accounting period, or an estimate if the business is new. A business that has closed counts as nil.

${RECONSIDERATION_LIMIT}

## If the service has guessed

With no usable HMRC figure and little evidence, the service may estimate your income from average pay for your kind of work.

If it has too little information to calculate at all, it can set a default rate: ${RATES.defaultRates[0]} a week for one child, ${RATES.defaultRates[1]} for two and ${RATES.defaultRates[2]} for three or more. A default decision can be revised at any time. So can a decision based on a figure that HMRC later amends. The corrected amount follows your real income, which may be higher than the guess.

## What to do

1. Check whether your letter uses an HMRC figure, current income, an estimate or the default rate.
2. File any tax returns that are outstanding.
3. Send your latest accounts or tax calculation. Point out the profit figure and the period it covers.
4. Ask for any pension contributions that you pay yourself to be deducted, with proof.
5. [Ask for a mandatory reconsideration](article:reconsideration) if the decision was wrong when it was made. Keep paying meanwhile.

## What to keep

- Tax returns and HMRC's tax calculations.
- Accounts, invoices and business bank statements.
- Proof of the date that the business started or closed.
`,
};
