import { RECORD_COLUMNS } from './recordColumns.js';

export const LETTER_TABLES = `
CREATE TABLE profile (
  id TEXT PRIMARY KEY NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  fullName TEXT NOT NULL,
  addressLines TEXT NOT NULL,
  postcode TEXT,
  phone TEXT,
  email TEXT,
  reference TEXT
) STRICT;

CREATE TABLE letters (
  ${RECORD_COLUMNS},
  templateKey TEXT NOT NULL,
  letterDate TEXT NOT NULL,
  fields TEXT NOT NULL,
  body TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('draft', 'final')),
  sentDate TEXT
) STRICT;
CREATE INDEX lettersByDate ON letters (caseId, letterDate);
`;
