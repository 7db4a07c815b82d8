import { saveProfile } from '../../src/services/profileService.js';
import { addCompleteDraft, createLetterContext } from '../support/letterFixtures.js';
import { logConsecutiveNights, saveChoices } from '../support/nightFixtures.js';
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

  test('a band change in the first year of records says that they cover only part of it', async () => {
    const fixture = await createContextWithCase();
    await logConsecutiveNights(fixture, '2026-03-01', 60);

    const { pageTexts } = await buildAndReadPack(fixture, { itemRefs: [CHRONOLOGY, NIGHTS] });

    expect(pageTexts[3]).toContain('52 nights in 365 days. The records start on 1 Mar 2026');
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

  test("with several cases, the profile's reference is not printed as the case's", async () => {
    const fixture = await createContextWithCase({ caseFields: { serviceRef: null } });
    await saveProfile(fixture.context, { fullName: 'Alex Example', reference: '121000000009' });
    await addTestCase(fixture.context);

    const { text } = await buildAndReadPack(fixture, { itemRefs: [CALLS] });

    expect(text).not.toContain('121000000009');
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
