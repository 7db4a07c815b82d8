import { caseRepository } from '../database/repositories/caseRepository.js';
import { nightNoteRepository } from '../database/repositories/nightNoteRepository.js';
import { nightRepository } from '../database/repositories/nightRepository.js';
import { getMonthEnd, getMonthStart } from '../domain/calendar.js';
import { addMonthsToDay } from '../domain/dates.js';
import { groupBy } from '../domain/groupBy.js';
import { summarizeDays } from '../domain/nights/nightCalendar.js';
import { describeNights } from '../domain/nights/nightLabels.js';
import {
  getBandProgress,
  getWindowStart,
  isCountedNight,
  isUserPayer,
  isWindowCovered,
} from '../domain/sharedCare.js';
import { getToday } from './recordStamps.js';

async function readNights(connection, caseId, fromDay, toDay) {
  return {
    nights: await nightRepository.listBetween(connection, caseId, fromDay, toDay),
    notes: await nightNoteRepository.listBetween(connection, caseId, fromDay, toDay),
  };
}

/** Returns the `{ nights, notes }` rows of an inclusive range, oldest first. */
export function listNights(context, caseId, fromDay, toDay) {
  return context.database.read((connection) => readNights(connection, caseId, fromDay, toDay));
}

/** Counts each child's nights with the paying parent in the 365 days that end on `endDate`. */
export function getSharedCareSummary(context, caseId, endDate = getToday(context)) {
  const today = getToday(context);
  const startDate = getWindowStart(endDate);
  return context.database.read(async (connection) => {
    const caseRecord = await caseRepository.getCase(connection, caseId);
    const firstNight = await nightRepository.findFirstRecordedNight(connection, caseId);
    const counts = await nightRepository.countStayedNights(connection, caseId, {
      withUser: isUserPayer(caseRecord.role),
      fromDay: startDate,
      toDay: endDate < today ? endDate : today,
    });
    const children = caseRecord.children.map(({ id, name }) => ({
      childId: id,
      name,
      ...getBandProgress(counts.find(({ childId }) => childId === id)?.nightCount ?? 0),
    }));
    return {
      startDate,
      endDate,
      children,
      childrenAgree: children.every((child) => child.nightCount === children[0].nightCount),
      firstRecordedDate: firstNight?.date ?? null,
      coversFullYear: isWindowCovered(firstNight, startDate),
    };
  });
}

async function readMonth(connection, caseRecord, day, today) {
  const fromDay = getMonthStart(day);
  const toDay = getMonthEnd(day);
  const { nights, notes } = await readNights(connection, caseRecord.id, fromDay, toDay);
  const countedNights = nights.filter((night) => isCountedNight(night, caseRecord.role, today));
  return {
    monthStart: fromDay,
    days: summarizeDays({ fromDay, toDay, nights, notes }, caseRecord),
    nightCounts: caseRecord.children.map(
      (child) => countedNights.filter((night) => night.childId === child.id).length,
    ),
  };
}

/** Returns the `summary` up to `endDate`, and the `month` of `day` with a count for each child. */
export async function getNightsOverview(context, caseId, day, endDate) {
  const month = await context.database.read(async (connection) => {
    const caseRecord = await caseRepository.getCase(connection, caseId);
    return readMonth(connection, caseRecord, day, getToday(context));
  });
  return { month, summary: await getSharedCareSummary(context, caseId, endDate) };
}

/** Returns the 12 `months` that end with the month of `day`, and each child's total. */
export function getNightYear(context, caseId, day) {
  return context.database.read(async (connection) => {
    const caseRecord = await caseRepository.getCase(connection, caseId);
    const months = [];
    for (let monthOffset = -11; monthOffset <= 0; monthOffset += 1) {
      const monthDay = addMonthsToDay(day, monthOffset);
      months.push(await readMonth(connection, caseRecord, monthDay, getToday(context)));
    }
    const nightCounts = caseRecord.children.map((child, childIndex) =>
      months.reduce((total, month) => total + month.nightCounts[childIndex], 0),
    );
    return { months, nightCounts };
  });
}

/** Returns `{ date, description }` for each past date that is still only planned, oldest first. */
export function listUnconfirmedDates(context, caseId) {
  return context.database.read(async (connection) => {
    const caseRecord = await caseRepository.getCase(connection, caseId);
    const nights = await nightRepository.listPlannedBefore(connection, caseId, getToday(context));
    return [...groupBy(nights, (night) => night.date)].map(([date, dateNights]) => ({
      date,
      description: describeNights(dateNights, caseRecord),
    }));
  });
}
