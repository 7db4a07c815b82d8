import { RATES } from '../../rateText.js';
import { CALCULATION_REGULATIONS_URL, VARIATION_LIMIT } from '../sharedText.js';

export const UNEARNED_INCOME_ARTICLE = {
  id: 'unearned-income',
  icon: 'home',
  title: 'Their rent, dividends or savings were left out',
  summary: 'How to have unearned income and large assets counted.',
  audience: 'receiver',
  keywords: [
    'additional income variation',
    'landlord',
    'rental property',
    'buy to let',
    'investments',
    'shares',
    'interest',
    'assets',
    'crypto',
    'inheritance',
  ],
  relatedTemplates: ['changeOfCircumstances'],
  linksToCalculator: false,
  supportEntryIds: ['gingerbread', 'nacsa'],
  source: {
    label: 'Calculation Regulations 2012, regulation 69',
    url: CALCULATION_REGULATIONS_URL,
  },
  body: `
The standard calculation covers earnings, self-employed profit and pensions. It leaves out rent, dividends and interest unless someone asks the Child Maintenance Service (CMS) to count them. That request is called an additional income variation.

${VARIATION_LIMIT}

## What can count

- **Unearned income** of ${RATES.unearnedIncome} a year or more, such as rent, dividends and interest.
- **Assets** worth more than ${RATES.assetValue}, such as cash, shares, land, gold or cryptocurrency. The service treats them as earning ${RATES.assetYield} a year. Their main home, business assets and injury compensation are left out.

What the service accepts is added to the paying parent's income, and the usual formula is applied to the total. An expensive lifestyle isn't a ground by itself, although it may point you to income that is.

A variation isn't possible while the case is on a default rate. Nor is it possible while the paying parent or their partner gets a means-tested benefit that brings the flat rate, such as Pension Credit.

## What to do

1. Tell the service that you are applying for a variation. Say whether it is for unearned income, assets or both.
2. List each source as exactly as you can: the address of a let property, the name of a company, or the kind of investment.
3. Ask the service to check what HMRC holds.
4. Expect the other parent to see your application and evidence. If that worries you, read [the guide on staying safe](article:domestic-abuse) first.
5. Check the decision. If it is refused or looks too low, [ask the service to look again](article:reconsideration).

## What to keep

- Public records, such as property titles, letting adverts and company accounts.
- Messages that mention the income.
- A copy of your application, with the date you sent it.
`,
};
