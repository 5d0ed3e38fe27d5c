import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { formatDottedDate } from './dateValues.js';
import { enforceLimit } from './limits.js';

// Soft hyphens, zero-width spaces, direction marks and escaped carriage returns from pasted text.
const INVISIBLE_TEXT =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|_x000D_/g;

const DITTO_MARK = /^([-– ]*(["„“”〃]|'')[-– ]*|dito|dto\.?)$/i;
// A cell with only a time of day has the first date of its date system.
const EPOCH_DATES = ['1899-12-30', '1904-01-01'];

function cleanText(text) {
  return text
    .replace(INVISIBLE_TEXT, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();
}

function padNumber(number, length = 2) {
  return String(number).padStart(length, '0');
}

// toISOString is several times slower than the getters.
function convertDate(value) {
  // A serial number is a float, so 15:00 can arrive as 14:59:59.999.
  const rounded = new Date(Math.round(value / 1000) * 1000);
  const date = `${padNumber(rounded.getUTCFullYear(), 4)}-${padNumber(rounded.getUTCMonth() + 1)}-${padNumber(rounded.getUTCDate())}`;
  const time = `${padNumber(rounded.getUTCHours())}:${padNumber(rounded.getUTCMinutes())}`;
  if (time === '00:00') {
    return { type: 'date', text: formatDottedDate(date), date };
  }
  return EPOCH_DATES.includes(date)
    ? { type: 'number', text: time }
    : { type: 'date', text: `${formatDottedDate(date)} ${time}`, date };
}

function convertValue(value) {
  if (value instanceof Date) {
    return convertDate(value);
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
        isBold: Boolean(font?.bold),
        mergeEndRow: mergeEndRows.get(address) ?? 0,
      });
    }
  });
  return cells;
}

// Formulas that were filled down past the last patient show errors.
export function hasValues(cells) {
  return cells.some(cell => cell.type !== 'error');
}

function resolveDittoMark(cell, previousCells) {
  const sourceCell =
    DITTO_MARK.test(cell.text) &&
    previousCells.find(
      ({ columnNumber }) => columnNumber === cell.columnNumber,
    );
  return sourceCell
    ? { ...cell, ...pick(sourceCell, 'type', 'text', 'date'), isDitto: true }
    : cell;
}

/**
 * Returns the first `maxRowCount` filled rows as `{ rowNumber, isHidden, cells, comments }`. A cell
 * has `columnNumber`, `text` and a `type`: 'text', 'number', 'error' or 'date' (with `date`).
 * A comment has `columnNumber` and `text`.
 * A merged cell is repeated with `isInherited` in the rows below it, but not in other columns.
 * A ditto mark takes the value above it, with `isDitto`.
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
    if (!hasValues(ownCells)) {
      return;
    }
    const previousCells = rows.at(-1)?.cells ?? [];
    const inheritedCells = previousCells
      .filter(cell => cell.mergeEndRow >= rowNumber)
      .map(cell => ({ ...cell, isInherited: true }));
    const cells = [
      ...ownCells.map(cell => resolveDittoMark(cell, previousCells)),
      ...inheritedCells,
    ].sort((left, right) => left.columnNumber - right.columnNumber);
    const comments = (commentsByRowNumber.get(rowNumber) ?? []).map(
      ({ columnNumber, text }) => ({ columnNumber, text: cleanText(text) }),
    );
    rows.push({ rowNumber, isHidden: worksheetRow.hidden, cells, comments });

    cellCount += cells.length;
    characterCount += sumBy([...cells, ...comments], ({ text }) => text.length);
    enforceLimit('too_many_cells', cellCount);
    enforceLimit('too_much_text', characterCount);
  });
  return rows;
}
