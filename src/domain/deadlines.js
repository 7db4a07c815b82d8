import { addDaysToDay, addMonthsToDay, isValidDay, toTimestamp } from './dates.js';

const DEADLINE_CALCULATORS = {
  // SI 2012/2677, regulation 14(1)(a). Counting from the letter's date leaves the days that
  // regulation 7 allows for delivery as a margin.
  reconsideration: (letterDate) => addDaysToDay(letterDate, 30),
  // SI 2008/2685, rule 22(2)(d).
  appeal: (letterDate) => addMonthsToDay(letterDate, 1),
  // gov.uk/complain-independent-case-examiner
  caseExaminer: (letterDate) => addMonthsToDay(letterDate, 6),
};

const REMINDER_DAYS_BEFORE = [7, 2, 0];
const REMINDER_TIME = '09:00';

/** Returns the last day on which a challenge to a letter dated `letterDate` may arrive. */
export function calculateDeadline(deadlineType, letterDate) {
  if (!Object.hasOwn(DEADLINE_CALCULATORS, deadlineType)) {
    const deadlineTypes = Object.keys(DEADLINE_CALCULATORS).join(', ');
    throw new RangeError(`deadlineType must be one of ${deadlineTypes}, received ${deadlineType}`);
  }
  if (!isValidDay(letterDate)) {
    throw new RangeError(`letterDate must be a valid yyyy-MM-dd day, received ${letterDate}`);
  }
  return DEADLINE_CALCULATORS[deadlineType](letterDate);
}

/** Returns the timestamps of a deadline's reminders that are later than the Date `now`. */
export function listReminderTimes(deadlineDate, now) {
  return REMINDER_DAYS_BEFORE.map((dayCount) =>
    toTimestamp(addDaysToDay(deadlineDate, -dayCount), REMINDER_TIME),
  ).filter((timestamp) => new Date(timestamp) > now);
}
