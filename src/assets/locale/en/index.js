import merge from 'lodash/merge';
import auth from './auth.json';
import common from './common.json';
import contacts from './contacts.json';
import dashboard from './dashboard.json';
import notifications from './notifications.json';
import patients from './patients.json';
import planning from './planning.json';
import prescriptions from './prescriptions.json';
import privacy from './privacy.json';
import settings from './settings.json';
import spreadsheets from './spreadsheets.json';
import statistics from './statistics.json';
import sync from './sync.json';
import team from './team.json';
import therapists from './therapists.json';

// Merged deeply, because each area adds its own keys under `errors` and `validation`.
export const en = merge(
  {},
  auth,
  common,
  contacts,
  dashboard,
  notifications,
  patients,
  planning,
  prescriptions,
  privacy,
  settings,
  spreadsheets,
  statistics,
  sync,
  team,
  therapists,
);
