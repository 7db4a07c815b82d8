import { RATES } from '../../rateText.js';

export const PAYMENT_METHODS_ARTICLE = {
  id: 'payment-methods',
  icon: 'swap-horizontal',
  title: 'Direct Pay, Collect and Pay, and fees',
  summary: 'The two ways to pay, what each costs, and how to switch.',
  audience: 'both',
  keywords: [
    'charges',
    'collection fee',
    RATES.payerFee,
    RATES.receiverFee,
    'standing order',
    'switch',
    'payment method',
    'reform',
    'new rules',
  ],
  relatedTemplates: ['changeOfCircumstances'],
  linksToCalculator: true,
  supportEntryIds: ['moneyhelper', 'citizens-advice'],
  source: {
    label: 'Child Support Fees Regulations 2014, regulation 7',
    url: 'https://www.legislation.gov.uk/uksi/2014/612',
  },
  body: `
The Child Maintenance Service (CMS) sets the amount in the same way for both methods. What differs is who moves the money and what that costs. There is no longer a fee to apply.

## Direct Pay

One parent pays the other, and there are no fees. The service doesn't see the payments, so it acts only when the receiving parent [reports a missed one](article:missed-payment).

## Collect and Pay

The service collects the money, passes it on and follows up missed payments without being asked. The paying parent pays ${RATES.payerFee} on top. The receiving parent loses ${RATES.receiverFee} of what is collected.

A case moves to Collect and Pay if the paying parent agrees, or if the service decides that they are unlikely to pay otherwise.

> **Time limit:** You can ask to switch at any time. If the service writes to propose a switch, reply by the date in its letter.

## What to do

1. Use the calculator to see what each method means for you.
2. On Direct Pay, use a standing order with a clear reference. Cash is hard to prove.
3. To ask for Collect and Pay, send the service a list of the late, short or missing payments.
4. To ask for Direct Pay, or to stay on it, send proof that you have paid in full and on time.
5. Keep to the current method until the service confirms a change in writing.

## Planned changes

In June 2025 the government said that it plans to end Direct Pay. Fees would be 2% for each parent, and 20% for a paying parent who doesn't pay as required. The aim is 2027 to 2028, if Parliament agrees. In June 2026 this was still a plan, so check your latest letter.

## What to keep

Keep each payment schedule and the bank statements that match it.
`,
};
