import { buildClaims } from '@nextword/domain/access';
import {
  MAX_MEMBER_LOCATIONS,
  memberAccessSchema,
} from '@nextword/domain/memberSchemas';
import times from 'lodash/times';
import { buildMember, generateId } from '../../dev/seed/documentBuilders';

test.each([
  [0, 'validation.locationsRequired'],
  [1, undefined],
  [30, undefined],
  [31, 'validation.tooManyLocations'],
])(
  'staff with %i locations get the error %s',
  (locationCount, expectedMessage) => {
    const { error } = memberAccessSchema.safeParse({
      role: 'staff',
      locationIds: times(locationCount, generateId),
    });

    expect(error?.issues[0].message).toBe(expectedMessage);
  },
);

test('an admin’s locations are dropped', () => {
  const access = memberAccessSchema.parse({
    role: 'admin',
    locationIds: ['north'],
  });

  expect(access).toEqual({ role: 'admin', locationIds: [] });
});

test('locations are sorted and unique, so that equal access gives equal claims', () => {
  const access = memberAccessSchema.parse({
    role: 'staff',
    locationIds: ['north', 'centre', 'north'],
  });

  expect(access.locationIds).toEqual(['centre', 'north']);
});

test('the claims for MAX_MEMBER_LOCATIONS fit in 1000 bytes', () => {
  const member = buildMember({
    practiceId: generateId(),
    role: 'staff',
    locationIds: times(MAX_MEMBER_LOCATIONS, generateId),
  });

  expect(JSON.stringify(buildClaims(member)).length).toBeLessThan(1000);
});
