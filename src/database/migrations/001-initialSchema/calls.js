import { RECORD_COLUMNS } from './recordColumns.js';

export const CALL_TABLES = `
CREATE TABLE calls (
  ${RECORD_COLUMNS},
  at TEXT NOT NULL,
  staffName TEXT,
  department TEXT,
  summary TEXT NOT NULL,
  followUp INTEGER NOT NULL CHECK (followUp IN (0, 1))
) STRICT;
CREATE INDEX callsByTime ON calls (caseId, at);

CREATE TABLE reminders (
  ${RECORD_COLUMNS},
  title TEXT NOT NULL,
  at TEXT NOT NULL,
  alertMinutesBefore INTEGER NOT NULL CHECK (alertMinutesBefore >= 0),
  linkedType TEXT CHECK (linkedType IN ('call', 'document', 'letter', 'payment')),
  linkedId TEXT,
  -- 1 when the user created it; 0 when the linked record generated it and may replace it.
  isManual INTEGER NOT NULL ON CONFLICT REPLACE DEFAULT 0 CHECK (isManual IN (0, 1)),
  notificationId TEXT,
  done INTEGER NOT NULL CHECK (done IN (0, 1))
) STRICT;
CREATE INDEX remindersByTime ON reminders (caseId, done, at);
CREATE INDEX remindersByLink ON reminders (caseId, linkedId);
`;
