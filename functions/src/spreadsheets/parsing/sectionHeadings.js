// In a column with both names, a heading between the rows would be split like a name.
import {
  COMBINED_NAME_FIELDS,
  getLocationKey,
  NAME_FIELDS,
} from '@nextword/domain/importMapping';
import { transliterateText } from '@nextword/domain/text';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import partition from 'lodash/partition.js';
import { isLastNameParticle, splitRemark } from './splitName.js';

// Weekdays and months are missing, because Freitag and April are names too.
const HEADING_WORD = new RegExp(
  [
    /\b(\w*kinder|children|kids|jugendliche|teenagers|erwachsene|adults|senioren|seniors)\b/,
    /\b((vor|nach)mittag\w*|morgens|abends|(morning|afternoon|evening)s?)\b/,
    /\b(\w*(patient|klient)(en|innen)|patients|clients|faelle|cases)\b/,
    /\b(\w*anmeldungen|anfragen|referrals|warteliste|waiting list|\w*termine|appointments)\b/,
    /\b(hausbesuche?|visits|\w*gruppen?|groups?|praxis|standort|filiale|clinic|kita|\w*schule|school)\b/,
    /\b(\w*team|mitarbeiter\w*|\w*therapeut(in|en|innen)?|logopaed(e|en|in|innen)|therapists?)\b/,
    /\b(dringend|urgent|erledigt|archive?|sonstige|\w+stoerung(en)?|\w*therapie|therapy)\b/,
    /\b(noch|nicht|keine?|ohne|bereits|offen|warte[nt]|anrufen|rueckruf|angemeldet|erreicht|abgesagt|kontaktiert)\b/,
    /\b(not|yet|waiting|pending|contacted|cancell?ed)\b/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
);

// Kinder is a last name too: "Kinder, Tim", but not "Kinder, Montag".
const LAST_NAME_KINDER = /^kinder, (?!\w+tags?\b|mittwoch)/;

function hasHeadingWord(text) {
  return HEADING_WORD.test(
    transliterateText(splitRemark(text).name).replace(LAST_NAME_KINDER, ''),
  );
}

// Typical of a heading, but "Omar bin Said" and a mistyped "Lena meyer" have it too.
function hasSentenceCase(text) {
  const [firstWord, ...otherWords] = text.split(/[\s,]+/);
  return (
    /^\p{Lu}/u.test(firstWord) &&
    otherWords.some(
      word => /^\p{Ll}+$/u.test(word) && !isLastNameParticle(word),
    )
  );
}

/** True for "März 2026", "Stand: heute", "--- Neu ---", "Home visits" and "Kinder Montag". */
export function isHeadingText(text) {
  return (
    /^[^,]*[\d:]|^[-–—=*_#>]/.test(splitRemark(text).name) ||
    hasHeadingWord(text)
  );
}

// Each table of a sheet can write its names another way, so none may outvote another.
export function hasMostlyCommas(cells) {
  const nameCells = cells.filter(cell => !isHeadingText(cell.text));
  const countedCells = nameCells.length > 0 ? nameCells : cells;
  return Object.values(groupBy(countedCells, 'tableIndex')).every(
    tableCells =>
      tableCells.filter(cell => cell.text.includes(',')).length * 2 >=
      tableCells.length,
  );
}

/** Maps each `tableIndex` to true if most names in that table's column `columnNumber` have a comma. */
function getCommaUsage(rows, columnNumber) {
  const nameCells = rows.flatMap(({ cells }) =>
    cells.filter(cell => cell.columnNumber === columnNumber),
  );
  return mapValues(groupBy(nameCells, 'tableIndex'), hasMostlyCommas);
}

/** Returns the name cells of a row that has no other value of a patient, and otherwise null. */
function getBareNameCells({ cells }, columnsByNumber) {
  const getField = cell => columnsByNumber.get(cell.columnNumber).field;
  // A running number, or a cell merged over a section, says nothing about the row.
  const isDetail = cell =>
    !cell.isInherited && (getField(cell) !== null || cell.type === 'text');
  const isRemark = cell => [null, 'notes'].includes(getField(cell));
  const [nameCells, otherCells] = partition(cells, cell =>
    NAME_FIELDS.includes(getField(cell)),
  );
  const detailCells = otherCells.filter(isDetail);
  const isHeadingWithRemark =
    detailCells.every(isRemark) &&
    nameCells.every(cell => hasHeadingWord(cell.text));
  return detailCells.length === 0 || isHeadingWithRemark ? nameCells : null;
}

/**
 * Maps each of `rows` that has only name cells to 'heading', to null for a patient, or to
 * 'uncertain' for a plausible name in a list whose other rows have more values, or in sentence case.
 *
 * @param {Set<string>} locationKeys The keys of the practice's location names, which are headings.
 */
export function classifyBareRows(rows, columnsByNumber, locationKeys) {
  const bareRows = rows
    .map(row => ({ row, cells: getBareNameCells(row, columnsByNumber) }))
    .filter(({ cells }) => cells?.length > 0);
  const isBareUnusual = bareRows.length * 2 <= rows.length;
  const isBoldUnusual =
    rows.filter(row => row.cells.some(cell => cell.isBold)).length * 2 <=
    rows.length;
  const getColumnCommaUsage = memoize(columnNumber =>
    getCommaUsage(rows, columnNumber),
  );

  function classifyRow({ rowNumber, isAboveHeaders }, cells) {
    if (cells.length > 1) {
      return cells.every(cell => isHeadingText(cell.text)) ? 'heading' : null;
    }
    const [{ columnNumber, text, mergeEndRow, isBold, tableIndex }] = cells;
    const { field } = columnsByNumber.get(columnNumber);
    if (!COMBINED_NAME_FIELDS.includes(field)) {
      return null;
    }
    const isMergedAcrossColumns = mergeEndRow === rowNumber;
    const isLocationName = locationKeys.has(getLocationKey(text));
    if (isMergedAcrossColumns || isLocationName || isHeadingText(text)) {
      return 'heading';
    }
    if (text.includes(',')) {
      return hasSentenceCase(text) ? 'uncertain' : null;
    }
    const lacksUsualComma = getColumnCommaUsage(columnNumber)[tableIndex];
    if (
      (isBold && isBoldUnusual) ||
      (isBareUnusual && (lacksUsualComma || isAboveHeaders))
    ) {
      return 'heading';
    }
    return isBareUnusual || hasSentenceCase(text) ? 'uncertain' : null;
  }

  return new Map(
    bareRows.map(({ row, cells }) => [row, classifyRow(row, cells)]),
  );
}
