import { RATES } from '../../rateText.js';
import { CHANGE_LIMIT, REPORT_CHANGES_URL } from '../sharedText.js';

export const INCOME_DROP_ARTICLE = {
  id: 'income-drop',
  icon: 'trending-down',
  title: 'My income has dropped',
  summary: 'When a fall in pay changes what you owe, and why to report it today.',
  audience: 'payer',
  keywords: [
    'lost my job',
    'redundancy',
    'redundant',
    'unemployed',
    'sacked',
    'pay cut',
    'fewer hours',
    'sick pay',
    'earning less',
    'wages',
    'salary',
    "can't afford",
  ],
  relatedTemplates: ['changeOfCircumstances'],
  linksToCalculator: true,
  supportEntryIds: ['moneyhelper', 'stepchange'],
  source: { label: 'Changes you need to report (GOV.UK)', url: REPORT_CHANGES_URL },
  body: `
The Child Maintenance Service (CMS) normally works from an earlier tax year, so it won't know that you are earning less until you tell it. It switches to your current income when that is at least ${RATES.incomeChange} below the HMRC figure in your calculation.

If your case already uses current income, it takes a further ${RATES.incomeChange} move to change it during the year. A smaller fall waits until it shows up at an [annual review](article:annual-review).

${CHANGE_LIMIT}

## What to do

1. Find the income figure on your latest decision letter.
2. Work out your gross income now, before tax and National Insurance and after pension contributions. Compare the two over the same period, such as a week.
3. Report the change straight away, even if you are still waiting for paperwork. Give the date it happened and the reason.
4. Say if you have [started getting a benefit](article:benefits). Different rules may apply.
5. Send the evidence, and ask for the new calculation and its start date in writing.
6. Keep paying until the service changes the amount. Anything you hold back becomes arrears. If you can't pay it all, tell the service before the payment is due.

If maintenance comes straight out of your wages, report a change of job within 7 days.

## When your income recovers

The service may write to say that you must report a rise. Follow the time limit in that letter. If you don't, the higher amount can be backdated to the day your income went up.

## What to keep

- Payslips from before and after the change.
- Your P45, redundancy letter or new contract.
- The date you told the service, and who you spoke to.
`,
};
