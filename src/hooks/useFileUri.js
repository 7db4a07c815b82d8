import { useServiceQuery } from './useServiceQuery.js';

function getFileUri(context, path) {
  return context.files.getUri(path);
}

/** Returns a query for the URI of the file at `path` in app storage. */
export function useFileUri(path) {
  return useServiceQuery(getFileUri, [path], { reloadOnChange: false });
}
