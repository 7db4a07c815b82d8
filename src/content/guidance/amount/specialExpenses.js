import { RATES } from '../../rateText.js';
import { CALCULATION_REGULATIONS_URL, VARIATION_LIMIT } from '../sharedText.js';

export const SPECIAL_EXPENSES_ARTICLE = {
  id: 'special-expenses',
  icon: 'car',
  title: 'I have travel costs, old joint debts or other special expenses',
  summary: 'Costs that can be taken off your income before the formula is applied.',
  audience: 'payer',
  keywords: [
    'variation',
    'petrol',
    'fuel',
    'mileage',
    'train fares',
    'hotel',
    'contact costs',
    'mortgage',
    'loan',
    'boarding school',
    'disabled child',
  ],
  relatedTemplates: ['changeOfCircumstances'],
  linksToCalculator: false,
  supportEntryIds: ['both-parents-matter', 'citizens-advice'],
  source: {
    label: 'Calculation Regulations 2012, regulations 63 to 68',
    url: CALCULATION_REGULATIONS_URL,
  },
  body: `
The formula ignores everyday living costs, but you can ask the Child Maintenance Service (CMS) to allow for a few special expenses. This is called a variation. An accepted expense comes off your income, not off your payment, so the saving is much smaller than the cost.

${VARIATION_LIMIT}

## What can count

- Travel, and lodging where it is needed, for a set pattern of contact with the children.
- Debts from when you were a couple. Credit cards, gambling, fines, business debts and the legal costs of separating don't count.
- The boarding part of your child's school fees.
- A mortgage, loan or linked insurance on your former home, if the other parent and the child still live there and you have no stake in it.
- Costs of the disability or long-term illness of another child in your home, less any disability benefits.

Each of the first four must come to at least ${RATES.weeklyExpense} a week by itself. Disability costs have no minimum.

You can't claim if you pay ${RATES.flatRate} a week or less, if the service estimated your income, or if you are on a default rate.

## What to do

1. Add up each kind of cost for a year, then work out the weekly average.
2. Tell the service that you are applying for a special expenses variation, and name each kind.
3. Send the evidence. The other parent normally sees it and can comment, so check it for addresses.
4. Keep paying the current amount until you have a decision.
5. If the service refuses, you can [ask it to look again](article:reconsideration).

## What to keep

- Tickets, fuel receipts and a log of each journey.
- The agreement or order that sets out contact.
- Loan agreements, fee invoices and statements that show you paying.
`,
};
