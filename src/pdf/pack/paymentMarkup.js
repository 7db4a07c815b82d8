import { formatLongDay, formatShortDay } from '../../domain/dates.js';
import { formatPence } from '../../domain/money.js';
import { describeEntryTiming } from '../../domain/pack/entryTiming.js';
import { PAYMENT_METHOD_LABELS } from '../../domain/paymentLabels.js';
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

const LEDGER_COLUMNS = [
  { heading: 'Date', className: 'date' },
  { heading: 'Entry' },
  { heading: 'Due', className: 'number' },
  { heading: 'Paid', className: 'number' },
  { heading: 'Days late', className: 'number' },
  { heading: 'Balance', className: 'number' },
  TIMING_COLUMN,
];

function formatOptionalPence(pence) {
  return pence !== 0 && formatPence(pence);
}

function renderLabeledText(label, text) {
  return text && markup`${label}: ${renderTypedText(text)}`;
}

function renderTotals(schedule, rangeFrom) {
  const asAtText = formatLongDay(schedule.asAtDay);
  const balanceFacts = [
    {
      label: `Opening balance on ${formatLongDay(rangeFrom)}`,
      value: formatPence(schedule.openingBalancePence),
    },
    { label: 'Plus amounts due in the period', value: formatPence(schedule.totalDuePence) },
    { label: 'Less amounts paid in the period', value: formatPence(schedule.totalPaidPence) },
    {
      label: `Closing balance on ${asAtText}`,
      value: formatPence(schedule.closingBalancePence),
      isEmphasized: true,
    },
    {
      label: 'Arrears: shortfalls on payments past their due date',
      value: formatPence(schedule.arrearsPence),
      isEmphasized: true,
    },
    { label: 'Less credit from overpayments', value: formatOptionalPence(schedule.creditPence) },
    {
      label: 'Plus due on the last day, not yet late',
      value: formatOptionalPence(schedule.dueOnLastDayPence),
    },
    { label: 'Less paid in advance', value: formatOptionalPence(schedule.advancePence) },
  ];
  return markup`${renderFacts(balanceFacts, 'amounts')}
    ${renderRemark('A positive balance is owed by the paying parent, and a negative balance is credit. The balance and the arrears include anything owed from before the period.')}`;
}

function createDueRow({ date, balancePence }, payment) {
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
      payment.arrearsPence > 0 && `${formatPence(payment.arrearsPence)} of this is still unpaid`,
      renderLabeledText('Note', payment.note),
    ],
  };
}

function createReceiptRow(line) {
  const { date, paidPence, balancePence, paymentIds, reference } = line;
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
    details: [
      paymentIds.length > 1 && `A lump sum, put towards ${paymentIds.length} amounts due`,
      renderLabeledText('Reference', reference),
    ],
  };
}

function renderLedger(schedule, rangeFrom) {
  const paymentsById = new Map(schedule.payments.map((payment) => [payment.id, payment]));
  const lineRows = schedule.ledger.map((line) =>
    line.type === 'receipt'
      ? createReceiptRow(line)
      : createDueRow(line, paymentsById.get(line.id)),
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
    <h2>Every amount due and paid</h2>
    ${renderLedger(item.schedule, rangeFrom)}
    ${renderTimingRemark(SOURCE_SENTENCE, LATENESS_SENTENCE)}`;
}

function renderReceipts(receipts) {
  const columns = [
    { heading: 'Date', className: 'date' },
    { heading: 'Entry' },
    { heading: 'Paid', className: 'number' },
    TIMING_COLUMN,
  ];
  const rows = receipts.map((receipt) => ({
    cells: [
      formatShortDay(receipt.date),
      receipt.transferId ? 'Part of a lump sum' : 'Payment made',
      formatPence(receipt.amountPence),
      describeEntryTiming(receipt, receipt.date),
    ],
    details: [renderLabeledText('Reference', receipt.reference)],
  }));
  return markup`<h2>Money paid</h2>${renderTable(columns, rows)}`;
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
    ${payment.receipts.length > 0 && renderReceipts(payment.receipts)}
    ${renderTimingRemark(
      `This is one selected payment as it stood on ${formatLongDay(today)}, not the balance of the account.`,
    )}`;
}
