import { describeBandNights, RATES } from '../../content/rateText.js';
import { DAYS_PER_YEAR } from '../calculator.js';
import { formatPence } from '../money.js';
import { formatCount, formatList } from '../text.js';

export const RATE_TYPE_LABELS = {
  nil: 'Nil rate',
  flat: 'Flat rate',
  reduced: 'Reduced rate',
  basic: 'Basic rate',
  basicPlus: 'Basic plus rate',
};

function formatChildren(childCount) {
  return formatCount(childCount, 'child', 'children');
}

function formatOtherChildren(otherChildCount) {
  return formatCount(otherChildCount, 'other child', 'other children');
}

function describeReducedRate({ percent, basePence, childCount, otherChildCount }) {
  const otherChildren = otherChildCount > 0 ? ` and ${formatOtherChildren(otherChildCount)}` : '';
  return `${percent}% of the other ${formatPence(basePence)}, for ${formatChildren(childCount)}${otherChildren}`;
}

function describeSharedCare({ bands }) {
  if (bands.every((band) => band === bands[0])) {
    return `Less ${bands[0].label} for ${describeBandNights(bands[0])}`;
  }
  const fractions = bands.map((band) => (band.numerator === 0 ? '0' : band.label));
  return `Less the average of ${formatList(fractions)} for shared care`;
}

const STEP_DESCRIPTIONS = {
  weeklyIncome: () => 'Gross weekly income',
  yearlyIncome: ({ yearlyIncomePence }) =>
    `${formatPence(yearlyIncomePence)} a year × 7 ÷ ${DAYS_PER_YEAR}`,
  incomeCap: () => `Less income above ${RATES.incomeCap} a week`,
  otherChildren: ({ percent, otherChildCount }) =>
    `Less ${percent}% for ${formatOtherChildren(otherChildCount)}`,
  nilOnBenefits: () =>
    `Nothing to pay on a listed benefit with ${RATES.sharedCareNights} nights or more`,
  flatOnBenefits: () => 'Flat rate on a listed benefit',
  nilOnIncome: () => `Nothing to pay on income under ${RATES.flatFrom} a week`,
  flatOnIncome: () => `Flat rate on income from ${RATES.flatFrom} to ${RATES.reducedAbove} a week`,
  reducedRateBase: () => `Fixed amount on the first ${RATES.reducedAbove}`,
  reducedRate: describeReducedRate,
  basicRate: ({ percent, basePence, childCount }) =>
    `${percent}% of ${formatPence(basePence)}, for ${formatChildren(childCount)}`,
  basicPlusRate: ({ percent, basePence }) =>
    `${percent}% of the ${formatPence(basePence)} above ${RATES.basicPlusAbove}`,
  sharedCare: describeSharedCare,
  topBandDeduction: ({ childCount }) =>
    `Less ${RATES.topBandDeduction} a child, for ${formatChildren(childCount)} at ${RATES.topBandNights} nights or more`,
  minimum: () => `Raised to the ${RATES.sharedCareMinimum} minimum`,
};

export function describeCalculationStep(step) {
  return STEP_DESCRIPTIONS[step.type](step);
}

export function describeBandReduction(band) {
  return band.numerator === 0 ? 'No reduction' : `Band ${band.label}`;
}
