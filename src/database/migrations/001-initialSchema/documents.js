import { RECORD_COLUMNS } from './recordColumns.js';

export const DOCUMENT_TABLES = `
CREATE TABLE documents (
  ${RECORD_COLUMNS},
  title TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('received', 'decision', 'evidence', 'other')),
  documentDate TEXT NOT NULL,
  note TEXT,
  decisionType TEXT,
  decisionStage TEXT CHECK (decisionStage IN
    ('received', 'reconsiderationRequested', 'noticeReceived', 'appealed', 'closed')),
  -- The date on the reconsideration notice, which the appeal deadline runs from.
  noticeDate TEXT,
  -- The deadline of the current stage, or NULL when the stage has none.
  deadlineType TEXT CHECK (deadlineType IN ('reconsideration', 'appeal', 'caseExaminer')),
  deadlineDate TEXT,
  hasDeadlineReminders INTEGER CHECK (hasDeadlineReminders IN (0, 1)),
  UNIQUE (caseId, id)
) STRICT;
CREATE INDEX documentsByDate ON documents (caseId, documentDate, createdAt);
CREATE INDEX documentsByDeadline ON documents (caseId, deadlineDate);

CREATE TABLE documentFiles (
  ${RECORD_COLUMNS},
  documentId TEXT NOT NULL,
  sortIndex INTEGER NOT NULL,
  filePath TEXT NOT NULL,
  mimeType TEXT NOT NULL CHECK (mimeType IN ('application/pdf', 'image/jpeg')),
  sizeBytes INTEGER NOT NULL,
  pageCount INTEGER NOT NULL,
  FOREIGN KEY (caseId, documentId) REFERENCES documents (caseId, id) ON DELETE CASCADE
) STRICT;
CREATE INDEX documentFilesByDocument ON documentFiles (caseId, documentId);
`;
