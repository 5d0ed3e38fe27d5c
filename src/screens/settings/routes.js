import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_ROUTES = { Settings: SettingsScreen };
