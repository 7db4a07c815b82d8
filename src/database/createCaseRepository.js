import { AppError } from '../domain/errors.js';

// Bound values a statement: far below SQLite's limit of 32,766, and few calls to native code.
const MAX_PARAMETER_COUNT = 5000;

/**
 * Builds the functions that every case-scoped table has. Each takes `(connection, caseId, ...)`,
 * so an ID from another case matches no row. `columns` maps the table's own column names to
 * `text`, `integer`, `boolean` or `json`. SQL fragments come from repositories, never from input.
 */
export function createCaseRepository({ tableName, columns, orderBy }) {
  const columnNames = ['id', 'createdAt', 'updatedAt', ...Object.keys(columns)];
  const booleanColumns = columnNames.filter((name) => columns[name] === 'boolean');
  const jsonColumns = columnNames.filter((name) => columns[name] === 'json');

  function encodeValue(record, name) {
    const value = record[name] ?? null;
    if (value === null) {
      return null;
    }
    if (columns[name] === 'json') {
      return JSON.stringify(value);
    }
    return columns[name] === 'boolean' ? Number(value) : value;
  }

  function decodeRow(row) {
    for (const name of booleanColumns) {
      row[name] = row[name] === 1;
    }
    for (const name of jsonColumns) {
      row[name] = JSON.parse(row[name]);
    }
    return row;
  }

  function createNotFoundError(caseId, id) {
    return new AppError(
      'recordNotFound',
      `${tableName} has no row with id ${id} in case ${caseId}`,
    );
  }

  async function listRecords(connection, caseId, options = {}) {
    const { where = 'TRUE', parameters = [], order = orderBy, limit = -1 } = options;
    const rows = await connection.getAll(
      `SELECT * FROM ${tableName} WHERE caseId = ? AND (${where}) ORDER BY ${order} LIMIT ?`,
      [caseId, ...parameters, limit],
    );
    return rows.map(decodeRow);
  }

  async function getRecord(connection, caseId, id) {
    const [record] = await listRecords(connection, caseId, { where: 'id = ?', parameters: [id] });
    if (!record) {
      throw createNotFoundError(caseId, id);
    }
    return record;
  }

  async function countRecords(connection, caseId, { where = 'TRUE', parameters = [] } = {}) {
    const { rowCount } = await connection.getFirst(
      `SELECT COUNT(*) AS rowCount FROM ${tableName} WHERE caseId = ? AND (${where})`,
      [caseId, ...parameters],
    );
    return rowCount;
  }

  async function insertRecords(connection, caseId, records) {
    const rowPlaceholders = `(?${', ?'.repeat(columnNames.length)})`;
    const batchSize = Math.floor(MAX_PARAMETER_COUNT / (columnNames.length + 1));
    for (let startIndex = 0; startIndex < records.length; startIndex += batchSize) {
      const batch = records.slice(startIndex, startIndex + batchSize);
      await connection.run(
        `INSERT INTO ${tableName} (caseId, ${columnNames.join(', ')})
         VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
        batch.flatMap((record) => [
          caseId,
          ...columnNames.map((name) => encodeValue(record, name)),
        ]),
      );
    }
  }

  /** Writes the table's own columns and `updatedAt`, where `changes` defines them. */
  async function updateRecord(connection, caseId, id, changes) {
    const changedNames = ['updatedAt', ...Object.keys(columns)].filter(
      (name) => changes[name] !== undefined,
    );
    const result = await connection.run(
      `UPDATE ${tableName} SET ${changedNames.map((name) => `${name} = ?`).join(', ')}
       WHERE caseId = ? AND id = ?`,
      [...changedNames.map((name) => encodeValue(changes, name)), caseId, id],
    );
    if (result.changes === 0) {
      throw createNotFoundError(caseId, id);
    }
  }

  async function deleteRecords(connection, caseId, ids) {
    // The unary plus makes SQLite look the IDs up instead of scanning the case's index.
    await connection.run(
      `DELETE FROM ${tableName} WHERE +caseId = ? AND id IN (SELECT value FROM json_each(?))`,
      [caseId, JSON.stringify(ids)],
    );
  }

  return { listRecords, getRecord, countRecords, insertRecords, updateRecord, deleteRecords };
}
