// A title is a cell of the row above the headers. It can say whose names stand below it.
import { transliterateText } from '@nextword/domain/text';
import { matchHeader } from './headerNames.js';
import { isNameHeader } from './headerRows.js';

// "Eltern der Kinder" only refers to patients.
const PATIENT_TITLE =
  /(?<!\b(der|of|of the) )\b(\w*kinder|children|jugendliche|erwachsene|adults|\w*(patient|klient)(en|innen)|patients|clients|warteliste|waiting list)\b/;
// "Schwarztal" is a place, not a doctor.
const STAFF_TITLE =
  /(?<!schw)ae?rzt|therapeut|logopaed(in|e)|team|mitarbeite|personal\b|erzieher|lehr(er|kr)|doctor|therapist|staff|teacher/;
// "Privatversicherte" are patients, and "Versicherter" is the parent who holds the policy.
const RELATIVE_TITLE =
  /(?<!erst)[ck]onta[ck]t(?!iert|ed|list)|^(haupt)?versichert|rechnung|kostentraeger|eltern|\b(mama|papa|oma|opa|vormund|billing|invoice|insured)\b/;

export function isPatientTitle(title) {
  return PATIENT_TITLE.test(transliterateText(title));
}

/** True for "Team" and "Kinderarzt", but not for "Warteliste Team Nord". */
export function isStaffTitle(title) {
  return STAFF_TITLE.test(transliterateText(title)) && !isPatientTitle(title);
}

/** True for a person whose contact details serve as the patient's. */
export function isRelativeTitle(title) {
  return (
    (matchHeader(title)?.field === 'guardianName' ||
      RELATIVE_TITLE.test(transliterateText(title))) &&
    !isPatientTitle(title)
  );
}

export function isNonPatientTitle(title) {
  return isStaffTitle(title) || isRelativeTitle(title);
}

/** Returns the title above or before the first name columns of `headerCells`, or ''. */
export function getListTitle({ titleCells, headerCells }) {
  const nameEndCell = headerCells.find(
    (cell, index) =>
      isNameHeader(cell) &&
      !(headerCells[index + 1] && isNameHeader(headerCells[index + 1])),
  );
  return (
    titleCells.find(cell => cell.columnNumber <= nameEndCell?.columnNumber)
      ?.text ?? ''
  );
}
