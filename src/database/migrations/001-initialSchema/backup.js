// Home counts the records that changed since the last backup, in all cases, after every write.
export const BACKUP_INDEXES = `
CREATE INDEX nightsByUpdateTime ON nights (updatedAt);
CREATE INDEX nightNotesByUpdateTime ON nightNotes (updatedAt);
CREATE INDEX paymentsByUpdateTime ON payments (updatedAt);
CREATE INDEX receiptsByUpdateTime ON receipts (updatedAt);
CREATE INDEX callsByUpdateTime ON calls (updatedAt);
CREATE INDEX remindersByUpdateTime ON reminders (updatedAt);
CREATE INDEX documentsByUpdateTime ON documents (updatedAt);
CREATE INDEX lettersByUpdateTime ON letters (updatedAt);
CREATE INDEX packsByUpdateTime ON packs (updatedAt);
`;
