export function NoRecordsCard() {
  return null;
}
