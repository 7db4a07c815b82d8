export function PaymentsSection() {
  return null;
}
