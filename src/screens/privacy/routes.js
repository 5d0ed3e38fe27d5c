export const PUBLIC_PRIVACY_ROUTES = {};

export const PRIVACY_ROUTES = { ...PUBLIC_PRIVACY_ROUTES };
