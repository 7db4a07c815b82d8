import * as fc from 'fast-check';
import {
  getAlertTimestamp,
  planNotifications,
} from '../../src/domain/reminders/notificationPlan.js';

const NOW = new Date('2027-01-11T10:00:00.000Z');
const REMINDER = { at: '2027-01-11T12:00:00.000Z', alertMinutesBefore: 0, done: false };

test.each([
  ['its own time without an offset', {}, '2027-01-11T12:00:00.000Z'],
  ['the offset before its time', { alertMinutesBefore: 60 }, '2027-01-11T11:00:00.000Z'],
  ['its own time once the early alert has passed', { alertMinutesBefore: 1440 }, REMINDER.at],
  ['its own time when the early alert is now', { alertMinutesBefore: 120 }, REMINDER.at],
  ['no time when it is done', { done: true }, null],
  ['no time when it is overdue', { at: '2027-01-11T09:59:00.000Z' }, null],
])('a reminder alerts at %s', (_, overrides, expected) => {
  expect(getAlertTimestamp({ ...REMINDER, ...overrides }, NOW)).toBe(expected);
});

test('the limit keeps the earliest alert, not the earliest reminder', () => {
  const reminders = [
    { ...REMINDER, id: 'earlierReminder' },
    { ...REMINDER, id: 'earlierAlert', at: '2027-01-12T11:00:00.000Z', alertMinutesBefore: 1440 },
  ];

  expect(planNotifications(reminders, { now: NOW, maxCount: 1 })).toMatchObject([
    { id: 'earlierAlert' },
  ]);
});

test('every open future reminder alerts after now and no later than its own time', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e10 }),
      fc.nat(20_000),
      (delayMs, alertMinutesBefore) => {
        const dueMs = NOW.getTime() + delayMs;
        const reminder = { at: new Date(dueMs).toISOString(), alertMinutesBefore, done: false };

        const alertMs = Date.parse(getAlertTimestamp(reminder, NOW));

        return alertMs > NOW.getTime() && alertMs <= dueMs;
      },
    ),
  );
});
