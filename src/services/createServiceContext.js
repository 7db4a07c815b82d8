import { openDatabase } from '../database/openDatabase.js';
import { toDay } from '../domain/dates.js';
import { AppError } from '../domain/errors.js';
import { createAppStore } from '../store/createAppStore.js';
import { loadAppState } from './settingsService.js';

/** Returns the first argument of every service function: the adapters, `database` and `store`. */
export async function createServiceContext(adapters) {
  const store = createAppStore(toDay(adapters.clock.now()));
  const onCommit = () => store.setState(({ dataVersion }) => ({ dataVersion: dataVersion + 1 }));
  try {
    const database = await openDatabase(await adapters.openDatabaseDriver(), { onCommit });
    const context = { ...adapters, database, store };
    await loadAppState(context);
    store.setState(({ settings }) => ({ isLocked: settings.lockEnabled }));
    return context;
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    throw new AppError('databaseUnavailable', `Opening the database failed: ${error.message}`, {
      cause: error,
    });
  }
}
