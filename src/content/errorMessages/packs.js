export const PACK_MESSAGES = {};
