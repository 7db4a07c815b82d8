import { formatLongDay, formatShortDay } from '../../domain/dates.js';
import { formatPence } from '../../domain/money.js';
import { describeEntryTiming } from '../../domain/pack/entryTiming.js';
import { describeAllocation, splitAmountsDue } from '../../domain/pack/ledgerFigures.js';
import { PAYMENT_METHOD_LABELS } from '../../domain/payments/paymentLabels.js';
import { formatCount } from '../../domain/text.js';
import { markup } from '../html.js';
import {
  renderFacts,
  renderItemHeading,
  renderRemark,
  renderTable,
  renderTimingRemark,
  renderTypedText,
  TIMING_COLUMN,
} from './sharedMarkup.js';

const SOURCE_SENTENCE =
  '“From a bank file” means imported from a bank statement, and “From a pattern” means filled in from the regular schedule.';
const LATENESS_SENTENCE =
  'Days late run from the due date to the day the amount was paid in full, or to the last day shown if it is still short.';

export const LEDGER_COLUMNS = [
  { heading: 'Date', className: 'date', widthPercent: 13.5 },
  { heading: 'Entry', widthPercent: 20 },
  { heading: 'Due', className: 'number', widthPercent: 13 },
  { heading: 'Paid', className: 'number', widthPercent: 13 },
  { heading: 'Days late', className: 'number', widthPercent: 11 },
  { heading: 'Balance', className: 'number', widthPercent: 13.5 },
  TIMING_COLUMN,
];

export const RECEIPT_COLUMNS = [
  { heading: 'Date', className: 'date', widthPercent: 15 },
  { heading: 'Entry', widthPercent: 49 },
  { heading: 'Paid', className: 'number', widthPercent: 20 },
  TIMING_COLUMN,
];

function formatOptionalPence(pence) {
  return pence !== 0 && formatPence(pence);
}

function renderLabeledText(label, text) {
  return text && markup`${label}: ${renderTypedText(text)}`;
}

function listBalanceFacts(schedule, rangeFrom) {
  const { alreadyOwedPence, fellDuePence } = splitAmountsDue(schedule);
  return [
    {
      label: `Opening balance on ${formatLongDay(rangeFrom)}`,
      value: formatPence(schedule.openingBalancePence),
    },
    {
      label: 'Plus arrears from before these records',
      value: formatOptionalPence(alreadyOwedPence),
    },
    { label: 'Plus amounts due in the period', value: formatPence(fellDuePence) },
    { label: 'Less amounts paid in the period', value: formatPence(schedule.totalPaidPence) },
    {
      label: `Closing balance on ${formatLongDay(schedule.asAtDay)}`,
      value: formatPence(schedule.closingBalancePence),
      isEmphasized: true,
    },
  ];
}

function renderTotals(schedule, rangeFrom) {
  const balanceFacts = listBalanceFacts(schedule, rangeFrom);
  const arrearsFact = {
    label: 'Arrears: shortfalls on payments past their due date',
    value: formatPence(schedule.arrearsPence),
    isEmphasized: true,
  };
  const adjustmentFacts = [
    { label: 'Less credit from overpayments', value: formatOptionalPence(schedule.creditPence) },
    {
      label: 'Plus due on the last day, not yet late',
      value: formatOptionalPence(schedule.dueOnLastDayPence),
    },
    { label: 'Less paid in advance', value: formatOptionalPence(schedule.advancePence) },
  ].filter(({ value }) => value);
  if (adjustmentFacts.length === 0) {
    return renderFacts([...balanceFacts, arrearsFact], 'amounts');
  }
  return markup`${renderFacts(balanceFacts, 'amounts')}
    <h2>From the arrears to the closing balance</h2>
    ${renderFacts([arrearsFact, ...adjustmentFacts, balanceFacts.at(-1)], 'amounts')}`;
}

