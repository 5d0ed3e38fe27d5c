import { getTombstoneId } from '@nextword/domain/tombstones';
import { handleDeleteContact } from '../../functions/src/patients/deleteContact';
import { handleDeletePrescription } from '../../functions/src/patients/deletePrescription';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { readServerDocument, seedPractice } from '../support/seedPractice';

const PRESCRIPTION_CASE = {
  collectionName: 'prescriptions',
  action: 'prescription_deleted',
  addRecord: (practice, patient) => practice.addPrescription(patient),
  deleteRecord: (member, prescriptionId) =>
    handleDeletePrescription(createHandlerContext(member), { prescriptionId }),
};
const CONTACT_CASE = {
  collectionName: 'contacts',
  action: 'contact_deleted',
  addRecord: (practice, patient, author) =>
    practice.addContact(patient, { memberId: author.id }),
  deleteRecord: (member, contactId) =>
    handleDeleteContact(createHandlerContext(member), { contactId }),
};

async function seedRecord(addRecord, staffFields) {
  const practice = await seedPractice();
  const staff = await practice.addStaff(staffFields);
  const record = await addRecord(practice, await practice.addPatient(), staff);
  return { practice, staff, record };
}

describe.each([PRESCRIPTION_CASE, CONTACT_CASE])(
  'deleting from $collectionName',
  ({ collectionName, action, addRecord, deleteRecord }) => {
    test('replaces the document with a tombstone', async () => {
      const { staff, record } = await seedRecord(addRecord);

      await deleteRecord(staff, record.id);

      expect(await readServerDocument(collectionName, record.id)).toBeNull();
      expect(
        await readServerDocument(
          'tombstones',
          getTombstoneId(record.id, record.locationId),
        ),
      ).toMatchObject({ collectionName, entityId: record.id });
    });

    test('writes one audit entry', async () => {
      const { practice, staff, record } = await seedRecord(addRecord);

      await deleteRecord(staff, record.id);

      expect(await practice.readCollection('audit')).toMatchObject([
        {
          action,
          memberId: staff.id,
          entityId: record.id,
          patientId: record.patientId,
        },
      ]);
    });

    test.each([
      [{ status: 'disabled' }, 'not_a_member'],
      [{ locationIds: ['other-location'] }, 'not_found'],
    ])('rejects a member with %j', async (staffFields, expectedCode) => {
      const { staff, record } = await seedRecord(addRecord, staffFields);

      expect(await getRejectionCode(deleteRecord(staff, record.id))).toBe(
        expectedCode,
      );
    });

    test('rejects a signed-out caller', async () => {
      expect(await getRejectionCode(deleteRecord(null, 'record-1'))).toBe(
        'unauthenticated',
      );
    });

    test('rejects an admin of another practice', async () => {
      const { record } = await seedRecord(addRecord);
      const { admin } = await seedPractice();

      expect(await getRejectionCode(deleteRecord(admin, record.id))).toBe(
        'not_found',
      );
    });

    test.each([undefined, 7, 'a/b'])('rejects the id %j', async id => {
      const { admin } = await seedPractice();

      expect(await getRejectionCode(deleteRecord(admin, id))).toBe(
        'invalid_input',
      );
    });
  },
);

test('an admin cannot delete a contact that another member logged', async () => {
  const { practice, record } = await seedRecord(CONTACT_CASE.addRecord);

  const code = await getRejectionCode(
    CONTACT_CASE.deleteRecord(practice.admin, record.id),
  );

  expect(code).toBe('permission_denied');
  expect(await practice.readCollection('contacts')).toHaveLength(1);
});
