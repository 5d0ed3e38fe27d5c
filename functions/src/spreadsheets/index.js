import { WORKBOOK_TIMEOUT_SECONDS } from '@nextword/domain/spreadsheets';
import { defineCallable } from '../common/runtime.js';
import { handleExportPatients } from './exportPatients.js';
import { handleExportTemplate } from './exportTemplate.js';
import { handleImportPatients } from './importPatients.js';
import { handlePreviewImport } from './previewImport.js';

// One large workbook can use most of an instance's memory, so an instance serves one call at a time.
const WORKBOOK_OPTIONS = {
  memory: '512MiB',
  concurrency: 1,
  timeoutSeconds: WORKBOOK_TIMEOUT_SECONDS,
};

export const previewImport = defineCallable(
  handlePreviewImport,
  WORKBOOK_OPTIONS,
);
export const importPatients = defineCallable(
  handleImportPatients,
  WORKBOOK_OPTIONS,
);
export const exportPatients = defineCallable(
  handleExportPatients,
  WORKBOOK_OPTIONS,
);
export const exportTemplate = defineCallable(handleExportTemplate);
