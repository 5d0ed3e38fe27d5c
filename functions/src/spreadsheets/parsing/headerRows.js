import {
  COMBINED_NAME_FIELDS,
  NAME_FIELDS,
} from '@nextword/domain/importMapping';
import { matchHeader } from './headerNames.js';

// The patient "Kind, Mia, dringend" has two cells of three that match a header.
const MIN_HEADER_CELL_RATIO = 0.7;
const FULL_NAME_FIELDS = ['name', ...COMBINED_NAME_FIELDS];

/** Returns the field of a known header, and otherwise the cell's text. Both names give 'lastName'. */
export function getHeaderKey({ text }) {
  const field = matchHeader(text)?.field ?? text.toLowerCase();
  return FULL_NAME_FIELDS.includes(field) ? 'lastName' : field;
}

export function isNameHeader(cell) {
  return NAME_FIELDS.includes(getHeaderKey(cell));
}

export function getHeaderTexts(cells) {
  return new Set(cells.map(cell => cell.text.toLowerCase()));
}

/** `headerTexts` is the result of getHeaderTexts for the sheet's first header row. */
export function isHeaderCell({ text }, headerTexts) {
  return headerTexts.has(text.toLowerCase()) || matchHeader(text)?.isExact;
}

export function hasRepeatedHeader(cells, headerTexts) {
  return cells.some(cell => headerTexts.has(cell.text.toLowerCase()));
}

export function areMostlyHeaders(cells, headerTexts) {
  const headerCells = cells.filter(cell => isHeaderCell(cell, headerTexts));
  return (
    cells.length > 0 &&
    headerCells.length >= cells.length * MIN_HEADER_CELL_RATIO
  );
}

/** True if `cells` are the headers of a further table. */
export function isHeaderRow(cells, headerTexts) {
  if (cells.length < 2 || !hasRepeatedHeader(cells, headerTexts)) {
    return false;
  }
  const nameCount = cells.filter(
    cell => isHeaderCell(cell, headerTexts) && isNameHeader(cell),
  ).length;
  return (
    nameCount > 1 || (nameCount === 1 && areMostlyHeaders(cells, headerTexts))
  );
}
