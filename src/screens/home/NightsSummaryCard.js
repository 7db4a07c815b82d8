export function NightsSummaryCard() {
  return null;
}
