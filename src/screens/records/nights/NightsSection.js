export function NightsSection() {
  return null;
}
