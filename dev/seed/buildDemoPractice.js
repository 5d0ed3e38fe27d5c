import { hasLocationAccess } from '@nextword/domain/access';
import { DAY_MS } from '@nextword/domain/dates';
import { getFullName } from '@nextword/domain/text';
import difference from 'lodash/difference.js';
import times from 'lodash/times.js';
import uniqBy from 'lodash/uniqBy.js';
import { createRandom } from './createRandom.js';
import {
  buildAccount,
  buildLocation,
  buildMember,
  buildPractice,
  buildTherapist,
} from './documentBuilders.js';
import { generatePatient } from './generatePatient.js';
import {
  generateContact,
  generatePrescription,
} from './generatePatientRecords.js';

// Each `patientCounts` maps a state to its number of patients.
const LOCATION_PLANS = [
  {
    name: 'Centre',
    patientCounts: { waiting: 34, archived: 10 },
    therapists: [
      {
        name: 'Lena Vogt',
        weeklySlots: 22,
        specialties: ['aphasia', 'fluency', 'language_development'],
        patientCounts: { in_treatment: 17, place_found: 3, archived: 3 },
      },
      {
        name: 'Tim Berger',
        weeklySlots: 18,
        specialties: ['articulation', 'hearing'],
        patientCounts: { in_treatment: 17, place_found: 2, archived: 3 },
      },
      {
        name: 'Sara Haas',
        weeklySlots: 14,
        specialties: ['voice', 'swallowing'],
        patientCounts: { in_treatment: 11, place_found: 1, archived: 2 },
      },
    ],
  },
  {
    name: 'North',
    patientCounts: { waiting: 16, archived: 4 },
    therapists: [
      {
        name: 'Miriam Falk',
        weeklySlots: 16,
        specialties: ['language_development', 'auditory_processing'],
        patientCounts: { in_treatment: 13, place_found: 2, archived: 2 },
      },
      {
        name: 'David Kern',
        weeklySlots: 9,
        specialties: ['dysarthria', 'myofunctional'],
        patientCounts: { in_treatment: 8, place_found: 1, archived: 1 },
      },
    ],
  },
];

function generatePatients(context, patientCounts, fields) {
  return Object.entries(patientCounts).flatMap(([state, count]) =>
    times(count, () => generatePatient(context, { ...fields, state })),
  );
}

function generateLocationDocuments(context, locationId, plan) {
  const therapists = [];
  const patients = generatePatients(context, plan.patientCounts, {
    locationId,
  });
  for (const { patientCounts, ...fields } of plan.therapists) {
    const therapist = buildTherapist({
      ...fields,
      practiceId: context.practice.id,
      locationId,
      updatedBy: context.admin.id,
    });
    therapists.push(therapist);
    patients.push(
      ...generatePatients(context, patientCounts, {
        locationId,
        therapistId: therapist.id,
      }),
    );
  }
  return { therapists, patients };
}

function generateContacts(context, patient, members) {
  const { random } = context;
  const authors = members.filter(member =>
    hasLocationAccess(member, patient.locationId),
  );
  const canHaveReminder =
    patient.state === 'waiting' && patient.addedAt < context.now - 5 * DAY_MS;
  return times(random.nextInteger(0, 3), index =>
    generateContact(context, patient, {
      author: random.pickItem(authors),
      hasReminder: index === 0 && canHaveReminder && random.nextBoolean(0.5),
    }),
  );
}

/** Generated names can repeat, which would look like duplicate rows. */
function renameNamesakes(patients) {
  for (const patient of difference(patients, uniqBy(patients, getFullName))) {
    patient.firstName = 'Robin';
  }
}

/** Returns the documents of a practice with 150 invented patients, for writeDocuments. */
export function buildDemoPractice({
  logins,
  now = Date.now(),
  language = 'en',
}) {
  const random = createRandom('demo');
  const practice = buildPractice({
    name: 'Logopädie am Park',
    createdAt: now - 450 * DAY_MS,
  });
  const practiceId = practice.id;
  const locations = LOCATION_PLANS.map(({ name }) =>
    buildLocation({ practiceId, name }),
  );
  const admin = buildMember({
    practiceId,
    language,
    email: logins.admin,
    name: 'Anna Roth',
  });
  const staff = buildMember({
    practiceId,
    language,
    email: logins.staff,
    name: 'Tim Berger',
    role: 'staff',
    locationIds: [locations[0].id],
  });
  const members = [admin, staff];

  const context = { random, now, practice, admin };
  const locationDocuments = LOCATION_PLANS.map((plan, index) =>
    generateLocationDocuments(context, locations[index].id, plan),
  );
  const patients = locationDocuments.flatMap(documents => documents.patients);
  renameNamesakes(patients);
  const patientsWithPrescription = patients.filter(
    patient =>
      patient.treatmentStartAt ||
      (!patient.archivedAt && random.nextBoolean(0.5)),
  );

  return {
    practices: [practice],
    locations,
    members,
    accounts: members.map(buildAccount),
    therapists: locationDocuments.flatMap(documents => documents.therapists),
    patients,
    prescriptions: patientsWithPrescription.map(patient =>
      generatePrescription(context, patient),
    ),
    contacts: patients.flatMap(patient =>
      generateContacts(context, patient, members),
    ),
  };
}
