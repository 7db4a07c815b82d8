import { sumFileSizes } from './archive.js';

function selectCaseRows(rows, caseId) {
  return rows.filter((row) => row.caseId === caseId);
}

function summarizeCase({ id, nickname, role }, tables) {
  return {
    id,
    nickname,
    role,
    children: selectCaseRows(tables.children, id).sort(
      (first, second) => first.sortIndex - second.sortIndex,
    ),
  };
}

/** Returns what the user reviews before a restore. A night counts once, for any number of children. */
export function summarizeBackup(manifest, tables) {
  return {
    createdAt: manifest.createdAt,
    cases: tables.cases.map((caseRow) => summarizeCase(caseRow, tables)),
    recordCounts: {
      nights: new Set(tables.nights.map(({ caseId, date }) => `${caseId} ${date}`)).size,
      payments: tables.payments.length,
      calls: tables.calls.length,
      reminders: tables.reminders.length,
      documents: tables.documents.length,
      letters: tables.letters.length,
      packs: tables.packs.length,
    },
    fileCount: manifest.files.length,
    fileSizeBytes: sumFileSizes(manifest),
  };
}
