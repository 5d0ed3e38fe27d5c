import { defineCallable } from '../common/runtime.js';
import { handleDeletePatient } from './deletePatient.js';
import { handleLogRead } from './logRead.js';

export const logRead = defineCallable(handleLogRead);
export const deletePatient = defineCallable(handleDeletePatient);
