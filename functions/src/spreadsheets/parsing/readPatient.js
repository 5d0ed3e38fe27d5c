import { MAX_NOTES_LENGTH } from '@nextword/domain/constants';
import {
  COMBINED_NAME_FIELDS,
  NAME_FIELDS,
} from '@nextword/domain/importMapping';
import { PATIENT_COLUMN_FIELDS } from '@nextword/domain/spreadsheets';
import { shortenText } from './describeColumns.js';
import { readFieldValue, truncateText } from './fieldValues.js';
import { splitName } from './splitName.js';

const EMPTY_PATIENT = Object.fromEntries(
  PATIENT_COLUMN_FIELDS.map(field => [field, null]),
);

// A placeholder, a remark, two siblings or a form of address: "?", "Mia (5 J.)", "Mia und Ben", "Frau".
const UNUSUAL_NAME =
  /^\P{L}|[?(&+/:]|\s(und|u\.|and)\s|^(frau|herr|fr|hr|fam|familie|mrs?|ms)(\.|\s|$)/iu;

function addNote(draft, { text }, { header, hasNotesHeader }) {
  draft.noteLines.push(header && !hasNotesHeader ? `${header}: ${text}` : text);
}

function addFieldValue(draft, cell, column, options) {
  const { field } = column;
  const {
    value,
    warning,
    result = null,
    keepsText,
  } = readFieldValue(cell, column, options);
  draft.patient[field] = value || null;
  if (warning) {
    draft.warnings.push({
      code: warning,
      field,
      text: shortenText(cell.text),
      result,
    });
  }
  if (keepsText) {
    addNote(draft, cell, column);
  }
}

function addCombinedName(draft, cell, column) {
  const { isGuess, ...names } = splitName(cell.text, column.field);
  for (const [field, text] of Object.entries(names)) {
    addFieldValue(draft, { ...cell, text }, { ...column, field });
  }
  // The preview asks for the order only if the column has an ambiguousName.
  const isOrderGuess = !column.ambiguousName && !cell.text.includes(',');
  if (isGuess || isOrderGuess) {
    draft.warnings.push({ code: 'name_split', result: draft.patient.lastName });
  }
}

function addCell(draft, cell, column, options) {
  const { field } = column;
  const isName = NAME_FIELDS.includes(field);
  // A number or date in a name column is a total or a heading.
  if (field === null || (isName && cell.type !== 'text')) {
    return;
  }
  draft.isStruckThrough ||= isName && cell.isStruckThrough;
  if (COMBINED_NAME_FIELDS.includes(field)) {
    addCombinedName(draft, cell, column);
  } else if (field === 'notes' || draft.patient[field] !== null) {
    addNote(draft, cell, column);
  } else {
    addFieldValue(draft, cell, column, options);
  }
}

// A comment in a detached column can be about another patient.
function getCommentTexts({ comments }, columnsByNumber) {
  return comments
    .filter(({ columnNumber }) => {
      const column = columnsByNumber.get(columnNumber);
      return !column?.isDetached || column.field !== null;
    })
    .map(({ text }) => text);
}

/**
 * Returns the `patient` in `row`, with null for each empty field, and the row's `warnings`.
 *
 * @param {object} options `today`, `isDate1904` and `hasAddedDateColumn`.
 */
export function readPatient(row, columnsByNumber, options) {
  const draft = {
    patient: { ...EMPTY_PATIENT },
    noteLines: [],
    warnings: [],
    isStruckThrough: false,
  };
  for (const cell of row.cells) {
    addCell(draft, cell, columnsByNumber.get(cell.columnNumber), options);
  }

  const { patient, warnings } = draft;
  const notes = [
    ...draft.noteLines,
    ...getCommentTexts(row, columnsByNumber),
  ].join('\n');
  patient.notes = truncateText(notes, MAX_NOTES_LENGTH) || null;
  patient.priority ??= 'normal';

  const rowConditions = {
    name_unusual: [patient.lastName, patient.firstName].some(name =>
      UNUSUAL_NAME.test(name ?? ''),
    ),
    row_has_ditto: row.cells.some(cell => cell.isDitto),
    row_struck_through: draft.isStruckThrough,
    row_hidden: row.isHidden,
    diagnosis_missing: patient.diagnosis === null,
    added_date_missing:
      options.hasAddedDateColumn && patient.addedDate === null,
    notes_shortened: notes.length > MAX_NOTES_LENGTH,
  };
  const rowWarnings = Object.keys(rowConditions)
    .filter(code => rowConditions[code])
    .map(code => ({ code }));
  return { patient, warnings: [...warnings, ...rowWarnings] };
}
