// A "link target" is `{ linkedType, linkedId, title, subtitle }`: a record as a reminder shows it.
import { getLetterTitle } from '../content/letters/index.js';
import { callRepository } from '../database/repositories/callRepository.js';
import { documentRepository } from '../database/repositories/documentRepository.js';
import { letterRepository } from '../database/repositories/letterRepository.js';
import { paymentRepository } from '../database/repositories/paymentRepository.js';
import { getCallTitle } from '../domain/callLabels.js';
import { addMonthsToDay, formatDay, formatTimestamp } from '../domain/dates.js';
import { formatPence } from '../domain/money.js';
import { getToday } from './recordStamps.js';

// A payment schedule runs far ahead, and its distant rows would fill the start of the list.
const FUTURE_MONTH_COUNT = 2;

const LINKED_TYPES = {
  call: {
    repository: callRepository,
    dateColumn: 'at',
    describeRecord: (call) => ({ title: getCallTitle(call), subtitle: formatTimestamp(call.at) }),
  },
  payment: {
    repository: paymentRepository,
    dateColumn: 'dueDate',
    describeRecord: ({ amountDuePence, dueDate }) => ({
      title: `${formatPence(amountDuePence)} due`,
      subtitle: formatDay(dueDate),
    }),
  },
  document: {
    repository: documentRepository,
    dateColumn: 'documentDate',
    describeRecord: ({ title, documentDate }) => ({ title, subtitle: formatDay(documentDate) }),
  },
  letter: {
    repository: letterRepository,
    dateColumn: 'letterDate',
    describeRecord: ({ templateKey, letterDate }) => ({
      title: getLetterTitle(templateKey),
      subtitle: formatDay(letterDate),
    }),
  },
};

async function selectLinkTargets(connection, caseId, linkedType, options) {
  const { repository, describeRecord } = LINKED_TYPES[linkedType];
  const records = await repository.listRecords(connection, caseId, options);
  return records.map((record) => ({ linkedType, linkedId: record.id, ...describeRecord(record) }));
}

/** Resolves to null without a link, or when the linked record no longer exists. */
export async function findLinkTarget(connection, caseId, { linkedType, linkedId }) {
  if (!linkedType) {
    return null;
  }
  const options = { where: 'id = ?', parameters: [linkedId] };
  const [target] = await selectLinkTargets(connection, caseId, linkedType, options);
  return target ?? null;
}

/** Throws `recordNotFound` unless the linked record is in this case. */
export async function assertLinkExists(connection, caseId, { linkedType, linkedId }) {
  await LINKED_TYPES[linkedType].repository.getRecord(connection, caseId, linkedId);
}

/** Lists the records of `linkedType` that a reminder can link to, latest first. */
export function listLinkTargets(context, caseId, linkedType, limit) {
  const { dateColumn } = LINKED_TYPES[linkedType];
  return context.database.read((connection) =>
    selectLinkTargets(connection, caseId, linkedType, {
      where: `${dateColumn} <= ?`,
      parameters: [addMonthsToDay(getToday(context), FUTURE_MONTH_COUNT)],
      order: `${dateColumn} DESC`,
      limit,
    }),
  );
}
