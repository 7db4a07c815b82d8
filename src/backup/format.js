// The constants of the backup file. docs/backup-format.md describes each field.

export const FORMAT_VERSION = 1;

export const KEY_LENGTH = 32;
export const SALT_LENGTH = 16;
export const NONCE_LENGTH = 12;
export const TAG_LENGTH = 16;

/** The OWASP Password Storage Cheat Sheet's figure for PBKDF2-HMAC-SHA256. */
export const ITERATION_COUNT = 600_000;
export const CHUNK_LENGTH = 1024 * 1024;

// A reader checks these bounds before it derives a key or allocates.
export const MAX_HEADER_LENGTH = 4096;
export const MAX_ITERATION_COUNT = 4 * ITERATION_COUNT;
export const MIN_CHUNK_LENGTH = 1024;
export const MAX_CHUNK_LENGTH = 4 * CHUNK_LENGTH;
export const MAX_MANIFEST_LENGTH = 64 * 1024 * 1024;
