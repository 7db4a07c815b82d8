import {
  createBackupKey,
  getPassphraseStatus,
  rememberBackupKey,
} from '../../src/services/backupKeyService.js';
import { prepareStorage } from '../../src/services/storageService.js';
import { createTestKey, PASSPHRASE } from '../support/backupFixtures.js';
import { createTestContext } from '../support/testContext.js';

const DAY_MS = 24 * 60 * 60 * 1000;

function typeTwice(passphrase) {
  return { passphrase, confirmation: passphrase };
}

async function createContextWithKey() {
  const context = await createTestContext();
  await rememberBackupKey(context, await createTestKey(context));
  return context;
}

test('a first key takes 600,000 iterations', async () => {
  const { backupKey } = await createBackupKey(await createTestContext(), typeTwice('12345678'));

  expect(backupKey.iterationCount).toBe(600_000);
});

test.each([
  ['seven characters', typeTwice('1234567'), 'passphrase'],
  ['four emoji', typeTwice('🔑🔑🔑🔑'), 'passphrase'],
  [
    'a different confirmation',
    { passphrase: '12345678', confirmation: '12345679' },
    'confirmation',
  ],
])('a passphrase with %s is refused', async (name, input, fieldName) => {
  await expect(createBackupKey(await createTestContext(), input)).rejects.toMatchObject({
    details: { fieldErrors: { [fieldName]: expect.any(String) } },
  });
});

test('the remembered key is the one that was stored', async () => {
  const context = await createContextWithKey();

  expect((await getPassphraseStatus(context)).rememberedKey).toEqual(await createTestKey(context));
});

test.each([
  [29, 'remembered'],
  [30, 'forgotten'],
  [-1, 'forgotten'],
])('after %i days the key is %s', async (dayCount, expectedState) => {
  const context = await createContextWithKey();

  context.clock.advanceTime(dayCount * DAY_MS);

  expect((await getPassphraseStatus(context)).state).toBe(expectedState);
});

test('a launch erases an expired key from the secure store', async () => {
  const context = await createContextWithKey();
  context.clock.advanceTime(30 * DAY_MS);

  await prepareStorage(context);

  expect([...context.secureStore.items.keys()]).toEqual(['backupKeyFingerprint']);
});

test('a key that outlived an uninstall is not used', async () => {
  const { secureStore } = await createContextWithKey();

  const context = await createTestContext({ adapters: { secureStore } });

  expect((await getPassphraseStatus(context)).rememberedKey).toBeNull();
});

test.each([
  [PASSPHRASE, false],
  ['another passphrase', true],
])('retyping "%s" gives differsFromLast %s', async (passphrase, expected) => {
  const context = await createContextWithKey();

  const { differsFromLast } = await createBackupKey(context, typeTwice(passphrase));

  expect(differsFromLast).toBe(expected);
});

test('a changed passphrase has a new salt', async () => {
  const context = await createContextWithKey();

  const { backupKey } = await createBackupKey(context, typeTwice(PASSPHRASE), { isChange: true });

  expect(backupKey.salt).not.toEqual((await createTestKey(context)).salt);
});

test('a replaced key is not used when storing its successor fails', async () => {
  const context = await createContextWithKey();
  jest.spyOn(context.secureStore, 'setItem').mockRejectedValue(new Error('Keystore unavailable'));

  await rememberBackupKey(context, await createTestKey(context, 'another passphrase'));

  expect((await getPassphraseStatus(context)).rememberedKey).toBeNull();
});

test('an unreadable secure store asks for a passphrase', async () => {
  const context = await createContextWithKey();
  jest.spyOn(context.secureStore, 'getItem').mockRejectedValue(new Error('Keystore unavailable'));

  expect((await getPassphraseStatus(context)).state).toBe('unset');
});
