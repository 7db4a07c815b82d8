import { COMPLAINTS_AND_APPEALS_URL } from '../sharedText.js';

export const NO_ENFORCEMENT_ARTICLE = {
  id: 'no-enforcement',
  icon: 'megaphone',
  title: "The service isn't chasing what I'm owed",
  summary: 'The powers the service has, and how to press it to use them.',
  audience: 'receiver',
  keywords: [
    'enforcement',
    'no action',
    'doing nothing',
    'delay',
    'ignored',
    'back pay',
    'arrears',
    'unpaid',
    "won't pay",
  ],
  relatedTemplates: ['complaint'],
  linksToCalculator: false,
  supportEntryIds: ['gingerbread', 'nacsa'],
  source: { label: 'Complaints and appeals (GOV.UK)', url: COMPLAINTS_AND_APPEALS_URL },
  body: `
The Child Maintenance Service (CMS) decides how to enforce unpaid maintenance. You can't make it use a particular power, but you can ask what it has tried and complain if it lets the case drift.

## What the service can do

Without going to court, it can take money from wages, benefits or bank accounts. With a liability order from a court, it can go on to use bailiffs or put a charge on property. In the most serious cases, a parent can lose their driving licence or passport, or go to prison.

The service aims to clear arrears within two years. That is an aim, not a promise. It can't accept part of the debt as a final settlement without your written consent.

> **Time limit:** Complain as soon as action stalls. After a final response, you have 6 months to go to the Independent Case Examiner.

## What to do

1. If you are on Direct Pay, check that you have [reported every missed payment](article:missed-payment), and ask for Collect and Pay.
2. Ask for a written breakdown of the arrears and a list of the action taken so far.
3. Pass on anything useful that you already know, such as a new employer, address or bank.
4. Ask which step comes next and by what date. If a power has been ruled out, ask why.
5. If the date passes, [make a complaint](article:complaint). List each promise and what happened, and say how the delay has affected the children.
6. Ask for a final response, so that you can take it further.

## What to keep

- A log of each call: the date, the name and what was promised.
- Your own record of amounts due and paid.
- Letters and online messages from the service.
- Proof of any costs that the delay caused.
`,
};
