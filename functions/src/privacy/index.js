import { defineCallable } from '../common/runtime.js';
import { handleLogRead } from './logRead.js';

export const logRead = defineCallable(handleLogRead);
