import { readdirSync, readFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues';
import { de } from '../../src/assets/locale/de';
import { en } from '../../src/assets/locale/en';
import { readSourceFiles } from '../support/readSourceFiles';

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|other)$/;

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function findMatches(text, pattern) {
  return [
    ...new Set(Array.from(text.matchAll(pattern), match => match[1])),
  ].sort();
}

// One language can spell out the count that the other one shows.
function findPlaceholders(text) {
  return findMatches(text, /{{(\w+)/g).filter(name => name !== 'count');
}

const englishTexts = Object.fromEntries(flattenEntries(en));
const germanTexts = Object.fromEntries(flattenEntries(de));
const keys = Object.keys(englishTexts).map(key =>
  key.replace(PLURAL_SUFFIX, ''),
);
const source = readSourceFiles('src', 'functions/src', 'functions/domain/src');

test('English and German have the same keys', () => {
  expect(Object.keys(germanTexts).sort()).toEqual(
    Object.keys(englishTexts).sort(),
  );
});

test('English and German have the same placeholders', () => {
  expect(mapValues(germanTexts, findPlaceholders)).toEqual(
    mapValues(englishTexts, findPlaceholders),
  );
});

test('no key is defined in two files', () => {
  const directory = 'src/assets/locale/en';
  const definedKeys = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .flatMap(fileName =>
      flattenEntries(
        JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')),
      ),
    )
    .map(([key]) => key);

  expect(
    definedKeys.filter((key, index) => definedKeys.indexOf(key) !== index),
  ).toEqual([]);
});

test('every key that the code spells out exists', () => {
  const translationCalls = findMatches(source, /\bt\(([^,)]+)/g).join('\n');
  const usedKeys = [
    ...findMatches(translationCalls, /'(\w+\.[\w.]+)'/g),
    ...findMatches(source, /'(validation\.\w+)'/g),
  ];

  expect(
    usedKeys.filter(
      usedKey => !keys.some(key => `${key}.`.startsWith(`${usedKey}.`)),
    ),
  ).toEqual([]);
});

test('every rejection code of the server has a text', () => {
  const codes = findMatches(source, /createRejection\(\s*'[\w-]+',\s*'(\w+)'/g);

  expect(codes.filter(code => !keys.includes(`errors.${code}`))).toEqual([]);
});

test('every key is used', () => {
  const computedPrefixes = findMatches(source, /`([\w.]+\.)\${/g);
  const isUsed = key =>
    source.includes(key) ||
    computedPrefixes.some(prefix => key.startsWith(prefix));

  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
