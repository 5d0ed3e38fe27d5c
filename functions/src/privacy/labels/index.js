import merge from 'lodash/merge.js';
import { LABELS } from '../../spreadsheets/labels.js';
import { de } from './de.js';
import { en } from './en.js';

/** The labels of the list export, plus those of the patient export and the account export. */
export const EXPORT_LABELS = merge({}, LABELS, { en, de });
