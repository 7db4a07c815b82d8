// Markdown and addresses that several articles use.
import { RATE_TABLE } from '../rateTable.js';
import { describeBandNights, RATES } from '../rateText.js';

export const CALCULATION_REGULATIONS_URL = 'https://www.legislation.gov.uk/uksi/2012/2677';
export const COMPLAINTS_AND_APPEALS_URL =
  'https://www.gov.uk/manage-child-maintenance-case/complaints-and-appeals';
export const CONTACT_URL = 'https://www.gov.uk/child-maintenance-service/contact';
export const ELIGIBILITY_URL = 'https://www.gov.uk/child-maintenance-service/eligibility';
export const REPORT_CHANGES_URL =
  'https://www.gov.uk/manage-child-maintenance-case/changes-you-need-to-report';

// SI 2012/2677, regulation 14.
export const RECONSIDERATION_PERIOD = '30 days';

export const RECONSIDERATION_LIMIT = `> **Time limit:** To challenge a decision, the service must receive your request within ${RECONSIDERATION_PERIOD}. Count from the date on the letter.`;

// Regulation 18.
export const CHANGE_LIMIT =
  '> **Time limit:** Report it today. A change usually counts from the day you tell the service, not the day it happened.';

export const WRONG_OR_CHANGED_LIMIT = `> **Time limit:** If the decision was wrong, the service must receive your challenge within ${RECONSIDERATION_PERIOD} of the date on the letter. If things have changed since, report it today: a change usually counts from the day you tell the service.`;

// Regulations 58 and 59.
export const VARIATION_LIMIT =
  '> **Time limit:** Apply as soon as you can. If the service asks for evidence or comments, you normally have 14 days. Ask if you need longer.';

function describeBand(band, index, bands) {
  const deduction =
    index === bands.length - 1
      ? `, then a further ${RATES.topBandDeduction} a week off for each such child`
      : '';
  return `- **${describeBandNights(band)}:** ${band.label} off${deduction}.`;
}

export const SHARED_CARE_BAND_LIST = RATE_TABLE.sharedCareBands
  .slice(1)
  .map(describeBand)
  .join('\n');
