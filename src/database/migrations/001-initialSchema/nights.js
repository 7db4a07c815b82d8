import { RECORD_COLUMNS } from './recordColumns.js';

export const NIGHT_TABLES = `
CREATE TABLE nights (
  ${RECORD_COLUMNS},
  childId TEXT NOT NULL,
  date TEXT NOT NULL,
  withUser INTEGER NOT NULL CHECK (withUser IN (0, 1)),
  status TEXT NOT NULL CHECK (status IN ('stayed', 'planned', 'missed')),
  entrySource TEXT NOT NULL CHECK (entrySource IN ('manual', 'pattern')),
  UNIQUE (caseId, date, childId),
  FOREIGN KEY (caseId, childId) REFERENCES children (caseId, id) ON DELETE CASCADE
) STRICT;
CREATE INDEX plannedNightsByDate ON nights (caseId, date) WHERE status = 'planned';

CREATE TABLE nightNotes (
  ${RECORD_COLUMNS},
  date TEXT NOT NULL,
  text TEXT NOT NULL,
  UNIQUE (caseId, date)
) STRICT;
`;
