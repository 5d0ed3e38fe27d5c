import { createIncrementalSort } from '@nextword/domain/incrementalSort';
import { sortPatients } from '@nextword/domain/waitingList';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { buildPatient } from '../../dev/seed/documentBuilders';

const getKey = item => item.key;

test('the result equals a full sort after any sequence of insertions, edits and removals', () => {
  const splice = fc.record({
    index: fc.nat(20),
    removeCount: fc.nat(2),
    names: fc.array(fc.string(), { maxLength: 4 }),
  });
  const property = fc.property(fc.array(splice), splices => {
    const sortItems = createIncrementalSort(getKey);
    const items = [];
    splices.forEach(({ index, removeCount, names }, spliceIndex) => {
      const newItems = names.map((name, nameIndex) => ({
        key: `${name}/${spliceIndex}/${nameIndex}`,
      }));
      items.splice(index, removeCount, ...newItems);

      expect(sortItems([...items])).toEqual(sortBy(items, getKey));
    });
  });

  fc.assert(property, { seed: 1 });
});

test('one changed item among 5,000 needs fewer than 50 keys', () => {
  const getCountedKey = jest.fn(getKey);
  const sortItems = createIncrementalSort(getCountedKey);
  const [firstItem, ...otherItems] = times(5000, index => ({
    key: String(index),
  }));
  sortItems([firstItem, ...otherItems]);
  getCountedKey.mockClear();

  sortItems([{ key: 'changed' }, ...otherItems]);

  expect(getCountedKey.mock.calls.length).toBeLessThan(50);
});

test('sort keys order timestamps with different signs and digit counts', () => {
  const patients = ['1968', '2026', '1969', '1999'].map(year =>
    buildPatient({ id: year, addedAt: Date.parse(year) }),
  );

  const sorted = sortPatients(patients, 'newest', {
    today: '2027-03-01',
    timeZone: 'Europe/Berlin',
  });

  expect(sorted.map(({ id }) => id)).toEqual(['2026', '1999', '1969', '1968']);
});
