export const NIGHT_ROUTES = [];
