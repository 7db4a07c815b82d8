export function getLockActions() {
  return {};
}
