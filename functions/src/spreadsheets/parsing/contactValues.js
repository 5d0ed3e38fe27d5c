// Readers as described in fieldValues.js.
import { emailSchema, phoneSchema } from '@nextword/domain/fieldSchemas';

const UNREADABLE = { value: null, warning: 'unreadable', keepsText: true };

const MIN_PHONE_DIGITS = 7;
// E.164 allows 15 digits, which can follow the prefix 00.
const MAX_PHONE_DIGITS = 17;

// A slash separates two numbers only before a new prefix: "0711/123456 / 0171 5550123".
const PHONE_SEPARATOR =
  /[^\d \u00a0+\-\u2010-\u2015/.()]+|(?<=[\d -]{6})\/(?= ?[0+][\d /-]{8})/;
const DOTTED_DATE = /(?<![\d.])\d\d?\.\d\d?\.(19|20)?\d\d(?![\d.])/g;
// "14-16 Uhr" and "(8-12)" would otherwise extend the number before them.
const CALLING_HOURS =
  /\s\(?(\d\d?([:.]\d\d)? ?[-–] ?)?\d\d?(:\d\d|([.]\d\d)? ?(uhr|h)\b)|\(\d\d? ?[-–] ?\d\d?\)/gi;
const PHONE_PREFIX = /^[0+]/;

function countDigits(text) {
  return text.replace(/\D/g, '').length;
}

function buildPartialResult(value) {
  return value
    ? { value, warning: 'partly_read', result: value, keepsText: true }
    : UNREADABLE;
}

function findPhoneNumbers(text) {
  return text
    .split(PHONE_SEPARATOR)
    .map(part => phoneSchema.safeParse(part).data)
    .filter(phone => phone && countDigits(phone) >= MIN_PHONE_DIGITS);
}

export function readPhone(cell) {
  if (cell.type === 'number') {
    return /^\d+$/.test(cell.text)
      ? { value: cell.text, warning: 'phone_numeric' }
      : UNREADABLE;
  }
  const text = cell.text
    .replace(/^'/, '')
    .replace(DOTTED_DATE, ',')
    .replace(CALLING_HOURS, ',');
  const phone = phoneSchema.safeParse(text).data;
  const phoneNumbers = PHONE_SEPARATOR.test(text) ? findPhoneNumbers(text) : [];
  const firstNumber = phoneNumbers.find(number => PHONE_PREFIX.test(number));
  if (
    !phone ||
    phoneNumbers.length > 1 ||
    (firstNumber && firstNumber !== phone)
  ) {
    return buildPartialResult(firstNumber);
  }
  if (!PHONE_PREFIX.test(phone) || countDigits(phone) < MIN_PHONE_DIGITS) {
    return { value: phone, warning: 'phone_incomplete' };
  }
  return countDigits(phone) > MAX_PHONE_DIGITS
    ? { value: phone, warning: 'phone_too_long' }
    : { value: phone };
}

export function readEmail({ text }) {
  const email = emailSchema.safeParse(text.replace(/^mailto:/i, '')).data;
  if (email) {
    return { value: email };
  }
  // "mia mueller@example.org" and "mia,mueller@example.org" are typing errors, not two values.
  const firstEmail = text
    .split(/[<>()\n]|: |(?<=@\S{1,253} ?)[,;/]/)
    .map(part => emailSchema.safeParse(part.trim().split(' ')[0]).data)
    .find(Boolean);
  return buildPartialResult(firstEmail);
}
