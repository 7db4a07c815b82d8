import { fillEveryTable } from '../../dev/demo/fillEveryTable.js';
import { describeTables } from '../../src/database/snapshot.js';
import { createBackupBytes, readAllData, restoreBytes } from '../support/backupFixtures.js';
import { createTestContext } from '../support/testContext.js';

let source;
let target;

beforeAll(async () => {
  source = await createTestContext();
  await fillEveryTable(source);
  target = await createTestContext();
  await restoreBytes(target, await createBackupBytes(source));
});

function selectRows({ database }, sql) {
  return database.read((connection) => connection.getAll(sql));
}

// A new table fails here until fillEveryTable fills it, or snapshot.js lists it as a device table.
test('every table has rows after a restore', async () => {
  const tables = await selectRows(target, "SELECT name FROM sqlite_master WHERE type = 'table'");

  const emptyTableNames = [];
  for (const { name } of tables) {
    if ((await selectRows(target, `SELECT 1 FROM ${name} LIMIT 1`)).length === 0) {
      emptyTableNames.push(name);
    }
  }

  expect(emptyTableNames).toEqual([]);
});

test('every row and file is the same after a restore', async () => {
  expect(await readAllData(target)).toEqual(await readAllData(source));
});

test('only settings and notification IDs are left out of a backup', async () => {
  const columns = await selectRows(
    source,
    `SELECT tables.name || '.' || columns.name AS name
     FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table'`,
  );
  const includedNames = (await source.database.read(describeTables)).flatMap((table) =>
    table.columns.map((column) => `${table.name}.${column.name}`),
  );

  const omittedNames = columns
    .map(({ name }) => name)
    .filter((name) => !includedNames.includes(name));

  expect(omittedNames).toEqual(['settings.key', 'settings.value', 'reminders.notificationId']);
});
