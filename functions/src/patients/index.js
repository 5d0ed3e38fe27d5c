import { defineCallable } from '../common/runtime.js';
import { handleDeleteContact } from './deleteContact.js';
import { handleDeletePrescription } from './deletePrescription.js';

export const deleteContact = defineCallable(handleDeleteContact);
export const deletePrescription = defineCallable(handleDeletePrescription);
