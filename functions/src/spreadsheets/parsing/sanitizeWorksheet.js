import { MAX_IMPORT_ROWS } from '@nextword/domain/spreadsheets';
import sumBy from 'lodash/sumBy.js';
import { getColumnLetter, getColumnNumber } from './columnLetters.js';
import { enforceLimit, HEADER_SEARCH_ROW_COUNT } from './limits.js';
import { parseAttributes } from './xml.js';

// The margin allows for title rows and for rows that prove to be blank once their text is known.
const MAX_LOADED_ROWS = MAX_IMPORT_ROWS + 1000;
const MAX_DATE_SERIAL = 2958465;

// An element also ends at the next one or at the end of the input, which keeps matching linear.
const ROW_PATTERN = /<row\b([^<>]*)>(.*?)(?=<\/row>|<row\b|<\/sheetData>|$)/gs;
const CELL_PATTERN = /<c\b([^<>]*)>(.*?)(?=<\/c>|<c\b|$)/gs;
// A shared string or a number below MAX_DATE_SERIAL, as Excel writes it. It needs no change.
const PLAIN_CELL_PATTERN =
  /<c r="[A-Z]{1,2}\d+"(?: s="\d+")?(?: t="s")?><v>\d{1,6}(?:\.\d+)?<\/v><\/c>/g;
const MERGE_PATTERN = /<mergeCell\s+ref=["']([A-Z]+\d+):[A-Z]+(\d+)/g;

// Default attributes are left out, because exceljs spends time on each one.
function buildCellXml(address, { styleId = '0', type = 'n' }, content) {
  const styleAttribute = styleId === '0' ? '' : ` s="${styleId}"`;
  const typeAttribute = type === 'n' ? '' : ` t="${type}"`;
  return `<c r="${address}"${styleAttribute}${typeAttribute}>${content}</c>`;
}

/** Returns the XML of a cell without its formula, or '' if the cell is empty. */
function sanitizeCell(address, { s: styleId, t: type = 'n' }, content) {
  if (type === 'inlineStr') {
    return content && buildCellXml(address, { styleId, type }, content);
  }
  const value = content.match(/<v\b[^<>/]*>([^<]+)/)?.[1];
  if (value === undefined) {
    const isUncalculated = type !== 'str' && content.includes('<f');
    return isUncalculated
      ? buildCellXml(address, { type: 'e' }, '<v>#N/A</v>')
      : '';
  }
  // With a date format, a phone number would become an Invalid Date.
  if (type === 'n' && Math.abs(value) > MAX_DATE_SERIAL) {
    return buildCellXml(address, {}, `<v>${value}</v>`);
  }
  // exceljs would read an ISO date (type d) as the number of its year.
  return buildCellXml(
    address,
    { styleId, type: type === 'd' ? 'str' : type },
    `<v>${value}</v>`,
  );
}

/** Returns the cells of a row that has only plain ones, as most rows do. Otherwise returns null. */
function matchPlainCells(rowXml) {
  const cells = rowXml.match(PLAIN_CELL_PATTERN);
  return sumBy(cells, 'length') === rowXml.length ? cells : null;
}

// Here and for rows, an element without the attribute `r` follows the previous one.
function sanitizeCells(rowXml, rowNumber) {
  const cells = [];
  let columnNumber = 0;
  for (const [, tag, content] of rowXml.matchAll(CELL_PATTERN)) {
    const attributes = parseAttributes(tag);
    columnNumber = attributes.r
      ? getColumnNumber(attributes.r)
      : columnNumber + 1;
    const cell =
      content &&
      sanitizeCell(
        getColumnLetter(columnNumber) + rowNumber,
        attributes,
        content,
      );
    if (cell) {
      cells.push(cell);
      enforceLimit('too_many_cells', cells.length);
    }
  }
  return cells;
}

function buildWorksheetXml(rows) {
  const rowElements = rows.map(
    ({ rowNumber, hidden, cells }) =>
      `<row r="${rowNumber}" hidden="${hidden}">${cells.join('')}</row>`,
  );
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

function readMergeEndRows(xml) {
  const mergeEndRows = new Map();
  for (const [, address, endRowNumber] of xml.matchAll(MERGE_PATTERN)) {
    mergeEndRows.set(address, Number(endRowNumber));
    enforceLimit('too_many_cells', mergeEndRows.size);
  }
  return mergeEndRows;
}

/**
 * Reduces a worksheet's XML to its filled cells. A sheet with too many rows keeps only its top, so
 * that the workbook's other sheets can still be imported.
 *
 * @returns {object} `xml`, `cellCount`, `isTruncated`, and `mergeEndRows`, which maps the first
 *   address of each merged range to its last row number.
 */
export function sanitizeWorksheet(xml) {
  if (!/<\/sheetData>|<sheetData\s*\/>/.test(xml)) {
    throw new Error('The worksheet has no complete sheetData element');
  }
  const rows = [];
  let rowNumber = 0;
  let cellCount = 0;
  for (const [, tag, content] of xml.matchAll(ROW_PATTERN)) {
    const { r = rowNumber + 1, hidden = '0' } = parseAttributes(tag);
    rowNumber = Number(r);
    const cells = matchPlainCells(content) ?? sanitizeCells(content, rowNumber);
    cellCount += cells.length;
    enforceLimit('too_many_cells', cellCount);
    if (cells.length > 0) {
      rows.push({ rowNumber, hidden, cells });
    }
    if (rows.length > MAX_LOADED_ROWS) {
      break;
    }
  }
  const isTruncated = rows.length > MAX_LOADED_ROWS;
  const loadedRows = isTruncated
    ? rows.slice(0, HEADER_SEARCH_ROW_COUNT)
    : rows;
  return {
    xml: buildWorksheetXml(loadedRows),
    cellCount: sumBy(loadedRows, row => row.cells.length),
    isTruncated,
    mergeEndRows: readMergeEndRows(xml),
  };
}
