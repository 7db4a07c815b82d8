import { RATE_TABLE } from '../../content/rateTable.js';

/** The service adds its fee to what a payer pays, and takes it from what a receiver gets. */
function getFeePercent(role) {
  const { payerFeePercent, receiverFeePercent } = RATE_TABLE.collectAndPay;
  return role === 'payer' ? payerFeePercent : -receiverFeePercent;
}

/** True when `amountPence` is the amount due with the fee, rounded either way, whatever the method. */
export function isFeeDifference({ amountDuePence }, amountPence, role) {
  const expectedHundredths = amountDuePence * (100 + getFeePercent(role));
  return amountPence !== amountDuePence && Math.abs(amountPence * 100 - expectedHundredths) < 100;
}

/** True when the fee would explain a `summarizePayment` result, if it went through the service. */
export function hasPossibleFeeDifference(summary, role) {
  return (
    summary.kind === 'regular' &&
    summary.amountReceivedPence > 0 &&
    isFeeDifference(summary, summary.amountReceivedPence, role)
  );
}

/** True when the fee explains a `summarizePayment` result whose method is Collect and Pay. */
export function hasFeeDifference(summary, role) {
  return summary.method === 'collect' && hasPossibleFeeDifference(summary, role);
}

export function describeCollectFee(role) {
  const { payerFeePercent, receiverFeePercent } = RATE_TABLE.collectAndPay;
  return role === 'payer'
    ? `With Collect and Pay, the service adds a ${payerFeePercent}% fee to what you pay. The extra isn't a credit, so the amount due should include it.`
    : `With Collect and Pay, the service keeps a ${receiverFeePercent}% fee. The other parent doesn't owe that part, so the amount due should leave it out.`;
}
