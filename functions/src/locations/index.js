import { defineCallable } from '../common/runtime.js';
import { handleMovePatient } from './movePatient.js';
import { handleMoveTherapist } from './moveTherapist.js';
import { handleAddLocation, handleRenameLocation } from './saveLocation.js';
import { handleSetLocationArchived } from './setLocationArchived.js';
import { handleSetTimeZone } from './setTimeZone.js';

export const addLocation = defineCallable(handleAddLocation);
export const renameLocation = defineCallable(handleRenameLocation);
export const setLocationArchived = defineCallable(handleSetLocationArchived);
export const setTimeZone = defineCallable(handleSetTimeZone);
export const movePatient = defineCallable(handleMovePatient);
export const moveTherapist = defineCallable(handleMoveTherapist);
