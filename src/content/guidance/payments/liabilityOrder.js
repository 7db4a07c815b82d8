import { RATES } from '../../rateText.js';

export const LIABILITY_ORDER_ARTICLE = {
  id: 'liability-order',
  icon: 'document-text',
  title: 'The service is applying for a liability order',
  summary: "What the court can and can't look at, and what may follow.",
  audience: 'payer',
  keywords: [
    'court summons',
    'magistrates',
    'sheriff',
    'hearing',
    'bailiffs',
    'enforcement agents',
    'prison',
    'jail',
    'driving licence',
    'passport',
    'charging order',
  ],
  relatedTemplates: ['arrearsQuery'],
  linksToCalculator: false,
  supportEntryIds: ['national-debtline', 'citizens-advice', 'nacsa'],
  source: {
    label: 'Child Support Act 1991, section 33',
    url: 'https://www.legislation.gov.uk/ukpga/1991/48/section/33',
  },
  body: `
A liability order is formal confirmation that you owe a sum of child maintenance. It lets the Child Maintenance Service (CMS) use stronger powers, and it adds a charge of ${RATES.liabilityOrderFee}.

The magistrates' court, or the sheriff in Scotland, checks only that the money was due and hasn't been paid. It can't reopen the calculation. The government has said that it plans to let the service make these orders without a court, so read your papers to see which process applies.

> **Time limit:** Follow the reply date and hearing date on your papers. Get advice as soon as they arrive.

## What can follow

The service can use bailiffs, put a charge on your property or seek its sale. It can also ask a court to take away your driving licence or passport, or to send you to prison. None of this is automatic. A driving ban, for example, needs a finding that you wilfully refused to pay or were to blame for neglecting to, and lasts two years at most.

## What to do

1. Check the period and the total on the application.
2. Ask the service for a breakdown, and [compare it with your bank statements](article:arrears-dispute).
3. Send proof of any payments that it has missed. Take copies to the hearing.
4. If the calculation is wrong, challenge it separately, [even if you are late](article:late-reconsideration). Tell the court that you have done so.
5. If the debt is right, offer a repayment plan in writing, with a budget.
6. Go to the hearing unless the court confirms that it is cancelled. Keep paying the regular maintenance.

## What to keep

- The application and every letter about it.
- Bank statements for the whole period.
- Copies of your offers, and of any challenge or appeal.
`,
};
