import {
  handleAddLocation,
  handleRenameLocation,
} from '../../functions/src/locations/saveLocation';
import { handleSetLocationArchived } from '../../functions/src/locations/setLocationArchived';
import { handleSetTimeZone } from '../../functions/src/locations/setTimeZone';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { readServerDocument, seedPractice } from '../support/seedPractice';

let practice;
let context;

beforeEach(async () => {
  practice = await seedPractice();
  context = createHandlerContext(practice.admin);
});

function archiveLocation({ id }) {
  return handleSetLocationArchived(context, { locationId: id, archived: true });
}

describe('addLocation', () => {
  test('stores the location in the caller’s practice, whatever the input names', async () => {
    const { locationId } = await handleAddLocation(context, {
      name: ' North  End ',
      practiceId: 'other',
    });

    expect(await readServerDocument('locations', locationId)).toEqual({
      id: locationId,
      practiceId: practice.id,
      name: 'North End',
      archived: false,
    });
  });

  test.each(['Centre', ' centre ', 'Südstadt', 'SUEDSTADT', 'Süd Stadt'])(
    'rejects the taken name "%s"',
    async name => {
      await practice.addLocation({ name: 'Südstadt', archived: true });

      expect(await getRejectionCode(handleAddLocation(context, { name }))).toBe(
        'location_name_taken',
      );
    },
  );

  test('stores one of two concurrent locations with the same name', async () => {
    const codes = await Promise.all(
      ['North', 'north'].map(name =>
        getRejectionCode(handleAddLocation(context, { name })),
      ),
    );

    expect(new Set(codes)).toEqual(new Set([null, 'location_name_taken']));
  });
});

describe('renameLocation', () => {
  test('can change the case of the location’s own name', async () => {
    await handleRenameLocation(context, {
      locationId: practice.location.id,
      name: 'CENTRE',
    });

    expect(await practice.readCollection('locations')).toMatchObject([
      { name: 'CENTRE' },
    ]);
  });

  test('rejects another location’s name', async () => {
    const north = await practice.addLocation({ name: 'North' });

    const call = handleRenameLocation(context, {
      locationId: north.id,
      name: 'Centre',
    });

    expect(await getRejectionCode(call)).toBe('location_name_taken');
  });
});

describe('setLocationArchived', () => {
  let north;

  beforeEach(async () => {
    north = await practice.addLocation({ name: 'North' });
  });

  test.each(['waiting', 'place_found', 'in_treatment'])(
    'rejects a location with a patient in state %s',
    async state => {
      await practice.addPatient({ locationId: north.id, state });

      expect(await getRejectionCode(archiveLocation(north))).toBe(
        'location_has_patients',
      );
    },
  );

  test('archives a location whose patients are all archived', async () => {
    await practice.addPatient({ locationId: north.id, state: 'archived' });

    await archiveLocation(north);

    expect(await readServerDocument('locations', north.id)).toMatchObject({
      archived: true,
    });
  });

  test('keeps one of the last two locations when both are archived at the same moment', async () => {
    const codes = await Promise.all(
      [practice.location, north].map(archiveLocation).map(getRejectionCode),
    );

    expect(new Set(codes)).toEqual(new Set([null, 'last_location']));
  });

  test('deactivates only the therapists of the archived location', async () => {
    await practice.addTherapist({ name: 'Lena Vogt' });
    await practice.addTherapist({ name: 'David Kern', locationId: north.id });

    await archiveLocation(north);

    const therapists = await practice.readCollection('therapists');
    expect(therapists.filter(({ active }) => active)).toMatchObject([
      { name: 'Lena Vogt' },
    ]);
  });
});

test('each change to a location writes one audit entry', async () => {
  const { locationId } = await handleAddLocation(context, { name: 'North' });
  await handleRenameLocation(context, { locationId, name: 'West' });
  await handleSetLocationArchived(context, { locationId, archived: true });
  await handleSetLocationArchived(context, { locationId, archived: false });

  const auditEntries = await practice.readCollection('audit');

  expect(auditEntries.map(({ action }) => action).sort()).toEqual([
    'location_added',
    'location_archived',
    'location_renamed',
    'location_restored',
  ]);
});

describe('setTimeZone', () => {
  test('changes the caller’s practice, whatever the input names', async () => {
    await handleSetTimeZone(context, {
      timeZone: 'Europe/Lisbon',
      practiceId: 'other',
    });

    expect(await readServerDocument('practices', practice.id)).toMatchObject({
      timeZone: 'Europe/Lisbon',
    });
  });

  test.each(['Europe/Atlantis', '', 'constructor'])(
    'rejects the name "%s"',
    async timeZone => {
      expect(
        await getRejectionCode(handleSetTimeZone(context, { timeZone })),
      ).toBe('invalid_input');
    },
  );
});
