import { RECORD_COLUMNS } from './recordColumns.js';

export const PAYMENT_TABLES = `
CREATE TABLE payments (
  ${RECORD_COLUMNS},
  kind TEXT NOT NULL CHECK (kind IN ('regular', 'openingBalance')),
  dueDate TEXT NOT NULL,
  amountDuePence INTEGER NOT NULL CHECK (amountDuePence >= 0),
  method TEXT NOT NULL CHECK (method IN ('direct', 'collect', 'other')),
  note TEXT,
  UNIQUE (caseId, id)
) STRICT;
CREATE INDEX paymentsByDueDate ON payments (caseId, dueDate, kind, amountDuePence, id);

CREATE TABLE receipts (
  ${RECORD_COLUMNS},
  paymentId TEXT NOT NULL,
  date TEXT NOT NULL,
  amountPence INTEGER NOT NULL CHECK (amountPence > 0),
  reference TEXT,
  entrySource TEXT NOT NULL CHECK (entrySource IN ('manual', 'pattern', 'bankImport')),
  -- Shared by the receipts into which one lump sum was split.
  transferId TEXT,
  -- Identifies an imported bank transaction, so that an overlapping file adds nothing twice.
  importKey TEXT,
  FOREIGN KEY (caseId, paymentId) REFERENCES payments (caseId, id) ON DELETE CASCADE
) STRICT;
-- With paymentsByDueDate, this covers the arrears query, which then reads no table rows.
CREATE INDEX receiptsByPayment ON receipts (caseId, paymentId, date, amountPence);
`;
