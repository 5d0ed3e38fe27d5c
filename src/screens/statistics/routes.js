export const STATISTICS_ROUTES = {};
