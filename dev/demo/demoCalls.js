import { callRepository } from '../../src/database/repositories/callRepository.js';
import { reminderRepository } from '../../src/database/repositories/reminderRepository.js';
import { addDaysToDay, toTimestamp } from '../../src/domain/dates.js';
import { createDemoRecord } from './createDemoRecord.js';

const CALLS_PER_YEAR = 40 / 3;
const DAYS_BETWEEN_CALLS = 27;

const CALL_TOPICS = [
  [
    'Caseworker 4471',
    'Annual reviews',
    'Asked how the new amount was worked out. They will send a breakdown and call back within two weeks.',
  ],
  [
    'Caseworker 2208',
    'Payments',
    'Went through the last three payments. Their balance differs from my bank statements, so I was asked to upload them.',
  ],
  [
    null,
    'General enquiries',
    'On hold for 48 minutes. Told that my letter has arrived but nobody has looked at it yet.',
  ],
  [
    'Caseworker 1930',
    'Changes',
    'Reported the current pattern of overnight stays. They need something in writing from both parents.',
  ],
  [
    'Team leader',
    'Complaints',
    'Complained that two promised call-backs never came. They apologised and added a note to the case.',
  ],
];

export async function insertDemoCalls(context, { caseRecord, today, yearCount }) {
  const calls = Array.from({ length: Math.round(yearCount * CALLS_PER_YEAR) }, (_, index) => {
    const day = addDaysToDay(today, -4 - index * DAYS_BETWEEN_CALLS);
    const [staffName, department, summary] = CALL_TOPICS[index % CALL_TOPICS.length];
    const at = toTimestamp(day, `1${index % 6}:${10 + ((index * 7) % 50)}`);
    return createDemoRecord(context, day, {
      at,
      staffName,
      department,
      summary,
      followUp: index === 0,
    });
  });
  const reminders = [
    {
      title: 'Chase the call-back',
      at: toTimestamp(addDaysToDay(today, 10), '10:00'),
      linkedType: 'call',
      linkedId: calls[0].id,
    },
    { title: 'Send the school letter', at: toTimestamp(addDaysToDay(today, 14), '09:00') },
    {
      title: 'Upload bank statements',
      at: toTimestamp(addDaysToDay(today, -20), '09:00'),
      done: true,
    },
  ].map((reminder) =>
    createDemoRecord(context, addDaysToDay(today, -4), {
      alertMinutesBefore: 0,
      isManual: !reminder.linkedId,
      done: false,
      ...reminder,
    }),
  );
  await context.database.write(async (connection) => {
    await callRepository.insertRecords(connection, caseRecord.id, calls);
    await reminderRepository.insertRecords(connection, caseRecord.id, reminders);
  });
}
