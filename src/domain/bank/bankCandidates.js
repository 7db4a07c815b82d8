// Turns parsed bank transactions into the rows that the user can tick.
import { compareByDate } from '../payments/arrears.js';
import { AppError } from '../errors.js';
import { MAX_NAME_LENGTH } from '../fieldSchemas.js';
import { groupBy } from '../groupBy.js';
import { MAX_AMOUNT_PENCE, sumPence } from '../money.js';

const UNNAMED_COUNTERPARTY = 'No description';

// Words that banks put around a name.
const BANKING_WORDS = new Set(
  `AUTOMATED BAC BACS BANK BGC BILL BP CARD CR CREDIT DD DEBIT DIRECT DR FASTER FP FPI FPO GIRO MISS
   MR MRS MS ONLINE ORDER PAYMENT PAYMENTS RECEIPT REF REFERENCE SO STANDING STO TFR TRANSFER VIA
   VIS`.split(/\s+/),
);

/** Account, card and sort code numbers have too many forms to recognise, so every digit goes. */
export function removeNumbers(description) {
  return description
    .replace(/[\d*][\d*\-/.:]*/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/( ?,)+/g, ',')
    .replace(/^[ ,]+|[ ,]+$/g, '');
}

function findNameWords(text) {
  const words = text.split(/[\s.]+/).filter((word) => /\p{L}/u.test(word));
  const isBankingWord = (word) => BANKING_WORDS.has(word.toUpperCase());
  // Santander writes "FASTER PAYMENTS RECEIPT REF.X FROM A EXAMPLE".
  const prepositionIndex = words.findIndex((word) => /^(from|to)$/i.test(word));
  const startIndex = prepositionIndex > 0 && !isBankingWord(words[0]) ? 0 : prepositionIndex + 1;
  const nameWords = words.slice(startIndex).filter((word) => !isBankingWord(word));
  const firstFullWordIndex = nameWords.findIndex((word) => word.length > 1);
  return nameWords.slice(0, Math.max(2, firstFullWordIndex + 1));
}

/** Estimates the payer or payee: the first two words, or any initials and a surname. */
export function findCounterparty(description) {
  const nameWords = description
    .split(',')
    .map(findNameWords)
    .find((words) => words.length > 0);
  return nameWords?.join(' ') ?? UNNAMED_COUNTERPARTY;
}

/** The occurrence number keeps two identical transfers on one day apart, in every file. */
function* createCandidates(transactions, importedKeys) {
  const occurrenceCounts = new Map();
  const candidates = [];
  for (const { date, description, amountPence: signedPence } of transactions) {
    const reference = removeNumbers(description.slice(0, MAX_NAME_LENGTH));
    const counterparty = findCounterparty(reference);
    const amountPence = Math.abs(signedPence);
    const identity = `${date}|${amountPence}|${counterparty.toUpperCase()}`;
    occurrenceCounts.set(identity, (occurrenceCounts.get(identity) ?? 0) + 1);
    const importKey = `${identity}|${occurrenceCounts.get(identity)}`;
    const isImported = importedKeys.has(importKey);
    candidates.push({ importKey, date, amountPence, reference, counterparty, isImported });
    yield candidates.length / transactions.length;
  }
  return candidates;
}

/** Groups with an amount that equals one of `amountsDuePence` come first, then the largest. */
function createGroups(candidates, amountsDuePence) {
  const rowsByName = groupBy(candidates, ({ counterparty }) => counterparty.toUpperCase());
  return [...rowsByName]
    .map(([id, rows]) => ({
      id,
      name: rows[0].counterparty,
      rows,
      totalPence: sumPence(rows, 'amountPence'),
      isLikely: rows.some(({ amountPence }) => amountsDuePence.has(amountPence)),
    }))
    .sort(
      (first, second) => second.isLikely - first.isLikely || second.totalPence - first.totalPence,
    );
}

/**
 * An incremental task. Keeps the money that goes out for a payer, or comes in for a receiver, and
 * groups it by payee or payer. A row's `isImported` is true when one of `receipts` already holds it.
 */
export function* groupBankTransactions(statement, { role, today, payments, receipts }) {
  const transactions = statement.transactions
    .filter(({ date }) => date <= today)
    .sort(compareByDate);
  const sign = role === 'payer' ? -1 : 1;
  const directedTransactions = transactions.filter(({ amountPence }) => amountPence * sign > 0);
  const eligibleTransactions = directedTransactions.filter(
    ({ amountPence }) => amountPence * sign <= MAX_AMOUNT_PENCE,
  );
  if (eligibleTransactions.length === 0) {
    throw new AppError('bankFileWrongDirection', `No past transaction suits role ${role}`, {
      details: { role },
    });
  }
  const importedKeys = new Set(receipts.map(({ importKey }) => importKey));
  const candidates = yield* createCandidates(eligibleTransactions, importedKeys);
  return {
    groups: createGroups(candidates, new Set(payments.map(({ amountDuePence }) => amountDuePence))),
    firstDay: transactions[0].date,
    lastDay: transactions.at(-1).date,
    oppositeRowCount: transactions.length - directedTransactions.length,
    skippedRowCount:
      statement.skippedRowCount +
      (statement.transactions.length - transactions.length) +
      (directedTransactions.length - eligibleTransactions.length),
  };
}

/** Returns what an import needs of a grouped statement: its dates, and the ticked `rows` only. */
export function selectStatementRows({ groups, firstDay, lastDay }, selectedKeys) {
  const allRows = groups.flatMap(({ rows }) => rows);
  return {
    firstDay,
    lastDay,
    rows: allRows.filter(({ importKey }) => selectedKeys.has(importKey)),
    alreadyImportedKeys: allRows
      .filter(({ isImported }) => isImported)
      .map(({ importKey }) => importKey),
  };
}