function createDueRow({ date, balancePence }, payment, asAtDay) {
  return {
    cells: [
      formatShortDay(date),
      payment.kind === 'openingBalance' ? 'Already owed' : 'Amount due',
      formatPence(payment.amountDuePence),
      null,
      payment.daysLate || null,
      formatPence(balancePence),
      describeEntryTiming(payment, date),
    ],
    details: [
      payment.arrearsPence > 0 &&
        `${formatPence(payment.arrearsPence)} of this was unpaid on ${formatShortDay(asAtDay)}`,
      renderLabeledText('Note', payment.note),
    ],
  };
}

function createReceiptRow(line, paymentsById) {
  const { date, paidPence, balancePence, reference } = line;
  return {
    cells: [
      formatShortDay(date),
      'Payment made',
      null,
      formatPence(paidPence),
      null,
      formatPence(balancePence),
      describeEntryTiming(line, date),
    ],
    details: [describeAllocation(line, paymentsById), renderLabeledText('Reference', reference)],
  };
}

function renderLedger(schedule, rangeFrom) {
  const paymentsById = new Map(schedule.payments.map((payment) => [payment.id, payment]));
  const lineRows = schedule.ledger.map((line) =>
    line.type === 'receipt'
      ? createReceiptRow(line, paymentsById)
      : createDueRow(line, paymentsById.get(line.id), schedule.asAtDay),
  );
  const createBalanceRow = (day, label, balancePence, totals = [null, null]) => ({
    cells: [formatShortDay(day), label, ...totals, null, formatPence(balancePence), null],
    isEmphasized: true,
  });
  return renderTable(LEDGER_COLUMNS, [
    createBalanceRow(rangeFrom, 'Opening balance', schedule.openingBalancePence),
    ...lineRows,
    createBalanceRow(schedule.asAtDay, 'Closing balance', schedule.closingBalancePence, [
      formatPence(schedule.totalDuePence),
      formatPence(schedule.totalPaidPence),
    ]),
  ]);
}

export function renderPaymentSchedule(item, { rangeFrom }) {
  return markup`${renderItemHeading(item)}
    ${renderTotals(item.schedule, rangeFrom)}
    ${renderRemark('A positive balance is owed by the paying parent, and a negative balance is credit. The balance and the arrears include anything owed from before the period.')}
    <h2>Every amount due and paid</h2>
    ${renderTimingRemark(SOURCE_SENTENCE, LATENESS_SENTENCE)}
    ${renderLedger(item.schedule, rangeFrom)}`;
}

function renderReceipts(receipts) {
  const rows = receipts.map((receipt) => ({
    cells: [
      formatShortDay(receipt.date),
      receipt.transferId ? 'Part of a lump sum' : 'Payment made',
      formatPence(receipt.amountPence),
      describeEntryTiming(receipt, receipt.date),
    ],
    details: [renderLabeledText('Reference', receipt.reference)],
  }));
  return markup`<h2>Money paid</h2>${renderTable(RECEIPT_COLUMNS, rows)}`;
}

export function renderPayment(item, { today }) {
  const { payment } = item;
  const facts = [
    { label: 'Amount due', value: formatPence(payment.amountDuePence) },
    { label: 'Amount paid', value: formatPence(payment.amountReceivedPence) },
    { label: 'Shortfall', value: formatOptionalPence(payment.arrearsPence) },
    { label: 'Overpaid', value: formatOptionalPence(payment.creditPence) },
    { label: 'Late by', value: payment.daysLate > 0 && formatCount(payment.daysLate, 'day') },
    { label: 'Method', value: PAYMENT_METHOD_LABELS[payment.method] },
    { label: 'Note', value: payment.note && renderTypedText(payment.note) },
    { label: 'Recorded', value: describeEntryTiming(payment, payment.dueDate) },
  ];
  return markup`${renderItemHeading(item)}
    ${renderFacts(facts)}
    ${renderTimingRemark(
      `This is one selected payment as it stood on ${formatLongDay(today)}, not the balance of the account.`,
    )}
    ${payment.receipts.length > 0 && renderReceipts(payment.receipts)}`;
}
