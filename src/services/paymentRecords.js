import { paymentRepository } from '../database/repositories/paymentRepository.js';
import { receiptRepository } from '../database/repositories/receiptRepository.js';

async function selectRecords(connection, caseId) {
  return {
    payments: await paymentRepository.listRecords(connection, caseId),
    receipts: await receiptRepository.listRecords(connection, caseId),
  };
}

/** Returns all of a case's `{ payments, receipts }`, oldest first. */
export function readPaymentRecords(context, caseId) {
  return context.database.read((connection) => selectRecords(connection, caseId));
}
