import { caseRepository } from '../database/repositories/caseRepository.js';
import { paymentRepository } from '../database/repositories/paymentRepository.js';
import { receiptRepository } from '../database/repositories/receiptRepository.js';
import { deleteLinkedReminders } from './linkedReminderService.js';
import { assertCanEdit } from './planService.js';
import { createChanges, getTimestamp, getToday } from './recordStamps.js';

async function selectRecords(context, connection, caseId) {
  const { role } = await caseRepository.getCase(connection, caseId);
  return {
    records: {
      payments: await paymentRepository.listRecords(connection, caseId),
      receipts: await receiptRepository.listRecords(connection, caseId),
    },
    scope: { role, today: getToday(context), generateId: context.generateId },
  };
}

/** Returns all of a case's `records`, oldest first, and the `scope` that payment edits take. */
export function readPaymentRecords(context, caseId) {
  return context.database.read((connection) => selectRecords(context, connection, caseId));
}

function diffRows(previousRows, nextRows) {
  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  const nextIds = new Set(nextRows.map(({ id }) => id));
  return {
    insertedRows: nextRows.filter(({ id }) => !previousRowsById.has(id)),
    updatedRows: nextRows.filter((row) => (previousRowsById.get(row.id) ?? row) !== row),
    deletedIds: previousRows.filter(({ id }) => !nextIds.has(id)).map(({ id }) => id),
  };
}

function diffRecords(previousRecords, nextRecords) {
  return {
    payments: diffRows(previousRecords.payments, nextRecords.payments),
    receipts: diffRows(previousRecords.receipts, nextRecords.receipts),
  };
}

async function writeChanges(context, connection, caseId, { payments, receipts }) {
  const createdAt = getTimestamp(context);
  for (const [repository, { insertedRows, updatedRows }] of [
    [paymentRepository, payments],
    [receiptRepository, receipts],
  ]) {
    // A part that is split from a receipt keeps the createdAt of that receipt.
    const stampedRows = insertedRows.map((row) => createChanges(context, { createdAt, ...row }));
    await repository.insertRecords(connection, caseId, stampedRows);
    for (const row of updatedRows) {
      await repository.updateRecord(connection, caseId, row.id, createChanges(context, row));
    }
  }
  // Deletions come last: the cascade would remove a receipt before it moved to another payment.
  await receiptRepository.deleteRecords(connection, caseId, receipts.deletedIds);
  await paymentRepository.deleteRecords(connection, caseId, payments.deletedIds);
  await deleteLinkedReminders(connection, caseId, payments.deletedIds);
}

/**
 * Checks the plan, and saves the result of `editRecords(records, scope)` in one transaction. That
 * result holds the new `records`; its other fields are returned, with `inverseChanges` for Undo.
 */
export async function editPaymentRecords(context, caseId, editRecords) {
  assertCanEdit(context);
  return context.database.write(async (connection) => {
    const { records: previousRecords, scope } = await selectRecords(context, connection, caseId);
    const { records, ...result } = editRecords(previousRecords, scope);
    await writeChanges(context, connection, caseId, diffRecords(previousRecords, records));
    return { ...result, inverseChanges: diffRecords(records, previousRecords) };
  });
}

export async function undoPaymentEdit(context, caseId, { inverseChanges }) {
  assertCanEdit(context);
  await context.database.write((connection) =>
    writeChanges(context, connection, caseId, inverseChanges),
  );
}
