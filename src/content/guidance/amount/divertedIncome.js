import { RATES } from '../../rateText.js';
import { CALCULATION_REGULATIONS_URL, VARIATION_LIMIT } from '../sharedText.js';

export const DIVERTED_INCOME_ARTICLE = {
  id: 'diverted-income',
  icon: 'briefcase',
  title: 'They run a business and declare very little',
  summary: 'What to ask for when income is kept in a company or paid to others.',
  audience: 'receiver',
  keywords: [
    'hiding income',
    'hidden money',
    'lying',
    'fraud',
    'cash in hand',
    'limited company',
    'director',
    'diversion',
    'self-employed',
    'lifestyle',
    'variation',
  ],
  relatedTemplates: ['changeOfCircumstances'],
  linksToCalculator: false,
  supportEntryIds: ['nacsa', 'gingerbread'],
  source: {
    label: 'Calculation Regulations 2012, regulation 71',
    url: CALCULATION_REGULATIONS_URL,
  },
  body: `
The Child Maintenance Service (CMS) starts from the income that HMRC holds. For a sole trader, that is taxable profit and not turnover. For a company director, it may be only a small salary. A low figure can be perfectly true, but there are ways to question it.

${VARIATION_LIMIT}

## Three different problems

- **They take dividends.** These count if you ask and their [unearned income](article:unearned-income) is ${RATES.unearnedIncome} a year or more.
- **They divert income.** If they control how they are paid and unreasonably send money elsewhere, the service can add it back. An example might be paying a relative for little work. There is no minimum amount.
- **They gave false information.** A decision that favoured someone who misstated or withheld a fact can be corrected at any time. Knowingly giving the service false information risks a fine of up to £1,000.

A lifestyle that doesn't fit the declared income isn't a ground by itself. Try to show where the money comes from or goes.

## What to do

1. Find the income figure on your decision letter.
2. Look up the company's public records for its directors, shareholders and accounts.
3. Apply for a variation and name each ground: diversion of income, unearned income or assets.
4. Set out facts and dates, and keep what you know apart from what you suspect. The other parent normally sees it all.
5. If the service refuses, [ask it to look again](article:reconsideration). After that you can [appeal to a tribunal](article:appeal).

## What to keep

- Company accounts for several years, to show any change.
- Adverts, price lists and messages about their work.
- Your application and each reply.

Use only what is public or already yours. Don't open their post or accounts.
`,
};
