import { selectStatementRows } from '../../src/domain/bank/bankCandidates.js';
import { pickBankStatement } from '../../src/services/bankImportService.js';
import { savePayment } from '../../src/services/paymentEditService.js';
import { getPaymentSchedule } from '../../src/services/paymentService.js';

/** Saves a payment with `[date, amountText]` receipts, and returns the result of `savePayment`. */
export function addPayment({ context, caseId }, dueDate, amountDue, receipts = [], fields = {}) {
  return savePayment(context, caseId, {
    dueDate,
    amountDue,
    receipts: receipts.map(([date, amount]) => ({ date, amount })),
    ...fields,
  });
}

/** Returns the summaries of the payments due so far, oldest first. */
export async function listPayments({ context, caseId }) {
  return (await getPaymentSchedule(context, caseId)).payments;
}

/** Makes the next pick return an HSBC file of `dd/MM/yyyy,description,amount` lines. */
export function queueBankFile(context, lines) {
  const bytes = new TextEncoder().encode(lines.join('\n'));
  context.filePicker.queueSelection([{ name: 'statement.csv', bytes }]);
}

/** Picks a file of `lines` and returns an import request with every row ticked. */
export async function createImportRequest({ context, caseId }, lines, fields = {}) {
  queueBankFile(context, lines);
  const statement = await pickBankStatement(context, caseId, { schedule: fields.schedule });
  const keys = statement.groups.flatMap(({ rows }) => rows.map(({ importKey }) => importKey));
  return { ...selectStatementRows(statement, new Set(keys)), ...fields };
}
