import { createIncrementalGroupBy } from '@nextword/domain/incrementalGroupBy';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy';

function convertToObject(groups) {
  return Object.fromEntries(
    [...groups.keys()].map(key => [key, groups.get(key)]),
  );
}

test('the result equals a full grouping after any sequence of insertions, edits and removals', () => {
  const item = fc.record({ key: fc.constantFrom('a', 'b', 'c'), id: fc.nat() });
  const splice = fc.record({
    index: fc.nat(20),
    removeCount: fc.nat(2),
    newItems: fc.array(item, { maxLength: 4 }),
  });
  const property = fc.property(fc.array(splice), splices => {
    const groupItems = createIncrementalGroupBy('key');
    const items = [];
    splices.forEach(({ index, removeCount, newItems }) => {
      items.splice(index, removeCount, ...newItems);

      expect(convertToObject(groupItems([...items]))).toEqual(
        groupBy(items, 'key'),
      );
    });
  });

  fc.assert(property, { seed: 1 });
});

test('a group without a changed item keeps its identity', () => {
  const groupItems = createIncrementalGroupBy('key');
  const unchangedItem = { key: 'a' };
  const group = groupItems([unchangedItem, { key: 'b' }]).get('a');

  expect(groupItems([unchangedItem, { key: 'b' }]).get('a')).toBe(group);
});

test('an earlier result is not modified', () => {
  const groupItems = createIncrementalGroupBy('key');
  const firstItem = { key: 'a' };
  const groups = groupItems([firstItem]);

  groupItems([firstItem, { key: 'a' }, { key: 'b' }]);

  expect(convertToObject(groups)).toEqual({ a: [firstItem] });
});
