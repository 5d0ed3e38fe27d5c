export const SPREADSHEET_ROUTES = {};
