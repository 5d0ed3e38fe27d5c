import { searchPatients } from '@nextword/domain/search';
import fc from 'fast-check';
import { buildPatient } from '../../dev/seed/documentBuilders';

const PATIENTS = [
  buildPatient({ lastName: 'Müller', phone: '+49 171 3920012' }),
  buildPatient({ lastName: 'Mueller', phone: '0171 3920013' }),
  buildPatient({ lastName: 'Muller', firstName: 'Karl', phone: null }),
];
const PREFIXES = [
  'müller mia',
  'mueller',
  'karl mul',
  '0171 39',
  '+49171',
].flatMap(query =>
  [...query].map((character, index) => query.slice(0, index + 1)),
);

test('a search result does not depend on the earlier searches of the same list', () => {
  const queryLists = fc.array(fc.constantFrom(...PREFIXES), { minLength: 30 });
  const property = fc.property(queryLists, queries => {
    for (const query of queries) {
      expect(searchPatients(PATIENTS, query)).toEqual(
        searchPatients([...PATIENTS], query),
      );
    }
  });

  fc.assert(property, { seed: 1, examples: [[PREFIXES]] });
});
