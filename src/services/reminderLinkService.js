// A "link target" is `{ linkedType, linkedId, title, subtitle }`: a record as a reminder shows it.
import { getLetterTitle } from '../content/letters/index.js';
import { linkedRecordRepository } from '../database/repositories/linkedRecordRepository.js';
import { getCallTitle } from '../domain/calls/callLabels.js';
import { addMonthsToDay, formatDay, formatTimestamp } from '../domain/dates.js';
import { AppError } from '../domain/errors.js';
import { formatPence } from '../domain/money.js';
import { getToday } from './recordStamps.js';

// A payment schedule runs far ahead, and its distant rows would fill the start of the list.
const FUTURE_MONTH_COUNT = 2;

const RECORD_FORMATTERS = {
  call: (call) => ({ title: getCallTitle(call), subtitle: formatTimestamp(call.at) }),
  payment: ({ amountDuePence, dueDate }) => ({
    title: `${formatPence(amountDuePence)} due`,
    subtitle: formatDay(dueDate),
  }),
  document: ({ title, documentDate }) => ({ title, subtitle: formatDay(documentDate) }),
  letter: ({ templateKey, letterDate }) => ({
    title: getLetterTitle(templateKey),
    subtitle: formatDay(letterDate),
  }),
};

function createLinkTarget(linkedType, record) {
  return { linkedType, linkedId: record.id, ...RECORD_FORMATTERS[linkedType](record) };
}

/** Resolves to null without a link, or when the linked record no longer exists. */
export async function findLinkTarget(connection, caseId, link) {
  if (!link.linkedType) {
    return null;
  }
  const record = await linkedRecordRepository.findLinkedRecord(connection, caseId, link);
  return record && createLinkTarget(link.linkedType, record);
}

export async function assertLinkExists(connection, caseId, link) {
  if (!(await linkedRecordRepository.findLinkedRecord(connection, caseId, link))) {
    throw new AppError(
      'recordNotFound',
      `Case ${caseId} has no ${link.linkedType} with id ${link.linkedId}`,
    );
  }
}

/** Lists the records of `linkedType` that a reminder can link to, latest first. */
export async function listLinkTargets(context, caseId, linkedType, limit) {
  const beforeDay = addMonthsToDay(getToday(context), FUTURE_MONTH_COUNT);
  const records = await context.database.read((connection) =>
    linkedRecordRepository.listLinkableRecords(connection, caseId, {
      linkedType,
      beforeDay,
      limit,
    }),
  );
  return records.map((record) => createLinkTarget(linkedType, record));
}
