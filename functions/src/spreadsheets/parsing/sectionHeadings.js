// In a column with both names, a heading between the rows would be split like a name.
import {
  COMBINED_NAME_FIELDS,
  NAME_FIELDS,
} from '@nextword/domain/importMapping';
import { transliterateText } from '@nextword/domain/text';
import partition from 'lodash/partition.js';
import { isLastNameParticle } from './splitName.js';

// Weekdays and months are missing, because Freitag and April are names too.
const HEADING_WORD = new RegExp(
  [
    /\b(\w*kinder|children|kids|jugendliche|teenagers|erwachsene|adults|senioren|seniors)\b/,
    /\b((vor|nach)mittag\w*|morgens|abends|(morning|afternoon|evening)s?)\b/,
    /\b(\w*(patient|klient)(en|innen)|patients|clients|faelle|cases)\b/,
    /\b(\w*anmeldungen|anfragen|referrals|warteliste|waiting list|\w*termine|appointments)\b/,
    /\b(hausbesuche?|visits|\w*gruppen?|groups?|praxis|standort|filiale|clinic|kita|\w*schule|school)\b/,
    /\b(dringend|urgent|erledigt|archive?|sonstige|\w+stoerung(en)?|\w*therapie|therapy)\b/,
    /\b(noch|nicht|keine?|ohne|bereits|offen|warte[nt]|anrufen|rueckruf|angemeldet|erreicht|abgesagt|kontaktiert)\b/,
    /\b(not|yet|waiting|pending|contacted|cancell?ed)\b/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
);

// Kinder is a last name too: "Kinder, Tim", but not "Kinder, Montag".
const LAST_NAME_KINDER = /^kinder, (?!\w+tags?\b|mittwoch)/;
const TRAILING_REMARK = /(?<=\S) ?\([^()]*\)$/;

/** "Klein, Paul (dringend)" gives "Klein, Paul". */
function removeRemark(text) {
  return text.replace(TRAILING_REMARK, '');
}

function hasHeadingWord(text) {
  return HEADING_WORD.test(
    transliterateText(removeRemark(text)).replace(LAST_NAME_KINDER, ''),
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
    /^[^,]*[\d:]|^[-–—=*_#>]/.test(removeRemark(text)) || hasHeadingWord(text)
  );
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
 */
export function classifyBareRows(rows, columnsByNumber) {
  const bareRows = rows
    .map(row => ({ row, cells: getBareNameCells(row, columnsByNumber) }))
    .filter(({ cells }) => cells?.length > 0);
  const isBareUnusual = bareRows.length * 2 <= rows.length;
  const isBoldUnusual =
    rows.filter(row => row.cells.some(cell => cell.isBold)).length * 2 <=
    rows.length;

  function classifyRow({ rowNumber }, cells) {
    if (cells.length > 1) {
      return cells.every(cell => isHeadingText(cell.text)) ? 'heading' : null;
    }
    const [{ columnNumber, text, mergeEndRow, isBold }] = cells;
    const { field, ambiguousName } = columnsByNumber.get(columnNumber);
    if (!COMBINED_NAME_FIELDS.includes(field)) {
      return null;
    }
    const isMergedAcrossColumns = mergeEndRow === rowNumber;
    if (isMergedAcrossColumns || isHeadingText(text)) {
      return 'heading';
    }
    if (text.includes(',')) {
      return hasSentenceCase(text) ? 'uncertain' : null;
    }
    // A column has no ambiguousName if most of its names have a comma.
    if ((isBold && isBoldUnusual) || (isBareUnusual && !ambiguousName)) {
      return 'heading';
    }
    return isBareUnusual || hasSentenceCase(text) ? 'uncertain' : null;
  }

  return new Map(
    bareRows.map(({ row, cells }) => [row, classifyRow(row, cells)]),
  );
}
