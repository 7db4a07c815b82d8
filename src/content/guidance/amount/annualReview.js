import { RATES } from '../../rateText.js';
import { CALCULATION_REGULATIONS_URL, RECONSIDERATION_LIMIT } from '../sharedText.js';

export const ANNUAL_REVIEW_ARTICLE = {
  id: 'annual-review',
  icon: 'calendar',
  title: 'The annual review changed the amount',
  summary: 'Why it moves each year, and how to check the new figure.',
  audience: 'both',
  keywords: [
    'yearly review',
    'gone up',
    'gone down',
    'increase',
    'decrease',
    'new schedule',
    'HMRC',
    'tax year',
    'bonus',
    'pension',
  ],
  relatedTemplates: ['reconsideration'],
  linksToCalculator: true,
  supportEntryIds: ['citizens-advice', 'nacsa'],
  source: {
    label: 'Calculation Regulations 2012, regulations 19 to 23',
    url: CALCULATION_REGULATIONS_URL,
  },
  body: `
Once a year, on the anniversary of the day your case started, the Child Maintenance Service (CMS) works the amount out again. It asks HMRC for the paying parent's income in the latest tax year available and puts that into the formula.

At a review, the new HMRC figure is used however small the change. The amount can go up or down. Because the figure looks backwards, it may include overtime or a job that has since ended, or miss a recent pay rise.

${RECONSIDERATION_LIMIT}

## When today's income is used instead

Current income replaces the HMRC figure when the two differ by ${RATES.incomeChange} or more of that figure. If your case already runs on current income and it hasn't changed for 11 months, the service may ask for fresh proof.

## What to do

1. Check which tax year the letter uses. If you pay, compare it with your P60 or tax return.
2. Check the number of children, other children and nights. Old details can be carried forward.
3. If you pay into a pension outside your payroll, ask the service to deduct it and send proof. This isn't automatic.
4. Run the letter's figures through the calculator.
5. If something is wrong, [ask for a mandatory reconsideration](article:reconsideration). If current income is ${RATES.incomeChange} or more away from the HMRC figure, say so.
6. Update any standing order from the date on the new schedule. The new amount is due while you challenge it.

## What to keep

- This year's letter and last year's, with both payment schedules.
- The P60, tax return or recent payslips, if the income is yours.
- Pension statements that show what was paid in.
`,
};
