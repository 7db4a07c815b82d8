export function PackSection() {
  return null;
}
