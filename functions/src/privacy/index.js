import { PRACTICE_DELETION_TIMEOUT_SECONDS } from '@nextword/domain/deletion';
import { WORKBOOK_TIMEOUT_SECONDS } from '@nextword/domain/spreadsheets';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { createContext, defineCallable } from '../common/runtime.js';
import { runDataCleanup } from './dataCleanup.js';
import { handleDeleteAccount } from './deleteAccount.js';
import { handleDeleteDuePatients } from './deleteDuePatients.js';
import { handleDeletePatient } from './deletePatient.js';
import { handleDeletePractice } from './deletePractice.js';
import { handleExportMyData } from './exportMyData.js';
import { handleExportPatientData } from './exportPatientData.js';
import { handleLogRead } from './logRead.js';

const EXPORT_OPTIONS = {
  memory: '1GiB',
  timeoutSeconds: WORKBOOK_TIMEOUT_SECONDS,
};
const DELETION_OPTIONS = { timeoutSeconds: PRACTICE_DELETION_TIMEOUT_SECONDS };

export const logRead = defineCallable(handleLogRead);
export const exportPatientData = defineCallable(
  handleExportPatientData,
  EXPORT_OPTIONS,
);
export const exportMyData = defineCallable(handleExportMyData, EXPORT_OPTIONS);
export const deletePatient = defineCallable(handleDeletePatient);
export const deleteDuePatients = defineCallable(handleDeleteDuePatients);
export const deleteAccount = defineCallable(handleDeleteAccount);
export const deletePractice = defineCallable(
  handleDeletePractice,
  DELETION_OPTIONS,
);
export const cleanUpData = onSchedule(
  { ...DELETION_OPTIONS, schedule: 'every 60 minutes' },
  () => runDataCleanup(createContext()),
);
