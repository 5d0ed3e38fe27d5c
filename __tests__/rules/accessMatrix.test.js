// Every collection and operation, attempted by every kind of caller.
import pick from 'lodash/pick';
import {
  buildContact,
  buildLocation,
  buildMember,
  buildPatient,
  buildPractice,
  buildPrescription,
  buildTherapist,
  generateId,
} from '../../dev/seed/documentBuilders';
import { writeDocuments } from '../../dev/seed/writeDocuments';
import {
  createClientWithoutPractice,
  createMemberClient,
  createSignedOutClient,
} from '../support/rulesClient';
import { seedPractice } from '../support/seedPractice';

const LOCATION_MEMBERS = ['admin', 'staff', 'demotedAdmin'];
const ACTIVE_MEMBERS = [
  ...LOCATION_MEMBERS,
  'otherLocationStaff',
  'relocatedStaff',
];

const LOCATION_READERS = { get: LOCATION_MEMBERS, list: LOCATION_MEMBERS };
const LOCATION_WRITERS = { create: LOCATION_MEMBERS, update: LOCATION_MEMBERS };

// An operation that is not listed is denied to everyone. `staff` owns the personal documents.
const ALLOWED_CALLERS = {
  patients: { ...LOCATION_READERS, ...LOCATION_WRITERS },
  prescriptions: { ...LOCATION_READERS, ...LOCATION_WRITERS },
  contacts: {
    ...LOCATION_READERS,
    create: LOCATION_MEMBERS,
    update: ['staff'],
  },
  therapists: { ...LOCATION_READERS, create: ['admin'], update: ['admin'] },
  tombstones: LOCATION_READERS,
  practices: { get: ACTIVE_MEMBERS, update: ['admin'] },
  locations: { get: ACTIVE_MEMBERS, list: ACTIVE_MEMBERS },
  members: { get: ACTIVE_MEMBERS, list: ACTIVE_MEMBERS, update: ['staff'] },
  audit: { get: ['admin'], list: ['admin'] },
  pushMessages: { get: ['staff'], list: ['staff'] },
  pushDeliveries: {},
  pushEvents: {},
  jobCursors: {},
  importLocks: {},
  practiceDeletions: {},
  authUserDeletions: {},
  accounts: {},
  signInCodes: {},
  rateLimits: {},
  unknownCollection: {},
};

let callers;
let targets;

async function createCallers(practice, staff) {
  const otherPractice = await seedPractice();
  const otherLocationIds = [(await practice.addLocation({ name: 'North' })).id];
  // A spread with overrides gives the token claims that the member document no longer has.
  const membersByName = {
    admin: practice.admin,
    staff,
    demotedAdmin: { ...(await practice.addStaff()), role: 'admin' },
    otherLocationStaff: await practice.addStaff({
      locationIds: otherLocationIds,
    }),
    relocatedStaff: {
      ...(await practice.addStaff({ locationIds: otherLocationIds })),
      locationIds: staff.locationIds,
    },
    disabledAdmin: await practice.addMember({ status: 'disabled' }),
    invitedAdmin: await practice.addMember({ status: 'invited' }),
    deletedAdmin: buildMember({ practiceId: practice.id }),
    otherPracticeAdmin: otherPractice.admin,
  };
  return [
    ...Object.entries(membersByName).map(([name, member]) => ({
      name,
      memberId: member.id,
      client: createMemberClient(member),
    })),
    {
      name: 'noPractice',
      memberId: 'no-member',
      client: createClientWithoutPractice(),
    },
    {
      name: 'signedOut',
      memberId: 'no-member',
      client: createSignedOutClient(),
    },
  ];
}

/** Returns, per collection, a stored document and requests that are valid apart from the caller. */
async function createTargets(practice, staff) {
  const scope = { practiceId: practice.id, locationId: practice.location.id };
  const practiceScope = pick(scope, 'practiceId');
  const patient = await practice.addPatient();
  const childScope = { ...scope, patientId: patient.id };

  async function createServerTarget(collectionName, fields) {
    const buildDocument = () => ({ id: generateId(), ...fields });
    const document = buildDocument();
    await writeDocuments({ [collectionName]: [document] });
    return {
      id: document.id,
      filters: fields,
      buildDocument,
      change: { entityId: 'changed' },
    };
  }

  const syncedTarget = { isSynced: true, filters: scope };
  const renamedTarget = { filters: practiceScope, change: { name: 'Renamed' } };
  const result = {
    patients: {
      ...syncedTarget,
      id: patient.id,
      buildDocument: memberId =>
        buildPatient({ ...scope, consentRecordedBy: memberId }),
      change: { priority: 'high' },
    },
    prescriptions: {
      ...syncedTarget,
      id: (await practice.addPrescription(patient)).id,
      buildDocument: () => buildPrescription(childScope),
      change: { sessions: 20 },
    },
    contacts: {
      ...syncedTarget,
      id: (await practice.addContact(patient, { memberId: staff.id })).id,
      buildDocument: memberId => buildContact({ ...childScope, memberId }),
      change: { reminderDone: true },
    },
    therapists: {
      ...syncedTarget,
      id: (await practice.addTherapist()).id,
      buildDocument: () => buildTherapist(scope),
      change: { weeklySlots: 5 },
    },
    practices: {
      ...renamedTarget,
      id: practice.id,
      filters: {},
      buildDocument: () => buildPractice(),
    },
    locations: {
      ...renamedTarget,
      id: practice.location.id,
      buildDocument: () => buildLocation(practiceScope),
    },
    members: {
      ...renamedTarget,
      id: staff.id,
      buildDocument: () => buildMember(practiceScope),
    },
    tombstones: await createServerTarget('tombstones', scope),
  };
  for (const collectionName of Object.keys(ALLOWED_CALLERS)) {
    result[collectionName] ??= await createServerTarget(collectionName, {
      ...practiceScope,
      memberId: staff.id,
    });
  }
  return result;
}

function sendRequest({ client, memberId }, operation, collectionName) {
  const { id, filters, buildDocument, change, isSynced } =
    targets[collectionName];
  const requests = {
    get: () => client.get(collectionName, id),
    list: () => client.list(collectionName, filters),
    create: () =>
      (isSynced ? client.createSynced : client.create)(
        collectionName,
        buildDocument(memberId),
      ),
    update: () =>
      (isSynced ? client.updateSynced : client.update)(
        collectionName,
        id,
        change,
      ),
    delete: () => client.delete(collectionName, id),
  };
  return requests[operation]();
}

beforeAll(async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  callers = await createCallers(practice, staff);
  targets = await createTargets(practice, staff);
});

describe.each(Object.entries(ALLOWED_CALLERS))(
  '%s',
  (collectionName, allowedCallers) => {
    const cases = ['get', 'list', 'create', 'update', 'delete'].map(
      operation => [operation, allowedCallers[operation] ?? []],
    );

    test.each(cases)(
      '%s is allowed only to %j',
      async (operation, expectedNames) => {
        const allowedNames = [];
        for (const caller of callers) {
          if (
            (await sendRequest(caller, operation, collectionName)) === 'allowed'
          ) {
            allowedNames.push(caller.name);
          }
        }

        expect(allowedNames).toEqual(expectedNames);
      },
    );
  },
);
