// "Schedule 1" is that of the Child Support Act 1991, and "regulation" alone is of SI 2012/2677.
// A list "by child count" has entries for 1, 2, and 3 or more children. A list "by other child
// count" has entries for 0, 1, 2, and 3 or more. See docs/updating-content.md.
export const RATE_TABLE = {
  // SI 2013/1654, the last change to the formula's rates, commenced by SI 2013/2947, article 2.
  effectiveFrom: '2013-11-25',
  // The first day of the latest month in which a source confirmed the rates. Show the month only.
  checkedOn: '2026-10-01',

  // Schedule 1, paragraphs 2 to 5 and 10(3). All amounts are weekly.
  flatRatePence: 700,
  incomeThresholds: {
    flatFromPence: 700,
    reducedAbovePence: 10_000,
    basicFromPence: 20_000,
    basicPlusAbovePence: 80_000,
    capPence: 300_000,
  },
  // Regulation 43, as amended by SI 2013/1654: by child count, then by other child count.
  reducedRatePercents: [
    [17, 14.1, 13.2, 12.4],
    [25, 21.2, 19.9, 18.9],
    [31, 26.4, 24.9, 23.8],
  ],
  // Schedule 1, paragraph 2: by child count.
  basicRatePercents: [12, 16, 19],
  basicPlusRatePercents: [9, 12, 15],
  // SI 2012/2678, regulation 2: by other child count.
  otherChildReductionPercents: [0, 11, 14, 16],

  // Schedule 1, paragraph 7.
  sharedCareBands: [
    { label: 'None', minNights: 0, numerator: 0, denominator: 1 },
    { label: '1/7', minNights: 52, numerator: 1, denominator: 7 },
    { label: '2/7', minNights: 104, numerator: 2, denominator: 7 },
    { label: '3/7', minNights: 156, numerator: 3, denominator: 7 },
    { label: '1/2', minNights: 175, numerator: 1, denominator: 2 },
  ],
  topBandDeductionPence: 700,
  sharedCareMinimumPence: 700,

  // SI 2014/612, regulations 7 and 10.
  collectAndPay: { payerFeePercent: 20, receiverFeePercent: 4 },
  enforcementFees: {
    earningsOrderPence: 5000,
    regularOrderPence: 5000,
    lumpSumOrderPence: 20_000,
    liabilityOrderPence: 30_000,
  },

  // Regulation 49: by child count.
  defaultRatesPence: [3900, 5100, 6400],
  // Regulations 23 and 34.
  incomeChangePercent: 25,
  // Regulations 68 to 70, and SI 2018/1279, regulation 2.
  variations: {
    weeklyExpensePence: 1000,
    yearlyUnearnedIncomePence: 250_000,
    weeklyIncomeOnFlatRatePence: 10_000,
    assetValuePence: 3_125_000,
    assetYieldPercent: 8,
  },
};
