export const PLANNING_ROUTES = {};
