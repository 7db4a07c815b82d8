import { RATES } from '../../rateText.js';
import { ELIGIBILITY_URL } from '../sharedText.js';

export const COURTS_AND_NATIONS_ARTICLE = {
  id: 'courts-and-nations',
  icon: 'map',
  title: 'Court orders, Scotland and Northern Ireland',
  summary: 'How an existing order, or where you live, changes the rules.',
  audience: 'both',
  keywords: [
    'consent order',
    'divorce',
    'minute of agreement',
    'aliment',
    'sheriff',
    'NI',
    'Scottish',
    'Appeals Service',
    'top-up',
    'solicitor',
  ],
  relatedTemplates: [],
  linksToCalculator: false,
  supportEntryIds: ['citizens-advice', 'citizens-advice-scotland', 'advice-ni'],
  source: { label: 'Who can use the Child Maintenance Service (GOV.UK)', url: ELIGIBILITY_URL },
  body: `
Most of these guides describe the Child Maintenance Service (CMS) in England, Wales and Scotland, with no court order in place. Here is what differs.

## If you have a court order

A consent order that covers child maintenance blocks an application to the service for its first 12 months. If it was made before 3 March 2003, it blocks one for good. Get advice on what an application would mean for your order before you make one.

If the paying parent's income is above ${RATES.incomeCap} a week, the receiving parent can ask a court for a top-up.

## Scotland

The service and the formula are the same. A registered minute of agreement blocks an application for 12 months. A child of 12 or over can apply for themselves. Court steps go to the sheriff, and a young person in education may be able to claim support, called aliment, up to the age of 25.

## Northern Ireland

Northern Ireland has its own law and its own service, with the same income bands and fees. Use the address and phone number on your latest letter. Appeals go to The Appeals Service, on its own form or by signed letter, and not on form SSCS2. [nidirect explains how](https://www.nidirect.gov.uk/articles/child-maintenance-appeals-and-complaints).

> **Time limit:** In Northern Ireland, report changes within 7 days, and appeal within 1 month of the reconsideration notice. Your decision letter gives the time allowed for a reconsideration.

## What to do

1. Find any order or agreement. Check its date, and whether it covers child maintenance.
2. Check which service your letters come from.
3. Tell that service about the order, and if either parent moves to another part of the UK.

## What to keep

Keep the sealed order or registered agreement, any later changes to it, and a record of what was paid under it.
`,
};
