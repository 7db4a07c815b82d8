import { addMonthsToDay } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { sumPence } from '../money.js';

const MONTH_COUNT = 12;

/** Returns the first day of the chart whose last bar is the month of `lastDay`. */
export function getChartStartDay(lastDay) {
  return addMonthsToDay(`${lastDay.slice(0, 7)}-01`, 1 - MONTH_COUNT);
}

/** Sums regular payments by the month they were due. Fractions are of the most due in a month. */
export function buildPaymentChart(summaries, startDay) {
  const regularSummaries = summaries.filter(({ kind }) => kind === 'regular');
  const summariesByMonth = groupBy(regularSummaries, ({ dueDate }) => dueDate.slice(0, 7));
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const firstDay = addMonthsToDay(startDay, index);
    const monthSummaries = summariesByMonth.get(firstDay.slice(0, 7)) ?? [];
    return {
      firstDay,
      duePence: sumPence(monthSummaries, 'amountDuePence'),
      paidPence: sumPence(monthSummaries, 'amountReceivedPence'),
    };
  });
  const maxPence = Math.max(1, ...months.map(({ duePence }) => duePence));
  return {
    months: months.map((month) => ({
      ...month,
      dueFraction: month.duePence / maxPence,
      paidFraction: Math.min(1, month.paidPence / maxPence),
    })),
    duePence: sumPence(months, 'duePence'),
    paidPence: sumPence(months, 'paidPence'),
  };
}
