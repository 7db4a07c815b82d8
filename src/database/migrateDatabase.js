import { AppError } from '../domain/errors.js';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema/index.js';

// Append only: the migration at index N takes a database from version N to version N + 1.
const MIGRATIONS = [INITIAL_SCHEMA];

export const DATABASE_VERSION = MIGRATIONS.length;

/** Applies all pending migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateDatabase(connection, runTransaction) {
  const { user_version: storedVersion } = await connection.getFirst('PRAGMA user_version');
  if (storedVersion > DATABASE_VERSION) {
    throw new AppError(
      'databaseTooNew',
      `user_version must be <= ${DATABASE_VERSION}, received ${storedVersion}`,
    );
  }
  if (storedVersion === DATABASE_VERSION) {
    return;
  }
  await runTransaction(async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) {
      await connection.execute(migration);
    }
    await connection.execute(`PRAGMA user_version = ${DATABASE_VERSION}`);
  });
}
