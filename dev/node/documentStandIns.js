export function createNodeDocumentStandIns() {
  return {};
}
