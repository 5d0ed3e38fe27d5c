import { inspect } from 'node:util';
import { redactError } from '@nextword/domain/redactError';

function createError(message, properties) {
  return Object.assign(new TypeError(message), properties);
}

test.each([
  ['the message', createError('Invalid value "Aphasia"')],
  ['a line that looks like a frame', createError('x\n  at Aphasia 10:30:00')],
  ['a property', createError('Invalid value', { details: 'Aphasia' })],
  ['the cause', createError('Failed', { cause: createError('Aphasia') })],
  ['a thrown string', 'Aphasia'],
  ['a thrown object', { name: 'Aphasia', code: 'Aphasia' }],
])('redactError removes a diagnosis from %s', (description, error) => {
  expect(inspect(redactError(error))).not.toContain('Aphasia');
});

test('redactError keeps the name and code of the error and its cause', () => {
  const cause = createError('Unavailable', { code: 14 });

  expect(redactError(createError('Failed', { cause }))).toMatchObject({
    message: 'TypeError',
    cause: { message: 'TypeError with code 14' },
  });
});

test.each([
  ['V8', '    at async saveRow (file:///workspace/src/rows.js:12:3)'],
  ['Hermes', '    at saveRow (address at index.android.bundle:1:52814)'],
])('redactError keeps a stack frame of %s', (engineName, frame) => {
  const error = createError('Failed', { stack: `TypeError: Failed\n${frame}` });

  expect(redactError(error).stack).toBe(`TypeError\n${frame}`);
});
