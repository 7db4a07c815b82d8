export function PlannedNightsPrompt() {
  return null;
}
