export function LogTonightTile() {
  return null;
}
