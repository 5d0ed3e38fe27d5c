import { ImportExportScreen } from './ImportExportScreen';
import { ImportRowsScreen } from './ImportRowsScreen';
import { ImportScreen } from './ImportScreen';

export const SPREADSHEET_ROUTES = {
  ImportExport: ImportExportScreen,
  Import: ImportScreen,
  ImportRows: ImportRowsScreen,
};
