export function createBrowserDocumentStandIns() {
  return {};
}
