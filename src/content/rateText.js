// The rate table's figures as they read in a sentence.
import { formatLongDay, formatMonth } from '../domain/dates.js';
import { formatPence } from '../domain/money.js';
import { formatList } from '../domain/text.js';
import { RATE_TABLE } from './rateTable.js';

const { incomeThresholds, sharedCareBands, collectAndPay, enforcementFees, variations } =
  RATE_TABLE;

/** Formats as "£7" or "£8.40". */
function formatPounds(pence) {
  return formatPence(pence).replace(/\.00$/, '');
}

function formatPercent(percent) {
  return `${percent}%`;
}

/** Formats as "104 to 155 nights" or "175 nights or more". */
export function describeBandNights(band) {
  const nextBand = sharedCareBands.find(({ minNights }) => minNights > band.minNights);
  return nextBand
    ? `${band.minNights} to ${nextBand.minNights - 1} nights`
    : `${band.minNights} nights or more`;
}

export const RATE_TABLE_DATE_TEXT = `Uses the rates in force from ${formatLongDay(RATE_TABLE.effectiveFrom)}, last confirmed as current in ${formatMonth(RATE_TABLE.checkedOn)}.`;

export const RATES = {
  flatRate: formatPounds(RATE_TABLE.flatRatePence),
  flatFrom: formatPounds(incomeThresholds.flatFromPence),
  reducedAbove: formatPounds(incomeThresholds.reducedAbovePence),
  basicFrom: formatPounds(incomeThresholds.basicFromPence),
  basicPlusAbove: formatPounds(incomeThresholds.basicPlusAbovePence),
  incomeCap: formatPounds(incomeThresholds.capPence),
  basicPercents: RATE_TABLE.basicRatePercents.map(formatPercent),
  basicPlusPercents: RATE_TABLE.basicPlusRatePercents.map(formatPercent),
  otherChildPercents: RATE_TABLE.otherChildReductionPercents.map(formatPercent),
  sharedCareNights: sharedCareBands[1].minNights,
  topBandNights: sharedCareBands.at(-1).minNights,
  bandStarts: formatList(sharedCareBands.slice(1).map((band) => band.minNights)),
  topBandDeduction: formatPounds(RATE_TABLE.topBandDeductionPence),
  sharedCareMinimum: formatPounds(RATE_TABLE.sharedCareMinimumPence),
  payerFee: formatPercent(collectAndPay.payerFeePercent),
  receiverFee: formatPercent(collectAndPay.receiverFeePercent),
  earningsOrderFee: formatPounds(enforcementFees.earningsOrderPence),
  regularOrderFee: formatPounds(enforcementFees.regularOrderPence),
  lumpSumOrderFee: formatPounds(enforcementFees.lumpSumOrderPence),
  liabilityOrderFee: formatPounds(enforcementFees.liabilityOrderPence),
  defaultRates: RATE_TABLE.defaultRatesPence.map(formatPounds),
  incomeChange: formatPercent(RATE_TABLE.incomeChangePercent),
  weeklyExpense: formatPounds(variations.weeklyExpensePence),
  unearnedIncome: formatPounds(variations.yearlyUnearnedIncomePence),
  incomeOnFlatRate: formatPounds(variations.weeklyIncomeOnFlatRatePence),
  assetValue: formatPounds(variations.assetValuePence),
  assetYield: formatPercent(variations.assetYieldPercent),
};
