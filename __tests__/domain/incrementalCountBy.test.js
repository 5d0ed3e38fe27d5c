import { createIncrementalCountBy } from '@nextword/domain/incrementalCountBy';
import fc from 'fast-check';
import countBy from 'lodash/countBy';
import times from 'lodash/times';

const getKey = item => item.key;

test('the result equals a full count after any sequence of insertions, edits and removals', () => {
  const item = fc.record({ key: fc.constantFrom('a', 'b', 'c', null) });
  const splice = fc.record({
    index: fc.nat(200),
    removeCount: fc.nat(60),
    newItems: fc.array(item, { maxLength: 120, size: 'max' }),
  });
  const property = fc.property(fc.array(splice), splices => {
    const countItems = createIncrementalCountBy(getKey);
    const items = [];
    splices.forEach(({ index, removeCount, newItems }) => {
      items.splice(index, removeCount, ...newItems);

      expect(Object.fromEntries(countItems([...items]))).toEqual(
        countBy(items.filter(getKey), getKey),
      );
    });
  });

  fc.assert(property, { seed: 1 });
});

test('one changed item among 5,000 needs two keys', () => {
  const getCountedKey = jest.fn(getKey);
  const countItems = createIncrementalCountBy(getCountedKey);
  const otherItems = times(4999, () => ({ key: 'a' }));
  countItems([{ key: 'a' }, ...otherItems]);
  getCountedKey.mockClear();

  countItems([{ key: 'b' }, ...otherItems]);

  expect(getCountedKey).toHaveBeenCalledTimes(2);
});

test('an earlier result is not modified', () => {
  const countItems = createIncrementalCountBy(getKey);
  const counts = countItems([{ key: 'a' }]);

  countItems([{ key: 'b' }]);

  expect(Object.fromEntries(counts)).toEqual({ a: 1 });
});
