import { createSqlJsDriver } from '../../dev/node/sqlJsDriver.js';
import { DATABASE_VERSION } from '../../src/database/migrateDatabase.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import { childRepository } from '../../src/database/repositories/childRepository.js';
import { settingsRepository } from '../../src/database/repositories/settingsRepository.js';

async function openEmptyDatabase() {
  return openDatabase(await createSqlJsDriver());
}

function writeThenFail(database) {
  return database.write(async (connection) => {
    await settingsRepository.saveSettings(connection, { failed: true });
    throw new Error('Injected failure');
  });
}

test('a new database is migrated to the current version', async () => {
  const database = await openEmptyDatabase();

  const row = await database.read((connection) => connection.getFirst('PRAGMA user_version'));

  expect(row).toEqual({ user_version: DATABASE_VERSION });
});

test('a failed transaction does not affect one that overlaps it', async () => {
  const database = await openEmptyDatabase();

  await Promise.allSettled([
    writeThenFail(database),
    database.write((connection) => settingsRepository.saveSettings(connection, { saved: true })),
  ]);

  expect(await database.read(settingsRepository.getSettings)).toEqual({ saved: true });
});

test('a row without its case is refused', async () => {
  const database = await openEmptyDatabase();
  const child = { id: 'child', createdAt: '', updatedAt: '', name: 'Ava', sortIndex: 0 };

  const insertion = database.write((connection) =>
    childRepository.insertRecords(connection, 'missingCase', [child]),
  );

  await expect(insertion).rejects.toThrow('FOREIGN KEY');
});

describe('a database from a newer release', () => {
  async function createNewerDriver() {
    const driver = await createSqlJsDriver();
    await driver.execAsync(
      `CREATE TABLE future (id); PRAGMA user_version = ${DATABASE_VERSION + 1}`,
    );
    return driver;
  }

  test('is refused', async () => {
    await expect(openDatabase(await createNewerDriver())).rejects.toMatchObject({
      code: 'databaseTooNew',
    });
  });

  test('is left untouched', async () => {
    const driver = await createNewerDriver();
    const originalBytes = driver.exportBytes();

    await Promise.allSettled([openDatabase(driver)]);

    expect(driver.exportBytes()).toEqual(originalBytes);
  });
});
