/** The columns of every case-scoped table. */
export const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL`;
