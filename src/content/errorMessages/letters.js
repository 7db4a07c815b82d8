export const LETTER_MESSAGES = {};
