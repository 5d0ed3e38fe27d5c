import { foldText, getFullName, transliterateText } from './text.js';

const PHONE_TERM = /^[\d+/\-.()]*\d[\d+/\-.()]*$/;

// Patient objects are immutable, so each one's search text is computed once.
const searchTextCache = new WeakMap();

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

function getSearchText(patient) {
  let searchText = searchTextCache.get(patient);
  if (searchText === undefined) {
    const words = `${getFullName(patient)} ${patient.diagnosis} ${patient.guardianName ?? ''}`;
    searchText = `${foldText(words)} ${transliterateText(words)} ${extractDigits(patient.phone ?? '')}`;
    searchTextCache.set(patient, searchText);
  }
  return searchText;
}

/** Returns the two spellings under which a search term matches. */
function getTermSpellings(term) {
  if (PHONE_TERM.test(term)) {
    // The second spelling has no trunk prefix or country code, so 0171... matches +49 171...
    return [
      extractDigits(term),
      extractDigits(term.replace(/^(\+\d\d|0)(?=\d{3})/, '')),
    ];
  }
  return [foldText(term), transliterateText(term)];
}

/** Returns the patients that match every word of `query`, in their given order. */
export function searchPatients(patients, query) {
  let matches = patients;
  for (const term of query.split(/[\s,]+/).filter(Boolean)) {
    const [spelling, alternativeSpelling] = getTermSpellings(term);
    matches = matches.filter(patient => {
      const searchText = getSearchText(patient);
      return (
        searchText.includes(spelling) ||
        searchText.includes(alternativeSpelling)
      );
    });
  }
  return matches;
}
