import { defineCallable } from '../common/runtime.js';
import { handleMovePatient } from './movePatient.js';
import { handleMoveTherapist } from './moveTherapist.js';

export const movePatient = defineCallable(handleMovePatient);
export const moveTherapist = defineCallable(handleMoveTherapist);
