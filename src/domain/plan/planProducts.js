export const PRODUCT_IDS = { month: 'tallykeep.monthly', year: 'tallykeep.yearly' };

export const PERIOD_LABELS = { month: 'Monthly', year: 'Yearly' };

/** Returns `month` or `year`, or undefined when the store does not say which product is held. */
export function findProductPeriod(productId) {
  return Object.keys(PRODUCT_IDS).find((period) => PRODUCT_IDS[period] === productId);
}

/** Compares a yearly product with twelve monthly payments. Rounds down, so it never overstates. */
export function getSavingPercent(product, products) {
  const monthlyProduct = products.find(({ period }) => period === 'month');
  if (product.period !== 'year' || !monthlyProduct) {
    return 0;
  }
  const twelveMonthsMicros = 12 * monthlyProduct.priceMicros;
  const savingMicros = twelveMonthsMicros - product.priceMicros;
  return Math.max(0, Math.floor((100 * savingMicros) / twelveMonthsMicros));
}
