import { createPracticeDeletionSchema } from '@nextword/domain/deletion';

test.each([
  ['Logopädie am Park', ' logopädie Am  Park ', true],
  ['Praxis „Wort“ – Anna’s', 'Praxis "Wort" - Anna\'s', true],
  ['Logopädie am Park', 'Logopädie', false],
  ['Logopädie am Park', '', false],
])(
  'for the practice %s, confirmation "%s" is accepted: %s',
  (practiceName, confirmation, expected) => {
    const result = createPracticeDeletionSchema(practiceName).safeParse({
      confirmation,
    });

    expect(result.success).toBe(expected);
  },
);
