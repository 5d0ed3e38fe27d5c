import pick from 'lodash/pick';
import {
  buildAccount,
  buildContact,
  buildLocation,
  buildMember,
  buildPatient,
  buildPractice,
  buildPrescription,
  buildTherapist,
} from '../../dev/seed/documentBuilders';
import { writeDocuments } from '../../dev/seed/writeDocuments';
import { db } from '../../dev/services/adminSdk';
import {
  queryPractice,
  readDocument,
  readDocuments,
} from '../../functions/src/common/documents';

async function addDocument(collectionName, document) {
  await writeDocuments({ [collectionName]: [document] });
  return document;
}

export function readServerDocument(collectionName, id) {
  return readDocument(db.doc(`${collectionName}/${id}`));
}

/** Stores a new practice with the location "Centre" and an admin, and returns ways to add to it. */
export async function seedPractice(overrides) {
  const practice = await addDocument('practices', buildPractice(overrides));
  const practiceId = practice.id;

  function addLocation(fields) {
    return addDocument('locations', buildLocation({ practiceId, ...fields }));
  }

  async function addMember(fields) {
    const member = buildMember({ practiceId, ...fields });
    await writeDocuments({
      members: [member],
      accounts: [buildAccount(member)],
    });
    return member;
  }

  const [location, admin] = await Promise.all([addLocation(), addMember()]);
  const defaults = { practiceId, locationId: location.id, updatedBy: admin.id };
  const getChildDefaults = patient => ({
    ...defaults,
    ...pick(patient, 'locationId'),
    patientId: patient.id,
  });

  return {
    ...practice,
    location,
    admin,
    addLocation,
    addMember,
    addStaff: fields =>
      addMember({
        name: 'Tim Berger',
        role: 'staff',
        locationIds: [location.id],
        ...fields,
      }),
    addPatient: fields =>
      addDocument(
        'patients',
        buildPatient({ ...defaults, consentRecordedBy: admin.id, ...fields }),
      ),
    addTherapist: fields =>
      addDocument('therapists', buildTherapist({ ...defaults, ...fields })),
    addPrescription: (patient, fields) =>
      addDocument(
        'prescriptions',
        buildPrescription({ ...getChildDefaults(patient), ...fields }),
      ),
    addContact: (patient, fields) =>
      addDocument(
        'contacts',
        buildContact({
          ...getChildDefaults(patient),
          memberId: admin.id,
          ...fields,
        }),
      ),
    readCollection: collectionName =>
      readDocuments(queryPractice(db, collectionName, practiceId)),
  };
}
