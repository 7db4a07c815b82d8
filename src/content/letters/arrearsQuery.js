import { addMonthsToDay, formatLongDay } from '../../domain/dates.js';
import { formatPence, sumPence } from '../../domain/money.js';
import {
  describeEnclosures,
  EVIDENCE_QUESTION,
  formatBullets,
  formatSteps,
  introduceText,
} from './sharedWording.js';

function describeBalance(balancePence) {
  if (balancePence === 0) {
    return 'nothing owing';
  }
  return `${formatPence(Math.abs(balancePence))} ${balancePence > 0 ? 'owing' : 'paid in advance or overpaid'}`;
}

function describeTotalDue({ totalDuePence, ledger }) {
  const earlierArrearsPence = sumPence(
    ledger.filter(({ type }) => type === 'openingBalance'),
    'duePence',
  );
  return earlierArrearsPence > 0
    ? `${formatPence(totalDuePence)}, including ${formatPence(earlierArrearsPence)} of arrears brought forward`
    : formatPence(totalDuePence);
}

// An amount due on the period's last day is in the balance, but is not yet in arrears.
function describeClosingBalance({ closingBalancePence, dueOnLastDayPence }) {
  const notOverduePence = Math.min(dueOnLastDayPence, closingBalancePence);
  return notOverduePence > 0
    ? `${describeBalance(closingBalancePence)}, of which ${formatPence(notOverduePence)} only fell due that day`
    : describeBalance(closingBalancePence);
}

function describeFigures({ role, payments }) {
  if (!payments) {
    return null;
  }
  return introduceText(
    'My own records for that period show:',
    formatBullets([
      `Balance at the start: ${describeBalance(payments.openingBalancePence)}`,
      `Total due: ${describeTotalDue(payments)}`,
      `Total I ${role === 'payer' ? 'paid' : 'received'}: ${formatPence(payments.totalPaidPence)}`,
      `Balance at the end: ${describeClosingBalance(payments)}`,
    ]),
  );
}

const FINAL_REQUESTS = {
  payer:
    'Correct the account if it is wrong, and consider pausing any new enforcement action while you check it.',
  receiver:
    'Correct the account if it is wrong, and tell me what you will do to collect anything owed, and by when.',
};

export const ARREARS_QUERY = {
  title: 'Arrears query',
  subject: 'Query about the balance on my account',
  description: 'Ask for a breakdown, using your own figures.',
  icon: 'cash',
  chaseDayCount: 28,
  getDefaultAnswers: ({ today, firstPaymentDay }) => ({
    periodFrom:
      firstPaymentDay && firstPaymentDay <= today ? firstPaymentDay : addMonthsToDay(today, -12),
    periodTo: today,
  }),
  questions: [
    {
      name: 'periodFrom',
      type: 'pastDate',
      label: 'Period from',
      requiredMessage: 'Choose the start of the period.',
    },
    {
      name: 'periodTo',
      type: 'pastDate',
      label: 'Period to',
      hint: 'Your totals for this period come from Payments.',
      requiredMessage: 'Choose the end of the period.',
      notBefore: 'periodFrom',
    },
    {
      name: 'concern',
      type: 'longText',
      label: 'What looks wrong?',
      hint: 'For example the balance you were told, or a payment that is missing from it.',
    },
    EVIDENCE_QUESTION,
  ],
  composeParagraphs: ({ answers, facts }) => [
    answers.periodFrom &&
      answers.periodTo &&
      `I am asking you to check my account for the period from ${formatLongDay(answers.periodFrom)} to ${formatLongDay(answers.periodTo)}.`,
    describeFigures(facts),
    introduceText('My concern is this:', answers.concern),
    describeEnclosures(answers.evidence),
    introduceText(
      'Please:',
      formatSteps([
        'Send me a full breakdown for that period, showing each amount due, each payment, and every fee and adjustment, with their dates.',
        facts.payments
          ? 'Explain any difference between your balance and my records.'
          : 'Explain how you arrived at the balance.',
        FINAL_REQUESTS[facts.role],
      ]),
    ),
  ],
};
