import {
  createPaymentEntry,
  createReminderEntry,
  getAgendaHeading,
  selectComingUp,
} from '../../src/domain/reminders/agenda.js';
import { toTimestamp } from '../../src/domain/dates.js';

const NOW = toTimestamp('2027-01-11', '10:00');
const DEADLINE = { documentId: 'deadline', deadlineDate: '2027-01-20' };

function buildReminder(day, overrides) {
  return { id: day, at: toTimestamp(day, '09:00'), isManual: true, done: false, ...overrides };
}

function selectIds(reminders, deadlines = []) {
  return selectComingUp({ reminders, deadlines }, NOW).map(({ id }) => id);
}

describe('getAgendaHeading', () => {
  test.each([
    ['2027-01-11', '09:59', 'Overdue'],
    ['2027-01-11', '10:01', 'Today'],
    ['2027-01-18', '23:00', 'Next 7 days'],
    ['2027-01-19', '00:00', 'January 2027'],
    ['2027-07-01', '00:00', 'July 2027'],
  ])('puts a reminder on %s at %s under %s', (day, time, expected) => {
    const entry = createReminderEntry({ at: toTimestamp(day, time), done: false });

    expect(getAgendaHeading(entry, NOW)).toBe(expected);
  });

  test('puts a payment under Today for the whole of its due date', () => {
    expect(getAgendaHeading(createPaymentEntry({ dueDate: '2027-01-11' }), NOW)).toBe('Today');
  });
});

describe('selectComingUp', () => {
  const upcomingReminders = ['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'].map((day) =>
    buildReminder(day),
  );
  const overdueReminders = ['2027-01-04', '2027-01-05', '2027-01-06'].map((day) =>
    buildReminder(day),
  );

  test('returns the next three reminders', () => {
    expect(selectIds(upcomingReminders)).toEqual(['2027-01-12', '2027-01-13', '2027-01-14']);
  });

  test('includes the next deadline behind three earlier reminders', () => {
    expect(selectIds(upcomingReminders, [DEADLINE])).toEqual([
      '2027-01-12',
      '2027-01-13',
      'deadline',
    ]);
  });

  test('limits overdue reminders to the latest while others are upcoming', () => {
    expect(selectIds([...overdueReminders, ...upcomingReminders])).toEqual([
      '2027-01-06',
      '2027-01-12',
      '2027-01-13',
    ]);
  });

  test('shows a deadline instead of its generated reminders', () => {
    const reminder = buildReminder('2027-01-13', { isManual: false, linkedId: 'deadline' });

    expect(selectIds([reminder], [DEADLINE])).toEqual(['deadline']);
  });

  test('shows a manual reminder beside the deadline that it links to', () => {
    const reminder = buildReminder('2027-01-13', { linkedId: 'deadline' });

    expect(selectIds([reminder], [DEADLINE])).toEqual(['2027-01-13', 'deadline']);
  });
});
