export const LOCK_MESSAGES = {};
