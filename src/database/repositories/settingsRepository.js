export const settingsRepository = {
  async getSettings(connection) {
    const rows = await connection.getAll('SELECT key, value FROM settings');
    return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  },

  async saveSettings(connection, changes) {
    for (const [key, value] of Object.entries(changes)) {
      await connection.run('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    }
  },
};
