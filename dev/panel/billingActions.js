export function getBillingActions() {
  return {};
}
