export function ArrearsCard() {
  return null;
}
