// Settings, the entitlement among them, belong to this device and stay out of backups.
export const DEVICE_TABLES = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
) STRICT;
`;
