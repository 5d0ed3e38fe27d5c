export const PRESCRIPTION_ROUTES = {};
