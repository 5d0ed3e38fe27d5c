import { readdirSync, readFileSync } from 'node:fs';
import { Linter } from 'eslint';

// Matches every use of `error` in a log call, except redactError(error) and its code properties.
const UNREDACTED_ERROR_SELECTOR = [
  'CallExpression[callee.object.name=/^(console|logger)$/] Identifier[name=/error$/i]',
  ':not(.callee, .property)',
  ':not(CallExpression[callee.name=redactError] > *)',
  ':not(MemberExpression[property.name=/code$/i] > *)',
].join('');

function hasUnredactedLogCall(sourceText) {
  const messages = new Linter().verify(
    sourceText,
    {
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
      rules: { 'no-restricted-syntax': ['error', UNREDACTED_ERROR_SELECTOR] },
    },
    { allowInlineConfig: false },
  );
  return messages.length > 0;
}

test.each([
  ['console.error(error)', true],
  ["logger.warn('Failed', error.message)", true],
  ['console.error(redactError(error), error.code)', false],
])('hasUnredactedLogCall of %s is %s', (sourceText, expected) => {
  expect(hasUnredactedLogCall(sourceText)).toBe(expected);
});

test.each(['src', 'functions/src', 'functions/domain/src'])(
  'no file in %s logs an unredacted exception',
  directory => {
    const paths = readdirSync(directory, { recursive: true })
      .filter(path => path.endsWith('.js'))
      .filter(path =>
        hasUnredactedLogCall(readFileSync(`${directory}/${path}`, 'utf8')),
      );

    expect(paths).toEqual([]);
  },
);
