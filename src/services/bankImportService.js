import { groupBankTransactions } from '../domain/bank/bankCandidates.js';
import { planBankImport } from '../domain/bank/bankImport.js';
import { assertStatementSize, readBankStatement } from '../domain/bankStatement.js';
import { createValidationError } from '../domain/errors.js';
import { runTaskInTimeSlices } from '../domain/incrementalTask.js';
import { editPaymentRecords, readPaymentRecords } from './paymentRecords.js';
import { prepareSchedule } from './paymentScheduleService.js';
import { assertCanEdit } from './planService.js';

async function readPickedFile({ files }, { path, sizeBytes }) {
  try {
    assertStatementSize(sizeBytes);
    return await files.readBytes(path);
  } finally {
    await files.deletePath(path);
  }
}

function listScheduledPayments(records, schedule, scope) {
  return schedule ? prepareSchedule(records, schedule, scope).payments : [];
}

/**
 * Asks for a file and returns its grouped transactions, or null when the user cancels. Any type can
 * be picked, because Android's providers give CSV files several MIME types. A large file calls
 * `onProgress(fraction)` as it is read.
 */
export async function pickBankStatement(context, caseId, { schedule, onProgress = () => {} } = {}) {
  assertCanEdit(context);
  const [pickedFile] = await context.filePicker.pickFiles();
  if (!pickedFile) {
    return null;
  }
  const bytes = await readPickedFile(context, pickedFile);
  const statement = await runTaskInTimeSlices(readBankStatement(bytes), (fraction) =>
    onProgress(fraction / 2),
  );
  const { records, scope } = await readPaymentRecords(context, caseId);
  const groupingTask = groupBankTransactions(statement, {
    ...scope,
    receipts: records.receipts,
    payments: [...records.payments, ...listScheduledPayments(records, schedule, scope)],
  });
  return runTaskInTimeSlices(groupingTask, (fraction) => onProgress((1 + fraction) / 2));
}

function planImport(records, { schedule, ...request }, scope) {
  const scheduledPayments = listScheduledPayments(records, schedule, scope);
  return planBankImport(records, { ...request, scheduledPayments }, scope);
}

/** `request` is that of `planBankImport`, with an optional `schedule` form to save alongside. */
export async function previewBankImport(context, caseId, request) {
  const { records, scope } = await readPaymentRecords(context, caseId);
  const { records: nextRecords, ...preview } = planImport(records, request, scope);
  return preview;
}

export function saveBankImport(context, caseId, request) {
  return editPaymentRecords(context, caseId, (storedRecords, scope) => {
    const plan = planImport(storedRecords, request, scope);
    if (plan.uncoveredCount > 0 && !request.uncoveredStatus) {
      throw createValidationError({
        uncoveredStatus: "Say what happened to the payments outside this file's dates.",
      });
    }
    if (plan.unconfirmedTransfers.length > 0 && !request.replacedIds) {
      throw createValidationError({
        replacedIds: "Say which is right: the bank's figures, or both.",
      });
    }
    return { records: plan.records, importedCount: plan.importedCount };
  });
}
