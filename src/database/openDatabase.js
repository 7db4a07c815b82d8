import { migrateDatabase } from './migrateDatabase.js';

function createConnection(driver) {
  return {
    execute: (sql) => driver.execAsync(sql),
    run: (sql, parameters = []) => driver.runAsync(sql, parameters),
    getAll: (sql, parameters = []) => driver.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => driver.getFirstAsync(sql, parameters),
  };
}

async function runTransaction(connection, task) {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and would hide the cause.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}

/**
 * Wraps an expo-sqlite `driver` in one queue, and migrates it. `read(task)` and `write(task)` call
 * `task(connection)` in turn; a write is one transaction. A task that awaits another `read` or
 * `write` deadlocks, so pass its `connection` down.
 */
export async function openDatabase(driver, { onCommit } = {}) {
  const connection = createConnection(driver);
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  try {
    // secure_delete overwrites deleted records instead of leaving them in free pages.
    await connection.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(connection, (task) => runTransaction(connection, task));
  } catch (error) {
    await driver.closeAsync();
    throw error;
  }

  return {
    read: (task) => enqueueTask(() => task(connection)),
    async write(task) {
      const result = await enqueueTask(() => runTransaction(connection, task));
      onCommit?.();
      return result;
    },
    close: () => enqueueTask(() => driver.closeAsync()),
  };
}
