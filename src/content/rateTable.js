export const RATE_TABLE = {
  effectiveFrom: '2012-12-10',
  checkedOn: '2027-01-11',
  // Child Support Act 1991, Schedule 1, paragraph 7.
  sharedCareBands: [
    { label: 'None', minNights: 0, numerator: 0, denominator: 1 },
    { label: '1/7', minNights: 52, numerator: 1, denominator: 7 },
    { label: '2/7', minNights: 104, numerator: 2, denominator: 7 },
    { label: '3/7', minNights: 156, numerator: 3, denominator: 7 },
    { label: '1/2', minNights: 175, numerator: 1, denominator: 2 },
  ],
  // SI 2014/612, regulation 7.
  collectAndPay: { payerFeePercent: 20, receiverFeePercent: 4 },
};
