export const LETTER_ROUTES = [];
