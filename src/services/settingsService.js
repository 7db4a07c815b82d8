import { caseRepository } from '../database/repositories/caseRepository.js';
import { settingsRepository } from '../database/repositories/settingsRepository.js';
import { DEFAULT_SETTINGS } from '../store/createAppStore.js';

/** Copies the settings and the cases from the database into the store. */
export async function loadAppState({ database, store }) {
  const state = await database.read(async (connection) => ({
    settings: { ...DEFAULT_SETTINGS, ...(await settingsRepository.getSettings(connection)) },
    cases: await caseRepository.listCases(connection),
  }));
  store.setState(state);
}

export async function updateSettings({ database, store }, changes) {
  await database.write((connection) => settingsRepository.saveSettings(connection, changes));
  store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}
