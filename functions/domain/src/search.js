import isEqual from 'lodash/isEqual.js';
import { memoizeByObject } from './memoize.js';
import { foldText, getFullName, transliterateText } from './text.js';

const PHONE_TERM = /^[\d+/\-.()]*\d[\d+/\-.()]*$/;

function getSpellings(text) {
  return [foldText(text), transliterateText(text)];
}

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

export const getSearchText = memoizeByObject(patient => {
  const words = `${getFullName(patient)} ${patient.diagnosis} ${patient.guardianName ?? ''}`;
  return [
    ...new Set(getSpellings(words)),
    extractDigits(patient.phone ?? ''),
  ].join(' ');
});

/** Returns the two spellings under which a search term matches. */
function getTermSpellings(term) {
  if (PHONE_TERM.test(term)) {
    // The second spelling has no trunk prefix or country code, so 0171... matches +49 171...
    return [
      extractDigits(term),
      extractDigits(term.replace(/^(\+\d\d|0)(?=\d{3})/, '')),
    ];
  }
  return getSpellings(term);
}

// The last `{ spellings, matches }` of each searched list.
const lastSearches = new WeakMap();

function filterBySpellings(patients, spellings) {
  const lastSearch = lastSearches.get(patients);
  if (isEqual(spellings, lastSearch?.spellings)) {
    return lastSearch.matches;
  }
  // A term that contains the last one, as it does while typing, can only match fewer patients.
  const isNarrower = spellings.every(newSpelling =>
    lastSearch?.spellings.some(lastSpelling =>
      newSpelling.includes(lastSpelling),
    ),
  );
  const [spelling, alternativeSpelling] = spellings;
  const matches = (isNarrower ? lastSearch.matches : patients).filter(
    patient => {
      const searchText = getSearchText(patient);
      return (
        searchText.includes(spelling) ||
        searchText.includes(alternativeSpelling)
      );
    },
  );
  lastSearches.set(patients, { spellings, matches });
  return matches;
}

/** Returns the patients that match every word of `query`, in their given order. */
export function searchPatients(patients, query) {
  return query
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(getTermSpellings)
    .reduce(filterBySpellings, patients);
}
