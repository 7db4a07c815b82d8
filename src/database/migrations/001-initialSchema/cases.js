import { RECORD_COLUMNS } from './recordColumns.js';

export const CASE_TABLES = `
CREATE TABLE cases (
  id TEXT PRIMARY KEY NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  nickname TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('payer', 'receiver')),
  serviceRef TEXT,
  otherParentLabel TEXT NOT NULL,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1))
) STRICT;

CREATE TABLE children (
  ${RECORD_COLUMNS},
  name TEXT NOT NULL,
  dateOfBirth TEXT,
  sortIndex INTEGER NOT NULL,
  UNIQUE (caseId, id)
) STRICT;
`;
