import sumBy from 'lodash/sumBy.js';
import { formatDottedDate } from './dateValues.js';
import { enforceLimit } from './limits.js';

// Soft hyphens, zero-width spaces, direction marks and escaped carriage returns from pasted text.
const INVISIBLE_TEXT =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|_x000D_/g;

function cleanText(text) {
  return text
    .replace(INVISIBLE_TEXT, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();
}

function convertValue(value) {
  if (value instanceof Date) {
    const date = value.toISOString().slice(0, 10);
    return { type: 'date', text: formatDottedDate(date), date };
  }
  if (typeof value === 'number') {
    return { type: 'number', text: String(value) };
  }
  if (value?.error) {
    return { type: 'error', text: value.error };
  }
  // An object without richText is an empty shared string.
  const text =
    typeof value === 'object'
      ? value?.richText?.map(run => run.text).join('')
      : value;
  return { type: 'text', text: cleanText(String(text ?? '')) };
}

function readCells(worksheetRow, mergeEndRows) {
  const cells = [];
  worksheetRow.eachCell(({ value, address, font }, columnNumber) => {
    const { type, text, date } = convertValue(value);
    if (text !== '') {
      cells.push({
        columnNumber,
        type,
        text,
        date,
        isStruckThrough: Boolean(font?.strike),
        mergeEndRow: mergeEndRows.get(address) ?? 0,
      });
    }
  });
  return cells;
}

/**
 * Returns the first `maxRowCount` filled rows as `{ rowNumber, isHidden, cells, comments }`. A cell
 * has `columnNumber`, `text` and a `type`: 'text', 'number', 'error' or 'date' (with `date`).
 * A merged cell is repeated with `isInherited` in the rows below it, but not in other columns.
 */
export function readRows(
  { worksheet, mergeEndRows, commentsByRowNumber },
  maxRowCount = Infinity,
) {
  const rows = [];
  let characterCount = 0;
  let cellCount = 0;
  worksheet.eachRow((worksheetRow, rowNumber) => {
    if (rows.length >= maxRowCount) {
      return;
    }
    const ownCells = readCells(worksheetRow, mergeEndRows);
    // Formulas that were filled down past the last patient show errors.
    if (ownCells.every(cell => cell.type === 'error')) {
      return;
    }
    const inheritedCells = (rows.at(-1)?.cells ?? [])
      .filter(cell => cell.mergeEndRow >= rowNumber)
      .map(cell => ({ ...cell, isInherited: true }));
    const cells = [...ownCells, ...inheritedCells].sort(
      (left, right) => left.columnNumber - right.columnNumber,
    );
    const comments = (commentsByRowNumber.get(rowNumber) ?? []).map(cleanText);
    rows.push({ rowNumber, isHidden: worksheetRow.hidden, cells, comments });

    cellCount += cells.length;
    characterCount +=
      sumBy(cells, cell => cell.text.length) + sumBy(comments, 'length');
    enforceLimit('too_many_cells', cellCount);
    enforceLimit('too_much_text', characterCount);
  });
  return rows;
}
