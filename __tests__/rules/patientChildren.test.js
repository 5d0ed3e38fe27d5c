import {
  buildContact,
  buildPrescription,
} from '../../dev/seed/documentBuilders';
import { writeDocuments } from '../../dev/seed/writeDocuments';
import { createMemberClient } from '../support/rulesClient';
import { seedPractice } from '../support/seedPractice';

let practice;
let patient;
let client;

beforeEach(async () => {
  practice = await seedPractice();
  patient = await practice.addPatient();
  client = createMemberClient(practice.admin);
});

function buildChild(collectionName, fields) {
  const parentFields = {
    practiceId: practice.id,
    locationId: patient.locationId,
    patientId: patient.id,
  };
  return collectionName === 'contacts'
    ? buildContact({ ...parentFields, memberId: practice.admin.id, ...fields })
    : buildPrescription({ ...parentFields, ...fields });
}

function createChild(collectionName, fields) {
  return client.createSynced(
    collectionName,
    buildChild(collectionName, fields),
  );
}

describe.each(['prescriptions', 'contacts'])('%s', collectionName => {
  test('a create is denied for a missing patient', async () => {
    expect(
      await createChild(collectionName, { patientId: 'missing-patient' }),
    ).toBe('denied');
  });

  test("a create is denied for another practice's patient", async () => {
    const otherPatient = await (await seedPractice()).addPatient();

    expect(
      await createChild(collectionName, { patientId: otherPatient.id }),
    ).toBe('denied');
  });

  test("a create is denied with a location other than the patient's", async () => {
    const location = await practice.addLocation({ name: 'North' });

    expect(await createChild(collectionName, { locationId: location.id })).toBe(
      'denied',
    );
  });

  test('a create is denied when the id has a tombstone', async () => {
    const child = buildChild(collectionName);
    await writeDocuments({
      tombstones: [{ id: `${child.id}_${child.locationId}` }],
    });

    expect(await client.createSynced(collectionName, child)).toBe('denied');
  });

  test('an update cannot change patientId', async () => {
    const child = buildChild(collectionName);
    await writeDocuments({ [collectionName]: [child] });
    const otherPatient = await practice.addPatient();

    expect(
      await client.updateSynced(collectionName, child.id, {
        patientId: otherPatient.id,
      }),
    ).toBe('denied');
  });
});

test.each([
  [{ sessions: 1 }, 'allowed'],
  [{ sessions: 0 }, 'denied'],
  [{ sessions: 100 }, 'allowed'],
  [{ sessions: 101 }, 'denied'],
  [{ sessions: 2.5 }, 'denied'],
  [{ issueDate: '2099-03-01', validUntil: '2099-03-01' }, 'allowed'],
  [{ issueDate: '2099-03-01', validUntil: '2099-02-28' }, 'denied'],
  [{ validUntil: '2099-13-01' }, 'denied'],
  [{ closedReason: 'replaced' }, 'allowed'],
  [{ closedReason: 'lost' }, 'denied'],
  [{ doctor: null }, 'denied'],
  [{ therapyType: 45 }, 'denied'],
  [{ status: 'valid' }, 'denied'],
])('a prescription with %j is %s', async (fields, expectedDecision) => {
  expect(await createChild('prescriptions', fields)).toBe(expectedDecision);
});

test.each([
  [{ channel: 'in_person' }, 'allowed'],
  [{ channel: 'fax' }, 'denied'],
  [{ outcome: 'declined' }, 'allowed'],
  [{ outcome: 'busy' }, 'denied'],
  [{ reminderAt: 4100000000000 }, 'allowed'],
  [{ reminderAt: 'tomorrow' }, 'denied'],
  [{ reminderDone: 'yes' }, 'denied'],
  [{ at: null }, 'denied'],
  [{ note: null }, 'denied'],
  [{ memberId: 'other-member' }, 'denied'],
  [{ attachment: 'file' }, 'denied'],
])('a contact with %j is %s', async (fields, expectedDecision) => {
  expect(await createChild('contacts', fields)).toBe(expectedDecision);
});

test('the author cannot give a contact to another member', async () => {
  const contact = await practice.addContact(patient);
  const staff = await practice.addStaff();

  expect(
    await client.updateSynced('contacts', contact.id, { memberId: staff.id }),
  ).toBe('denied');
});
