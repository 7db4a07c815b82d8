import { groupBankTransactions } from '../domain/bankCandidates.js';
import { planBankImport } from '../domain/bankImport.js';
import { assertStatementSize, parseBankStatement } from '../domain/bankStatement.js';
import { createValidationError } from '../domain/errors.js';
import { editPaymentRecords, readPaymentRecords } from './paymentRecords.js';
import { prepareSchedule } from './paymentScheduleService.js';
import { assertCanEdit } from './planService.js';

async function parsePickedFile({ files }, { path, sizeBytes }) {
  try {
    assertStatementSize(sizeBytes);
    return parseBankStatement(await files.readBytes(path));
  } finally {
    await files.deletePath(path);
  }
}

function listScheduledPayments(records, schedule, scope) {
  return schedule ? prepareSchedule(records, schedule, scope).payments : [];
}

/**
 * Asks for a file and returns its grouped transactions, or null when the user cancels. Any type can
 * be picked, because Android's providers give CSV files several MIME types.
 */
export async function pickBankStatement(context, caseId, schedule) {
  assertCanEdit(context);
  const [pickedFile] = await context.filePicker.pickFiles();
  if (!pickedFile) {
    return null;
  }
  const statement = await parsePickedFile(context, pickedFile);
  const { records, scope } = await readPaymentRecords(context, caseId);
  return groupBankTransactions(statement, {
    ...scope,
    receipts: records.receipts,
    payments: [...records.payments, ...listScheduledPayments(records, schedule, scope)],
  });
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
    const { records, importedCount, uncoveredCount } = planImport(storedRecords, request, scope);
    if (uncoveredCount > 0 && !request.uncoveredStatus) {
      throw createValidationError({
        uncoveredStatus: "Say what happened to the payments outside this file's dates.",
      });
    }
    return { records, importedCount };
  });
}
