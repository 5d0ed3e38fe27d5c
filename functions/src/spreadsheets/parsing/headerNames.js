import { NAME_FIELDS } from '@nextword/domain/importMapping';
import { transliterateText } from '@nextword/domain/text';

const MAX_HEADER_LENGTH = 80;

// "Name des Kindes" and "Patient's name" both reduce to "name".
const FILLER_WORD =
  /^(des|der|vom|von|am|of|the|on|at|und|and|u|or|oder|s|in|pat|patient(in|en|s)?|klient(in|en)?|client|kind(es)?|child)$/;

// Each pattern matches a whole header, transliterated and without filler words or punctuation.
// `name` stands for a header whose meaning depends on the other columns.
const EXACT_PATTERNS = {
  name: /^(name|patient(en)?name|fullname|vollstaendigername|)$/,
  lastName:
    /^(last(name)?|lname|surname|familyname|nachn(ame)?|fam(ilien)?name|zuname|nn)$/,
  firstName:
    /^(first(names?)?|fname|forenames?|givennames?|vorn(amen?)?|rufname|vn)$/,
  lastFirstName:
    /^((nach|familien)?namevorn(ame)?|(last(name)?|surname|name)(first(name)?|forename))$/,
  firstLastName:
    /^(vor(name)?(nach|zu|familien)?name|(first(name)?|forename)(last(name)?|surname))$/,
  birthDate:
    /^(birth(date|day)?|datebirth|dob|born|geb(oren)?|geb(urts)?(dat(um)?|tag)|gd)$/,
  phone:
    /^(tel(efon|ephone)?|phone|fon|mobile?|cell|handy|festnetz|ruf)(n[or]|nummer|number|phone)?$/,
  email: /^e?mail(add?resse?)?$/,
  diagnosis:
    /^(diag(n|nos[ei]s|nosen?)?|dx|dg|stoerung(sbild)?|disorder|condition)$/,
  priority:
    /^(prio(rity|ritae?t)?|urgen(t|cy)|dring(l|lich|lichkeit|end)?|eilig)$/,
  locationName:
    /^(location(name)?|site|branch|clinic|(praxis)?standort(name)?|filiale|zweigstelle)$/,
  addedDate:
    /^((date)?added(date)?|(list|waiting)since|(aufliste|wartet|warteliste)seit|anm(elde)?dat(um)?|anmeldung|angemeldet)$/,
  guardianName:
    /^((parent|guardian)+s?(name)?|eltern(teil|betreuung)?|(erziehungs|sorge)berechtigte[rn]?|erzb(er)?)$/,
  notes:
    /^(notes?|comments?|remarks?|notiz(en)?|(bemerkung|anmerkung)(en)?|bem|kommentare?|sonstiges|infos?|hinweise?)$/,
};

// Tried in this order on the words of a header that has no exact match: "Tel. Mutter" is a phone.
const PARTIAL_PATTERNS = {
  addedDate:
    /\b(anmeld|angemeldet|aufnahme|aufgenommen|anfrage|eingang|eingetragen|erstkontakt|hinzugefuegt|added|regist|referral date|date referr|enquiry)|\b(seit|since)$|^(referred|(erst)?anruf(datum)?)$/,
  email: /\be?mail/,
  phone:
    /\b(tel|telefon(nummer|nr)?|(tele)?phone|mobil\w*|handy\w*|festnetz\w*)\b|^(kontakt|contact( number| no)?)$/,
  guardianName:
    /\b(mutter|vater|eltern|mother|father|parents?|guardian|carer|angehoerige\w*|ansprechp\w*|kontaktperson|bezugsperson|betreuer\w*)\b/,
  birthDate: /\b(geburtsdatum|geb dat\w*|birth ?date|date birth|dob)\b/,
  diagnosis:
    /diagnos[ei]|stoerung|\b(icd|indikation|befund|(anmelde|anfrage|aufnahme)?grund|reason|problem)\b/,
  priority: /\b(prio|dringlich|urgen)/,
  locationName: /\b(standort|location)\b|^(praxis|practice)$/,
  notes: /\b(bemerkung|anmerkung|notiz|notes?\b|comment)/,
};

// "Tel. Kinderarzt" is not the patient's number, and "Archive reason" is no diagnosis.
const UNRELATED_PATTERN =
  /arzt|aerzt|kasse|kita|schule|therapeut|archiv|\b(doctor|gp|school|therapist|insur)/;

// Words that give a partial match another meaning: "Rezept seit", "Beruf Mutter", "Diagnosedatum".
const EXCLUSION_PATTERNS = {
  addedDate:
    /rezept|verordnung|behandlung|diagnos|stoerung|grund|standort|bemerk|therapie seit|\b(vo|alter|durch|by|reason|prescription|treatment)\b/,
  email: /gesendet|verschickt|\bsent\b/,
  phone: /erreichbar$|\bzeit/,
  guardianName:
    /beruf|sprache|adresse|anschrift|\b(geb|birth|dob|info|address)/,
  birthDate: /mutter|vater|eltern|mother|father|parent/,
  diagnosis: /datum|\b(date|seit|since)\b/,
};

// It can be any date, so a more specific header takes precedence.
const GENERIC_DATE_HEADER = /^(datum|date)$/;
const PATIENT_WORD = /\b(pat|patient\w*|[ck]lient\w*|kind(es)?|child)\b/i;

function findExactField(text) {
  return Object.keys(EXACT_PATTERNS).find(field =>
    EXACT_PATTERNS[field].test(text),
  );
}

function findPartialField(text) {
  return Object.keys(PARTIAL_PATTERNS).find(
    field =>
      PARTIAL_PATTERNS[field].test(text) &&
      !EXCLUSION_PATTERNS[field]?.test(text),
  );
}

export function hasPatientWord(header) {
  return PATIENT_WORD.test(header);
}

/** `field` is a result of matchHeader. */
export function isNameHeaderField(field) {
  return field === 'name' || NAME_FIELDS.includes(field);
}

function splitWords(header) {
  return transliterateText(header)
    .match(/\p{L}+/gu)
    ?.filter(word => !FILLER_WORD.test(word));
}

/** Returns `{ field, isExact, isGeneric }` for an English or German column header, or null. */
export function matchHeader(header) {
  const words =
    header.length <= MAX_HEADER_LENGTH &&
    !header.includes('@') &&
    splitWords(header);
  if (!words || UNRELATED_PATTERN.test(words.join(' '))) {
    return null;
  }
  // "Patient" is a name header, but "von" and "am" are not.
  if (words.length === 0 && !hasPatientWord(header)) {
    return null;
  }
  if (GENERIC_DATE_HEADER.test(words.join(''))) {
    return { field: 'addedDate', isExact: false, isGeneric: true };
  }
  const exactField = findExactField(words.join(''));
  if (exactField) {
    return { field: exactField, isExact: true };
  }
  const partialField = findPartialField(words.join(' '));
  if (partialField) {
    return { field: partialField, isExact: false };
  }
  // A hint can follow the header: "Vorname (Pflichtfeld)".
  const hintIndex = header.search(/[([\n]/);
  return hintIndex > 0 ? matchHeader(header.slice(0, hintIndex)) : null;
}
