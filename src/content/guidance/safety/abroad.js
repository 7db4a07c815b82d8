import { ELIGIBILITY_URL, RECONSIDERATION_PERIOD } from '../sharedText.js';

export const ABROAD_ARTICLE = {
  id: 'abroad',
  icon: 'airplane',
  title: 'The other parent has moved abroad',
  summary: "When the service can still act, and the court route when it can't.",
  audience: 'receiver',
  keywords: [
    'overseas',
    'another country',
    'emigrated',
    'left the UK',
    'international',
    'REMO',
    'armed forces',
    'expat',
    'jurisdiction',
  ],
  relatedTemplates: ['changeOfCircumstances'],
  linksToCalculator: false,
  supportEntryIds: ['citizens-advice', 'gingerbread'],
  source: { label: 'Who can use the Child Maintenance Service (GOV.UK)', url: ELIGIBILITY_URL },
  body: `
The Child Maintenance Service (CMS) can normally act only when both parents and the child are habitually resident in the UK. That means their settled home is here. A holiday or a short spell away doesn't usually change it.

The service can still act when the paying parent works abroad:

- For the Crown, such as in the civil service.
- In the UK armed forces.
- For a UK company, on its UK payroll.
- On secondment from the NHS or a council.

Otherwise you need a court order. A process called Reciprocal Enforcement of Maintenance Orders (REMO) can help to make or enforce one in another country. Whether it is available depends on the country.

> **Time limit:** Report the move now, as the change runs from the day they left. If the service ends the case and you disagree, it must receive your challenge within ${RECONSIDERATION_PERIOD} of the date on the letter.

## What to do

1. Tell the service when they left, where they went and who they work for, as far as you know.
2. Say if you think the move is temporary, or that one of the exceptions applies.
3. Ask for the decision in writing, with a statement of any arrears. Ask what the service can do to collect them.
4. If you think they still live in the UK, [ask the service to look again](article:reconsideration).
5. If the case has to close, get advice on a court order and REMO straight away, to keep the gap in payments short.
6. If they come back to live in the UK, contact the service about applying again.

## What to keep

- Their address abroad and their employer's name, if you have them.
- Anything that shows a home, job or business in the UK.
- The closing letter, the arrears statement and your child's birth certificate.
`,
};
