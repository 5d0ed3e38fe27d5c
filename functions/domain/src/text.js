import sortBy from 'lodash/sortBy.js';
import { memoizeByValue } from './memoize.js';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Letters that Unicode normalisation does not decompose.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
};
const UMLAUT_EXPANSIONS = { ä: 'ae', ö: 'oe', ü: 'ue' };

// Unicode normalisation is slow, so it runs once per distinct character.
const foldCharacter = memoizeByValue(character =>
  character
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[ßøłđıæœ]/g, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[‘’´`]/g, "'"),
);

/** Lower-cases `text` and removes accents: "Müller" becomes "muller". */
export function foldText(text) {
  return text.toLowerCase().replace(/[`\u0080-\uffff]/g, foldCharacter);
}

/** Like foldText, but with the German spelling of umlauts: "Müller" becomes "mueller". */
export function transliterateText(text) {
  return foldText(
    text
      .toLowerCase()
      .normalize('NFC')
      .replace(/[äöü]/g, umlaut => UMLAUT_EXPANSIONS[umlaut]),
  );
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

export function normalizePhone(phone) {
  return collapseWhitespace(
    phone
      // Contacts apps wrap a copied number in invisible text-direction marks.
      .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/^(\s*(?:\+|00)\s*\d{1,3})[\s-]*\(0\)/, '$1 ')
      .replace(/[/\-\u2010-\u2015.()[\]]/g, ' '),
  );
}

export function getFullName({ firstName, lastName }) {
  return `${firstName} ${lastName}`;
}

export function sortByName(documents) {
  return sortBy(documents, document => foldText(document.name));
}
