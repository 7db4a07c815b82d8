import { pickBankStatement, saveBankImport } from '../../../src/services/bankImportService.js';
import {
  correctCollectFees,
  deletePayments,
  markPaid,
  putCreditTowardsArrears,
} from '../../../src/services/paymentEditService.js';
import { undoPaymentEdit } from '../../../src/services/paymentRecords.js';
import { changeAmountDue, createSchedule } from '../../../src/services/paymentScheduleService.js';
import { describePlanGating } from '../../support/describePlanGating.js';
import { addPayment, createImportRequest } from '../../support/payments.js';

const SCHEDULE = {
  amountDue: '400',
  frequency: 'weekly',
  firstDueDate: '2027-02-01',
  endDate: '2027-03-01',
};

// Each operation runs on a case with one short payment and one credit.
const OPERATIONS = {
  savePayment: (fixture) => addPayment(fixture, '2027-01-08', '400'),
  deletePayments: ({ context, caseId, paymentId }) => deletePayments(context, caseId, [paymentId]),
  markPaid: ({ context, caseId, paymentId }) => markPaid(context, caseId, [paymentId]),
  putCreditTowardsArrears: ({ context, caseId }) => putCreditTowardsArrears(context, caseId),
  correctCollectFees: ({ context, caseId }) => correctCollectFees(context, caseId),
  createSchedule: ({ context, caseId }) => createSchedule(context, caseId, SCHEDULE),
  changeAmountDue: ({ context, caseId }) =>
    changeAmountDue(context, caseId, { amountDue: '450', fromDay: '2026-01-01' }),
  undoPaymentEdit: ({ context, caseId, inverseChanges }) =>
    undoPaymentEdit(context, caseId, { inverseChanges }),
  pickBankStatement: ({ context, caseId }) => pickBankStatement(context, caseId),
  saveBankImport: ({ context, caseId, request }) => saveBankImport(context, caseId, request),
};

for (const [operationName, runOperation] of Object.entries(OPERATIONS)) {
  describePlanGating(operationName, async (fixture) => {
    await addPayment(fixture, '2026-12-01', '400', [['2026-12-01', '450']]);
    const shortPayment = await addPayment(fixture, '2027-01-01', '400');
    const request = await createImportRequest(fixture, ['02/01/2027,A EXAMPLE,-400']);
    return () => runOperation({ ...fixture, ...shortPayment, request });
  });
}
