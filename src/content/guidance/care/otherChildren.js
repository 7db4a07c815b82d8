import { RATES } from '../../rateText.js';
import { CHANGE_LIMIT } from '../sharedText.js';

export const OTHER_CHILDREN_ARTICLE = {
  id: 'other-children',
  icon: 'person-add',
  title: 'I support other children too',
  summary: 'How a new baby, stepchildren or another arrangement affects the amount.',
  audience: 'payer',
  keywords: [
    'new baby',
    'stepchildren',
    'new partner',
    'second family',
    'relevant other children',
    'private agreement',
    'family-based arrangement',
    'two cases',
  ],
  relatedTemplates: ['changeOfCircumstances'],
  linksToCalculator: true,
  supportEntryIds: ['citizens-advice', 'both-parents-matter'],
  source: {
    label: 'How child maintenance is worked out (GOV.UK)',
    url: 'https://www.gov.uk/how-child-maintenance-is-worked-out',
  },
  body: `
The Child Maintenance Service (CMS) allows for other children you support, but only once it knows about them. How it does so depends on where they live.

${CHANGE_LIMIT}

## Children in your home

A child counts if you or your partner get Child Benefit for them, or have opted out of its payments. That includes your partner's children. Your partner's income isn't counted.

On the basic rates, your income is reduced before the formula is applied: by ${RATES.otherChildPercents[1]} for one other child, ${RATES.otherChildPercents[2]} for two and ${RATES.otherChildPercents[3]} for three or more. The reduced rate uses a lower percentage instead. The flat rate doesn't change.

## Children in another maintenance case

The service works out one amount for all the children and divides it equally between them. It then allows for overnight stays separately for each household.

## Children you pay for privately

Regular payments under a private agreement for a child in the UK can lower the amount too. The agreement can be spoken or written, but a written one is easier to show.

The calculator covers children in your home. It doesn't cover a second case or a private agreement.

## What to do

1. Check how many other children your decision letter lists.
2. Tell the service each missing child's name and date of birth, and when they joined your home or the agreement began.
3. Send the evidence, and ask for a new calculation with its start date.
4. Keep paying the current amount until that arrives.
5. Tell the service when a child moves out or their Child Benefit ends.

## What to keep

- The Child Benefit award letter and birth certificate.
- Any private agreement, with bank statements that show the payments.
`,
};
