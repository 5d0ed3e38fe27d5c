import { defineCallable } from '../common/runtime.js';
import { handleExportReport } from './exportReport.js';

export const exportReport = defineCallable(handleExportReport, {
  memory: '512MiB',
});
