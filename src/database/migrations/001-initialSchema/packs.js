import { RECORD_COLUMNS } from './recordColumns.js';

export const PACK_TABLES = `
CREATE TABLE packs (
  ${RECORD_COLUMNS},
  purpose TEXT NOT NULL,
  statement TEXT NOT NULL,
  rangeFrom TEXT NOT NULL,
  rangeTo TEXT NOT NULL,
  itemRefs TEXT NOT NULL,
  includesContactDetails INTEGER NOT NULL CHECK (includesContactDetails IN (0, 1)),
  filePath TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  pageCount INTEGER NOT NULL
) STRICT;
CREATE INDEX packsByTime ON packs (caseId, createdAt);

CREATE TABLE packDrafts (
  ${RECORD_COLUMNS},
  draft TEXT NOT NULL,
  UNIQUE (caseId)
) STRICT;
`;
