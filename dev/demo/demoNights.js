import { nightNoteRepository } from '../../src/database/repositories/nightNoteRepository.js';
import { nightRepository } from '../../src/database/repositories/nightRepository.js';
import { addDaysToDay, countDaysBetween, parseDay } from '../../src/domain/dates.js';
import { createDemoRecord } from './createDemoRecord.js';

const PLANNED_DAY_COUNT = 28;
const RECENT_DAY_COUNT = 300;
const WEDNESDAY = 3;
const WEEKEND_NIGHTS = [5, 6];
const HOLIDAY_RANGES = [
  ['04-07', '04-12'],
  ['08-03', '08-16'],
  ['12-27', '12-30'],
];
const REFERENCE_MONDAY = '1990-01-08';

function isContactNight(date, role) {
  const weekday = parseDay(date).getDay();
  const isContactWeek = Math.floor(countDaysBetween(REFERENCE_MONDAY, date) / 7) % 2 === 0;
  const isHoliday = HOLIDAY_RANGES.some(
    ([from, to]) => date.slice(5) >= from && date.slice(5) <= to,
  );
  const isWeekend = isContactWeek && WEEKEND_NIGHTS.includes(weekday);
  return isWeekend || (role === 'payer' && (isHoliday || weekday === WEDNESDAY));
}

function getStatus(date, index, { today, caseRecord }) {
  if (date >= today) {
    return 'planned';
  }
  const missedInterval = caseRecord.role === 'payer' ? 37 : 7;
  return index % missedInterval === 5 ? 'missed' : 'stayed';
}

export async function insertDemoNights(context, demo) {
  const { caseRecord, firstDay, today } = demo;
  const installDay = addDaysToDay(today, -RECENT_DAY_COUNT);
  const dates = Array.from(
    { length: countDaysBetween(firstDay, today) + PLANNED_DAY_COUNT },
    (_, index) => addDaysToDay(firstDay, index),
  ).filter((date) => date !== today && isContactNight(date, caseRecord.role));
  const nights = [];
  const notes = [];
  dates.forEach((date, index) => {
    const status = getStatus(date, index, demo);
    const isManual = date >= installDay && status !== 'planned';
    const recordedDay = isManual ? date : installDay;
    const night = {
      date,
      status,
      withUser: caseRecord.role === 'payer',
      entrySource: isManual ? 'manual' : 'pattern',
    };
    nights.push(
      ...caseRecord.children.map(({ id }) =>
        createDemoRecord(context, recordedDay, { ...night, childId: id }),
      ),
    );
    if (status === 'missed') {
      notes.push(
        createDemoRecord(context, recordedDay, { date, text: 'Cancelled by text that afternoon.' }),
      );
    } else if (isManual && index % 19 === 0) {
      notes.push(
        createDemoRecord(context, recordedDay, { date, text: 'Collected from school at 3.15.' }),
      );
    }
  });
  await context.database.write(async (connection) => {
    await nightRepository.insertRecords(connection, caseRecord.id, nights);
    await nightNoteRepository.insertRecords(connection, caseRecord.id, notes);
  });
}
