import { addCompleteDraft, createLetterContext } from '../support/letterFixtures.js';
import {
  createTwoChildFixture,
  logConsecutiveNights,
  saveChoices,
} from '../support/nightFixtures.js';
import {
  addCallItem,
  addDocumentItem,
  addPaymentItem,
  buildTestPack,
} from '../support/packFixtures.js';
import { buildAndReadPack } from '../support/readPackPdf.js';
import { addTestCase, createContextWithCase } from '../support/testContext.js';

const NIGHTS = { type: 'nights' };
const PAYMENTS = { type: 'payments' };
const CALLS = { type: 'calls' };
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

  test('the cover gives the arrears', async () => {
    const { pageTexts } = await buildPaymentSchedule();

    expect(pageTexts[0]).toContain('£150.00 in arrears');
  });
});

describe('the selection', () => {
  test('individually picked records yield no band or arrears total', async () => {
    const fixture = await createContextWithCase();
    await logConsecutiveNights(fixture, '2026-03-01', 60);
    const itemRefs = [
      { type: 'night', id: '2026-03-01' },
      await addPaymentItem(fixture, '2026-12-01'),
    ];

    const { text } = await buildAndReadPack(fixture, { itemRefs });

    expect(text).not.toMatch(/Key figures|1\/7|arrears/i);
  });

  test('the chronology lists the selected records and no others', async () => {
    const fixture = await createContextWithCase();
    await logConsecutiveNights(fixture, '2026-03-01', 60);
    await addPaymentItem(fixture, '2026-12-01');
    await addDocumentItem(fixture, 'Unselected paper');
    await addCallItem(fixture, 'Unselected call');
    const itemRefs = [CHRONOLOGY, await addCallItem(fixture, 'Selected call')];

    const { pageTexts, text } = await buildAndReadPack(fixture, { itemRefs });

    expect(pageTexts[3]).toContain('Selected call');
    expect(text).not.toMatch(/Unselected|£|nights|1\/7/);
  });

  test('the chronology marks the day on which the band changed', async () => {
    const fixture = await createContextWithCase();
    await logConsecutiveNights(fixture, '2026-03-01', 60);

    const { text } = await buildAndReadPack(fixture, { itemRefs: [CHRONOLOGY, NIGHTS] });

    // The 52nd night from 1 March.
    expect(text).toContain('21 Apr 2026 Shared-care band on these records changes to 1/7');
  });

  test('a call both in the schedule and picked by itself is one event of the chronology', async () => {
    const fixture = await createContextWithCase();
    const itemRefs = [CHRONOLOGY, CALLS, await addCallItem(fixture, 'The call')];

    const { pageTexts } = await buildAndReadPack(fixture, { itemRefs });

    expect(pageTexts[3].match(/The call \S+ \S+/g)).toEqual(['The call B, C1']);
  });

  test('nothing from another case appears, even when its ID is given', async () => {
    const fixture = await createContextWithCase();
    const otherFixture = { ...fixture, caseId: (await addTestCase(fixture.context)).id };
    const itemRefs = [
      CALLS,
      await addCallItem(otherFixture, 'Foreign call'),
      await addDocumentItem(otherFixture, 'Foreign paper'),
    ];

    const { text } = await buildAndReadPack(fixture, { itemRefs });

    expect(text).not.toContain('Foreign');
  });

  test('the calls schedule includes both ends of the period and nothing beyond', async () => {
    const fixture = await createContextWithCase();
    for (const day of ['2026-06-30', '2026-07-01', '2026-07-31', '2026-08-01']) {
      await addCallItem(fixture, `Call-${day}`, day);
    }

    const { text } = await buildAndReadPack(fixture, {
      rangeFrom: '2026-07-01',
      rangeTo: '2026-07-31',
      itemRefs: [CALLS],
    });

    expect(text.match(/Call-\S+/g)).toEqual(['Call-2026-07-01', 'Call-2026-07-31']);
  });
});

describe('privacy', () => {
  async function buildWithLetter(fields) {
    const fixture = await createLetterContext({ nickname: 'Nickname', otherParentLabel: 'Label' });
    const letter = await addCompleteDraft(fixture, 'complaint');
    return buildAndReadPack(fixture, { itemRefs: [{ type: 'letter', id: letter.id }], ...fields });
  }

  test('the address is left out of the cover and the letters by default', async () => {
    const { text } = await buildWithLetter();

    expect(text).not.toMatch(/Sample Street|ZZ1/i);
  });

  test('the address is on the cover and in the letters once it is turned on', async () => {
    const { pageTexts } = await buildWithLetter({ includesContactDetails: true });

    expect([pageTexts[0], pageTexts[3]]).toEqual(
      Array(2).fill(expect.stringContaining('14 Sample Street')),
    );
  });

  test("the case's nickname and the label for the other parent are never printed", async () => {
    const { text } = await buildWithLetter();

    expect(text).not.toMatch(/Nickname|Label/);
  });
});

test('markup in any typed text reaches the printer escaped', async () => {
  const typedText = '<b>&';
  const fixture = await createContextWithCase({
    caseFields: { serviceRef: typedText, children: [{ name: typedText }] },
  });
  await saveChoices(fixture, { fromDay: '2027-01-09', choices: ['missed'], note: typedText });
  const itemRefs = [
    ...[CHRONOLOGY, NIGHTS, PAYMENTS, CALLS, { type: 'night', id: '2027-01-09' }],
    await addCallItem(fixture, typedText),
    await addPaymentItem(fixture, '2026-12-01', [], typedText),
    await addDocumentItem(fixture, `Ł${typedText}`),
  ];

  await buildTestPack(fixture, { statement: typedText, itemRefs });

  expect(fixture.context.printer.printedHtml.join('')).not.toContain('<b>');
});
