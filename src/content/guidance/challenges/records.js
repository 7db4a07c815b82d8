export const RECORDS_ARTICLE = {
  id: 'records',
  icon: 'folder-open',
  title: 'Getting my records and call recordings',
  summary: 'How to ask for the information that the service holds about you.',
  audience: 'both',
  keywords: [
    'subject access request',
    'SAR',
    'DSAR',
    'GDPR',
    'data protection',
    'case notes',
    'my file',
    'transcript',
    'phone calls',
    'personal information',
  ],
  relatedTemplates: [],
  linksToCalculator: false,
  supportEntryIds: ['citizens-advice', 'nacsa'],
  source: {
    label: 'Request your personal information from DWP (GOV.UK)',
    url: 'https://www.gov.uk/guidance/request-your-personal-information-from-the-department-for-work-and-pensions',
  },
  body: `
You have a right to a copy of the personal information that the Child Maintenance Service (CMS) holds about you. Asking for it is called a subject access request. It goes to the Department for Work and Pensions (DWP), which runs the service in England, Wales and Scotland.

Your records can show when you reported a change, what you were told and how a balance was reached. The right covers your own information, so it isn't a way to find out about the other parent.

> **Time limit:** Call recordings may be deleted after about 14 months, so ask early. A request is normally free and answered within one month, or up to three if it is complex.

## What to do

1. Decide what you need. It might be case notes, letters, payment records or recordings of particular calls.
2. Make the request through the official page below, or in writing. Use the words "subject access request".
3. Give your name, address and case reference. You may be asked to prove who you are.
4. List each call by date and rough time, with the number that you rang from.
5. Set a reminder for one month. If nothing has come, chase it in writing and then [complain](article:complaint).
6. When the records arrive, compare them with your own, and tell the service about anything missing or wrong.

A request doesn't pause any other deadline. If you want to [challenge a decision](article:reconsideration), do that now and say that more evidence will follow.

If you only need a list of payments, asking the service for a breakdown may be quicker.

## What to keep

- A copy of your request and the date you sent it.
- Your own call log, or phone bills that show the calls.
- The records as they arrived, with the covering letter.
`,
};
