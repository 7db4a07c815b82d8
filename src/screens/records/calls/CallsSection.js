export function CallsSection() {
  return null;
}
