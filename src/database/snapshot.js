// Whole-database operations for backup and restore. They follow SQLite's own catalogue, so a new
// table or column is included without a change here. Names in SQL come only from that catalogue.

const DEVICE_TABLE_NAMES = ['settings'];
const DEVICE_COLUMN_NAMES = ['notificationId'];

// The tables whose rows a user would call records. Each has an index on `updatedAt`.
const RECORD_TABLE_NAMES = [
  'nights',
  'nightNotes',
  'payments',
  'receipts',
  'calls',
  'reminders',
  'documents',
  'letters',
  'packs',
];

const ROWS_PER_INSERT = 200;

export function isPathColumn(columnName) {
  return columnName.endsWith('Path');
}

function describeTable(name, catalogueRows) {
  const columns = catalogueRows
    .filter((row) => row.tableName === name && !DEVICE_COLUMN_NAMES.includes(row.name))
    .map((row) => ({
      name: row.name,
      type: row.type,
      isNullable: row.notnull === 0,
      hasDefault: row.dflt_value !== null,
    }));
  const pathColumnNames = columns.map((column) => column.name).filter(isPathColumn);
  return { name, columns, pathColumnNames };
}

/** Returns `[{ name, columns, pathColumnNames }]` for the tables in a backup, in creation order. */
export async function describeTables(connection) {
  const catalogueRows = await connection.getAll(
    `SELECT tables.name AS tableName, columns.*
     FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
     ORDER BY tables.rowid, columns.cid`,
  );
  return [...new Set(catalogueRows.map((row) => row.tableName))]
    .filter((name) => !DEVICE_TABLE_NAMES.includes(name))
    .map((name) => describeTable(name, catalogueRows));
}

function joinColumnNames(columns) {
  return columns.map(({ name }) => `"${name}"`).join(', ');
}

/** Returns each table's rows as stored, in insertion order, by table name. */
export async function exportTables(connection) {
  const tables = {};
  for (const { name, columns } of await describeTables(connection)) {
    tables[name] = await connection.getAll(
      `SELECT ${joinColumnNames(columns)} FROM ${name} ORDER BY rowid`,
    );
  }
  return tables;
}

/** Returns the path of every file that a row names. */
export async function listNamedFilePaths(connection) {
  const selects = (await describeTables(connection)).flatMap(({ name, pathColumnNames }) =>
    pathColumnNames.map(
      (columnName) => `SELECT ${columnName} AS path FROM ${name} WHERE ${columnName} IS NOT NULL`,
    ),
  );
  const rows = await connection.getAll(selects.join(' UNION '));
  return rows.map(({ path }) => path);
}

async function insertRows(connection, table, rows) {
  // A column that the rows lack takes its default.
  const columns = table.columns.filter(({ name }) => rows.some((row) => name in row));
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_INSERT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_INSERT);
    await connection.run(
      `INSERT INTO ${table.name} (${joinColumnNames(columns)})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap((row) => columns.map(({ name }) => row[name] ?? null)),
    );
  }
}

/** Replaces every row outside the device tables. Call it inside a transaction. */
export async function replaceTables(connection, tables) {
  const descriptions = await describeTables(connection);
  await connection.execute('PRAGMA defer_foreign_keys = ON');
  for (const { name } of [...descriptions].reverse()) {
    await connection.run(`DELETE FROM ${name}`);
  }
  for (const table of descriptions) {
    await insertRows(connection, table, tables[table.name]);
  }
  const violation = await connection.getFirst('PRAGMA foreign_key_check');
  if (violation) {
    throw new Error(`FOREIGN KEY constraint failed in table ${violation.table}`);
  }
}

/** Rejects as `replaceTables` would, and changes nothing. Call it inside a transaction. */
export async function dryRunReplaceTables(connection, tables) {
  await connection.execute('SAVEPOINT dryRun');
  await replaceTables(connection, tables);
  await connection.execute('ROLLBACK TO dryRun');
}

/**
 * Counts the records of all cases that changed after `timestamp`, or all of them when it is null.
 * The count stops at `maxCount`.
 */
export async function countChangedRecords(connection, timestamp, maxCount) {
  const selects = RECORD_TABLE_NAMES.map((name) => `SELECT 1 FROM ${name} WHERE updatedAt > ?1`);
  const { rowCount } = await connection.getFirst(
    `SELECT COUNT(*) AS rowCount FROM (${selects.join(' UNION ALL ')} LIMIT ?2)`,
    [timestamp ?? '', maxCount],
  );
  return rowCount;
}

export async function hasChangedRecords(connection, timestamp) {
  return (await countChangedRecords(connection, timestamp, 1)) > 0;
}
