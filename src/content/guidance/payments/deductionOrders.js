import { RATES } from '../../rateText.js';

export const DEDUCTION_ORDERS_ARTICLE = {
  id: 'deduction-orders',
  icon: 'cash',
  title: 'Money is being taken from my wages or bank',
  summary: 'Deduction orders, their limits, and the short time to object.',
  audience: 'payer',
  keywords: [
    'DEO',
    'deduction from earnings order',
    'attachment of earnings',
    'employer',
    'payslip',
    'salary',
    'frozen account',
    'lump sum order',
    'regular deduction order',
  ],
  relatedTemplates: ['arrearsQuery'],
  linksToCalculator: false,
  supportEntryIds: ['national-debtline', 'stepchange', 'nacsa'],
  source: {
    label: 'Collection and Enforcement Regulations 1992',
    url: 'https://www.legislation.gov.uk/uksi/1992/1989',
  },
  body: `
The Child Maintenance Service (CMS) can take maintenance and arrears from your wages or bank account without going to court first.

> **Time limit:** You have 28 days to appeal a deduction from earnings order, or 56 if you live abroad. You have 14 days to object to an interim lump sum order, counting the day it is served. For any other bank order, act at once: the order states the limit.

## From your wages

A deduction from earnings order (DEO) tells your employer to pay the service. You must be left with at least 60% of your net pay, though your employer can take an extra £1 for its costs. The service charges you ${RATES.earningsOrderFee} for the order.

You can appeal to the magistrates' court, or the sheriff in Scotland. The only grounds are that the order is defective, that the money isn't earnings, or that there is good reason not to use this method.

## From your bank

A regular deduction order takes repeated amounts, up to 40% of your gross weekly income, and costs you ${RATES.regularOrderFee}. A lump sum order takes a set sum for arrears, and costs you ${RATES.lumpSumOrderFee}. Joint accounts can be reached. An appeal goes to a court.

## What to do

1. Read the order, note its date and get advice straight away.
2. Ask the service for a breakdown, and [check the arrears](article:arrears-dispute).
3. Check each payslip against the order. Ask the service when to stop any standing order, so that you don't pay twice.
4. If money in the account belongs to someone else, tell the service and send proof.
5. If the weekly amount is wrong, [challenge it separately](article:reconsideration).
6. While you pay from your wages, report a change of job within 7 days.

## What to keep

Keep the order and its envelope, your payslips and your bank statements.
`,
};
