// Each operation takes the simulation, with the `actor` who performs it and a unique `text`.
// The text keeps two edits from being equal. An operation returns false if it has no target.
import {
  buildStateChange,
  canChangeLocation,
  getNextStates,
} from '@nextword/domain/patientStates';
import { PATIENT_CHILD_COLLECTIONS } from '@nextword/domain/tombstones';
import { db } from '../../../dev/services/adminSdk';
import { handleDeleteContact } from '../../../functions/src/patients/deleteContact';
import { handleDeletePrescription } from '../../../functions/src/patients/deletePrescription';
import { handleDeletePatient } from '../../../functions/src/privacy/deletePatient';
import {
  selectContactsById,
  selectPatientsById,
  selectPrescriptionsById,
  selectTherapistsById,
} from '../../../src/store/documentSelectors';
import { selectActiveLocations } from '../../../src/store/locationSelectors';
import { selectLocationTherapists } from '../../../src/store/therapistSelectors';
import { findDependentEdits } from '../../../src/sync/mutations';
import {
  createHandlerContext,
  getRejectionCode,
} from '../../support/createHandlerContext';
import {
  createChildOnClient,
  createOnClient,
  getRecords,
} from '../../support/syncActions';

const COLLECTIONS = {
  patients: { selectById: selectPatientsById, textField: 'notes' },
  prescriptions: { selectById: selectPrescriptionsById, textField: 'doctor' },
  contacts: { selectById: selectContactsById, textField: 'note' },
  therapists: { selectById: selectTherapistsById, textField: 'name' },
};

const DELETIONS = [
  ['patients', 'patientId', handleDeletePatient],
  ['prescriptions', 'prescriptionId', handleDeletePrescription],
  ['contacts', 'contactId', handleDeleteContact],
];

function pickDocument({ actor, random }, collectionName) {
  return random.pickItem([
    ...actor.select(COLLECTIONS[collectionName].selectById).values(),
  ]);
}

function pickLocationId({ actor, random }) {
  return random.pickItem(actor.select(selectActiveLocations)).id;
}

function createPatient(simulation) {
  return createOnClient(simulation.actor, 'patients', {
    locationId: pickLocationId(simulation),
  });
}

function createChild(simulation) {
  const { actor, random } = simulation;
  const patient = pickDocument(simulation, 'patients');
  return (
    Boolean(patient) &&
    createChildOnClient(
      actor,
      random.pickItem(PATIENT_CHILD_COLLECTIONS),
      patient,
    )
  );
}

/** Also edits therapists as staff and colleagues' contacts, which the rules reject. */
function editDocument(simulation) {
  const { actor, random, text } = simulation;
  const collectionName = random.pickItem([
    'patients',
    'patients',
    ...Object.keys(COLLECTIONS),
  ]);
  const document = pickDocument(simulation, collectionName);
  return (
    Boolean(document) &&
    actor.sync.updateDocument(collectionName, document, {
      [COLLECTIONS[collectionName].textField]: text,
    })
  );
}

function changeState(simulation) {
  const { actor, random, text } = simulation;
  const patient = pickDocument(simulation, 'patients');
  const [therapist] = actor.select(
    selectLocationTherapists,
    patient?.locationId,
  );
  if (!therapist) {
    return false;
  }
  const fields = buildStateChange(
    patient,
    random.pickItem(getNextStates(patient.state)),
    {
      now: Date.now(),
      therapistId: therapist.id,
      archiveReason: 'other',
    },
  );
  return actor.sync.updateDocument('patients', patient, {
    ...fields,
    notes: text,
  });
}

function movePatient(simulation) {
  const patient = pickDocument(simulation, 'patients');
  const locationId = pickLocationId(simulation);
  if (
    !patient ||
    !canChangeLocation(patient) ||
    patient.locationId === locationId
  ) {
    return false;
  }
  return simulation.actor.sync.movePatient(patient, locationId);
}

async function deleteDocument({ practice, actors, ledger, random }) {
  const [collectionName, idField, handleDelete] = random.pickItem(DELETIONS);
  const document = random.pickItem(
    await practice.readCollection(collectionName),
  );
  if (!document) {
    return false;
  }
  // Only its author can delete a contact, and only while they have its location.
  const author = actors.find(({ member }) => member.id === document.memberId);
  const context = createHandlerContext(author?.member ?? practice.admin);
  if (
    await getRejectionCode(handleDelete(context, { [idField]: document.id }))
  ) {
    return false;
  }
  ledger.deletedIds.add(document.id);
}

async function reviewChange({ actor, ledger, random }) {
  const reviewItem = random.pickItem(getRecords(actor, 'reviewItems'));
  if (!reviewItem) {
    return false;
  }
  const { tables } = actor.sync.store.getState();
  const edits = [reviewItem, ...findDependentEdits(tables, reviewItem)];
  try {
    await (random.nextBoolean(0.7)
      ? actor.sync.reapplyReviewItem(reviewItem.id)
      : actor.sync.discardReviewItem(reviewItem.id));
  } catch (error) {
    // The item's document has left the phone, so the item stays on the review list.
    if (error.code === 'not_found') {
      return false;
    }
    throw error;
  }
  edits.forEach(edit => ledger.reviewedIds.add(edit.id));
}

function changeAccess({ restrictedMember, locations, random }) {
  const locationCount = random.nextInteger(1, 2);
  return db.doc(`members/${restrictedMember.id}`).update({
    locationIds: locations.slice(0, locationCount).map(({ id }) => id),
  });
}

function archiveOrRestoreLocation({ locations, random }) {
  return db
    .doc(`locations/${locations.at(-1).id}`)
    .update({ archived: random.nextBoolean(0.5) });
}

function disconnect({ actor }) {
  actor.phone.setOnline(false);
}

function cutServerRoute({ actor }) {
  actor.phone.setServerReachable(false);
}

function reconnect({ actor }) {
  actor.phone.setOnline(true);
  actor.phone.device.appState.setStatus('active');
}

function loseResponse({ actor, random }) {
  const shouldDisconnect = random.nextBoolean(0.5);
  actor.api.loseNextResponse(() => actor.phone.setOnline(!shouldDisconnect));
}

function restart({ actor }) {
  return actor.restart();
}

const OPERATION_WEIGHTS = new Map([
  [createPatient, 6],
  [createChild, 12],
  [editDocument, 24],
  [changeState, 10],
  [movePatient, 14],
  [deleteDocument, 5],
  [reviewChange, 10],
  [changeAccess, 2],
  [archiveOrRestoreLocation, 2],
  [disconnect, 3],
  [cutServerRoute, 1],
  [reconnect, 12],
  [loseResponse, 4],
  [restart, 3],
]);

/** Lists each operation as many times as its weight. */
export const OPERATIONS = [...OPERATION_WEIGHTS].flatMap(
  ([operation, weight]) => Array(weight).fill(operation),
);
