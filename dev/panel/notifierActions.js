export function getNotifierActions() {
  return {};
}
