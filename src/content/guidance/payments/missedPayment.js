import { RATES } from '../../rateText.js';
import { CONTACT_URL } from '../sharedText.js';

export const MISSED_PAYMENT_ARTICLE = {
  id: 'missed-payment',
  icon: 'time',
  title: 'A payment is late, short or missing',
  summary: 'How to report it, and what the service can do next.',
  audience: 'receiver',
  keywords: [
    'not paying',
    "won't pay",
    'stopped paying',
    "hasn't paid",
    'unpaid',
    'missed payment',
    'underpaid',
    'back pay',
    'arrears',
    'owed',
  ],
  relatedTemplates: ['arrearsQuery'],
  linksToCalculator: false,
  supportEntryIds: ['gingerbread', 'one-parent-families-scotland', 'moneyhelper'],
  source: { label: 'Contact the Child Maintenance Service (GOV.UK)', url: CONTACT_URL },
  body: `
What happens next depends on [how you are paid](article:payment-methods). On Direct Pay, the Child Maintenance Service (CMS) can't see your bank account and won't know until you tell it. On Collect and Pay, it should act without a report, though it is still worth asking what it is doing.

Unpaid maintenance becomes arrears and stays owed. The service can collect only what was due under its own calculation. It can't collect money missed under an earlier private arrangement.

> **Time limit:** Report each missed payment as soon as you are sure of it. On Direct Pay, nothing happens until you do.

## What to do

1. Check the date and amount against your latest payment schedule. A new decision may have changed them.
2. Check your bank statement for a payment under a different name or reference.
3. Write down what was due, what arrived and when.
4. Report it to the service. You don't have to contact the other parent first.
5. If it keeps happening, ask to move to Collect and Pay. You would lose ${RATES.receiverFee} of what is collected, and the other parent would pay ${RATES.payerFee} on top.
6. Ask what the service will do and by when. Set a reminder to check.
7. If that date passes with no action, [take it further](article:no-enforcement).

The service can take money from wages, benefits or a bank account, and can go to court. It chooses the method.

Maintenance and contact are separate matters. One doesn't depend on the other.

## What to keep

- Every payment schedule.
- Bank statements for the whole period, including months when nothing arrived.
- Messages about payments.
- The date of each report, and who you spoke to.

If the gap leaves you short for rent, food or bills, get free money advice now.
`,
};
