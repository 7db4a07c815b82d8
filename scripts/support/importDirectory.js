import { readdirSync } from 'node:fs';

/** Imports the modules in `directoryUrl` whose name contains one of `filters`, or all of them. */
export async function importDirectory(directoryUrl, filters) {
  const fileNames = readdirSync(directoryUrl).filter(
    (name) =>
      name.endsWith('.js') &&
      (filters.length === 0 || filters.some((filter) => name.includes(filter))),
  );
  return Promise.all(fileNames.map((name) => import(new URL(name, directoryUrl))));
}
