import {
  createTwoChildFixture,
  logConsecutiveNights,
  saveChoices,
} from '../support/nightFixtures.js';
import { addPaymentItem } from '../support/packFixtures.js';
import { buildAndReadPack } from '../support/readPackPdf.js';
import { createContextWithCase } from '../support/testContext.js';

const NIGHTS = { type: 'nights' };
const PAYMENTS = { type: 'payments' };
const CHRONOLOGY = { type: 'chronology' };

describe('nights', () => {
  test('the band counts the 365 days to the end of a shorter period', async () => {
    const fixture = await createContextWithCase();
    await logConsecutiveNights(fixture, '2026-03-01', 104);

    const { pageTexts } = await buildAndReadPack(fixture, {
      rangeFrom: '2026-12-01',
      rangeTo: '2026-12-31',
      itemRefs: [NIGHTS],
    });

    expect(pageTexts[0]).toContain(
      '104 nights · shared-care band 2/7 Ava, with the paying parent in the 365 days to 31 December 2026',
    );
  });

  test('nights after the period count towards nothing', async () => {
    const fixture = await createContextWithCase();
    await logConsecutiveNights(fixture, '2026-12-22', 20);

    const { text } = await buildAndReadPack(fixture, { rangeTo: '2026-12-31', itemRefs: [NIGHTS] });

    expect(text).toContain('10 nights · no shared-care band');
    expect(text).not.toContain('January 2027 M T W');
  });

  test('monthly totals separate the nights recorded at the time from those added later', async () => {
    const fixture = await createContextWithCase();
    // Logged on 11 January, which is within 7 days of the 4th to the 10th only.
    await logConsecutiveNights(fixture, '2027-01-01', 10);

    const { text } = await buildAndReadPack(fixture, { itemRefs: [NIGHTS] });

    expect(text).toContain('January 2027 10 7 3 0 0');
  });

  test('a month that the period cuts short is named by its days', async () => {
    const fixture = await createContextWithCase();
    await logConsecutiveNights(fixture, '2026-12-01', 31);

    const { text } = await buildAndReadPack(fixture, {
      rangeFrom: '2026-12-22',
      itemRefs: [CHRONOLOGY, NIGHTS],
    });

    expect(text).toContain('22 to 31 December 2026: 10 nights with the paying parent');
  });

  test('a single missed night is indexed as one that did not happen', async () => {
    const fixture = await createContextWithCase();
    await saveChoices(fixture, { fromDay: '2027-01-09', choices: ['missed'] });

    const { pageTexts } = await buildAndReadPack(fixture, {
      itemRefs: [{ type: 'night', id: '2027-01-09' }],
    });

    expect(pageTexts[2]).toContain('Planned with the paying parent, but did not happen');
  });

  test('children with the same nights share a calendar', async () => {
    const fixture = await createTwoChildFixture();
    await logConsecutiveNights(fixture, '2027-01-08', 2);

    const { text } = await buildAndReadPack(fixture, { itemRefs: [NIGHTS] });

    expect(text).toContain('2027: Ava and Leo');
  });

  test('children with different nights each get a calendar', async () => {
    const fixture = await createTwoChildFixture();
    await logConsecutiveNights(fixture, '2027-01-08', 2);
    await saveChoices(fixture, { fromDay: '2027-01-09', choices: ['user', 'missed'] });

    const { text } = await buildAndReadPack(fixture, { itemRefs: [NIGHTS] });

    expect(text).toMatch(/2027: Ava .* January 2027 2 2 0 0 0/s);
    expect(text).toMatch(/2027: Leo .* January 2027 1 1 0 0 1/s);
  });

  test('a note from before the period is left out', async () => {
    const fixture = await createContextWithCase();
    await saveChoices(fixture, { fromDay: '2026-11-30', choices: ['missed'], note: 'Earlier' });
    await saveChoices(fixture, { fromDay: '2026-12-01', choices: ['missed'], note: 'Within' });

    const { text } = await buildAndReadPack(fixture, {
      rangeFrom: '2026-12-01',
      itemRefs: [NIGHTS],
    });

    expect(text.match(/Note: \w+/g)).toEqual(['Note: Within']);
  });
});

describe('payments', () => {
  async function buildPaymentSchedule() {
    const fixture = await createContextWithCase();
    await addPaymentItem(fixture, '2026-11-01', [['2026-11-01', 25_000]]);
    await addPaymentItem(fixture, '2026-12-01', [['2026-12-09', 40_000, 'bankImport']]);
    return buildAndReadPack(fixture, { rangeFrom: '2026-11-15', itemRefs: [PAYMENTS] });
  }

  test('a schedule carries the balance from before its period', async () => {
    const { text } = await buildPaymentSchedule();

    expect(text).toContain('Opening balance on 15 November 2026 £150.00');
  });

  test('an amount due shows its days late and the running balance', async () => {
    const { text } = await buildPaymentSchedule();

    expect(text).toContain('1 Dec 2026 Amount due £400.00 8 £550.00');
  });

  test('an imported receipt is marked as from a bank file', async () => {
    const { text } = await buildPaymentSchedule();

    expect(text).toContain('9 Dec 2026 Payment made £400.00 £150.00 From a bank file');
  });

  test('the cover gives the balance brought forward', async () => {
    const { pageTexts } = await buildPaymentSchedule();

    expect(pageTexts[0]).toContain('Brought forward: £150.00 owed.');
  });

  test('the cover sets overpayments against the arrears', async () => {
    const fixture = await createContextWithCase();
    await addPaymentItem(fixture, '2026-11-01', [['2026-11-01', 25_000]]);
    await addPaymentItem(fixture, '2026-12-01', [['2026-12-01', 60_000]]);

    const { pageTexts } = await buildAndReadPack(fixture, { itemRefs: [PAYMENTS] });

    expect(pageTexts[0]).toContain('£150.00 in arrears · £50.00 in credit after overpayments');
  });

  test('a shortfall in a past period is dated, since it may have been paid since', async () => {
    const fixture = await createContextWithCase();
    await addPaymentItem(fixture, '2026-11-01', [['2026-12-09', 40_000]]);

    const { text } = await buildAndReadPack(fixture, {
      rangeTo: '2026-11-30',
      itemRefs: [PAYMENTS],
    });

    expect(text).toContain('£400.00 of this was unpaid on 30 Nov 2026');
  });

  test('the cover gives the arrears', async () => {
    const { pageTexts } = await buildPaymentSchedule();

    expect(pageTexts[0]).toContain('£150.00 in arrears');
  });
});
