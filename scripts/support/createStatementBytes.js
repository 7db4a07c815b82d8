import { addDaysToDay } from '../../src/domain/dates.js';

/** One card payment a day, and a maintenance transfer every 30 days. */
export function createStatementBytes(today, yearCount) {
  const lines = Array.from({ length: yearCount * 365 }, (_, index) => {
    const transaction = index % 30 === 0 ? 'J EXAMPLE MAINT,-400.00' : 'SUPERMARKET VIS,-12.34';
    return `${addDaysToDay(today, -index).split('-').reverse().join('/')},${transaction}`;
  });
  return new TextEncoder().encode(lines.join('\n'));
}
