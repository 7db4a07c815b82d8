export function LettersSection() {
  return null;
}
