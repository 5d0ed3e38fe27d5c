import { waitFor } from '@testing-library/react-native';
import chunk from 'lodash/chunk';
import { renderApp } from '../support/renderApp';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import {
  archiveLocationOnServer,
  deletePatientOnServer,
  updateOnServer,
} from '../support/serverChanges';
import { startSyncedClient } from '../support/startClient';
import {
  createOnClient,
  reconnectAndReplay,
  updatePatientOnClient,
} from '../support/syncActions';

/** Runs `editOffline(client)` on the admin's phone, reconnects it and opens the review list. */
async function openReviewList(practice, editOffline) {
  const client = await startSyncedClient(practice.admin);
  client.phone.setOnline(false);
  await editOffline(client);
  await reconnectAndReplay(client);
  await client.stop();
  const app = renderApp(client.phone);
  await app.press('Review');
  await app.findByRole('heading', { name: 'Changes to review' });
  return app;
}

async function openPatientConflict(localFields, serverFields) {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  const patient = await practice.addPatient();
  const app = await openReviewList(practice, async client => {
    await updatePatientOnClient(client, patient, localFields);
    await updateOnServer(staff, 'patients', patient, serverFields);
  });
  return { app, patient };
}

function getComparedValues(app) {
  return app
    .getAllByLabelText(/^(Now|Your change): /)
    .map(tile => tile.props['aria-label']);
}

function waitForServerPatient(patient, fields) {
  return waitFor(async () =>
    expect(await readServerDocument('patients', patient.id)).toMatchObject(
      fields,
    ),
  );
}

test('a conflict shows who changed the record, when, and both values', async () => {
  const { app } = await openPatientConflict(
    { priority: 'urgent' },
    { priority: 'high' },
  );

  expect(
    app.getByText(/^Changed by Tim Berger · \w+, \d\d:\d\d$/),
  ).toBeOnTheScreen();
  expect(getComparedValues(app)).toEqual(['Now: High', 'Your change: Urgent']);
});

test('Reapply sends the local value', async () => {
  const { app, patient } = await openPatientConflict(
    { notes: 'Mine' },
    { notes: 'Theirs' },
  );

  await app.press('Reapply');

  await waitForServerPatient(patient, { notes: 'Mine' });
  expect(await app.findByText('Nothing to review')).toBeOnTheScreen();
});

test('Discard removes the change and the dashboard banner after a confirmation', async () => {
  const { app, patient } = await openPatientConflict(
    { notes: 'Mine' },
    { notes: 'Theirs' },
  );

  await app.press('Discard');
  await app.findByText('Discard your change to Mia Müller?');
  await app.press('Discard change');
  await app.press('Done');

  await app.findByText('Utilisation');
  expect(app.queryByText(/not applied/)).toBeNull();
  await waitForServerPatient(patient, { notes: 'Theirs' });
});

test('conflicts of a prescription, a contact, a therapist and a move show readable values', async () => {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  const patient = await practice.addPatient();
  const edits = [
    [
      'prescriptions',
      await practice.addPrescription(patient),
      { validUntil: '2098-03-15', closedReason: 'started' },
    ],
    [
      'contacts',
      await practice.addContact(patient),
      { outcome: 'left_message', reminderDone: true },
    ],
    [
      'therapists',
      await practice.addTherapist(),
      { weeklySlots: 0, specialties: ['aphasia', 'voice'] },
    ],
  ];

  const app = await openReviewList(practice, async ({ sync }) => {
    for (const [collectionName, document, fields] of edits) {
      await sync.updateDocument(collectionName, document, fields);
      await updateOnServer(practice.admin, collectionName, document, {});
    }
    await sync.movePatient(patient, north.id);
    await updateOnServer(practice.admin, 'patients', patient, {});
  });

  expect(chunk(getComparedValues(app), 2)).toEqual([
    ['Now: 31 Dec 2099', 'Your change: 15 Mar 2098'],
    ['Now: Open', 'Your change: Started'],
    ['Now: Reached', 'Your change: Left message'],
    ['Now: No', 'Your change: Yes'],
    ['Now: 10', 'Your change: 0'],
    ['Now: None', 'Your change: Aphasia, Voice'],
    ['Now: Centre', 'Your change: North'],
  ]);
});

test('a state change that is no longer legal says so and cannot be reapplied', async () => {
  const { app } = await openPatientConflict(
    { state: 'place_found', therapistId: 'therapist-1', placedAt: Date.now() },
    { state: 'archived', archivedAt: Date.now(), archiveReason: 'withdrew' },
  );

  expect(app.getByText(/this step is no longer possible/)).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Reapply' })).toBeNull();
});

test('a change that no field can correct offers to open the patient', async () => {
  const { app } = await openPatientConflict(
    { state: 'place_found', therapistId: 'therapist-1', placedAt: Date.now() },
    { state: 'archived', archivedAt: Date.now(), archiveReason: 'withdrew' },
  );

  await app.press('Open patient');

  expect(
    await app.findByRole('button', { name: /^Restore/ }),
  ).toBeOnTheScreen();
});

test('a new patient whose location was archived can be sent to another one', async () => {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  let patient;
  const app = await openReviewList(practice, async client => {
    patient = await createOnClient(client, 'patients', {
      locationId: north.id,
    });
    await archiveLocationOnServer(north);
  });
  expect(app.getByText(/This location has been archived/)).toBeOnTheScreen();

  await app.press('Choose location');
  await app.press('Centre', 'radio');

  await waitForServerPatient(patient, { locationId: practice.location.id });
});

test('a placement whose therapist has moved can be given to another one', async () => {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  const movedTherapist = await practice.addTherapist({ locationId: north.id });
  const therapist = await practice.addTherapist({ name: 'Jana Kern' });
  const patient = await practice.addPatient();
  const app = await openReviewList(practice, client =>
    updatePatientOnClient(client, patient, {
      state: 'place_found',
      therapistId: movedTherapist.id,
      placedAt: Date.now(),
    }),
  );
  expect(app.getByText(/no longer works at/)).toBeOnTheScreen();

  await app.press('Choose therapist');
  await app.press('Jana Kern', 'radio');

  await waitForServerPatient(patient, {
    state: 'place_found',
    therapistId: therapist.id,
  });
});

test("a deleted patient's edit leaves a notice until it is dismissed", async () => {
  const practice = await seedPractice();
  const patient = await practice.addPatient();
  const app = await openReviewList(practice, async client => {
    await updatePatientOnClient(client, patient, { notes: 'Called' });
    await deletePatientOnServer(practice, patient);
  });
  expect(app.getByText('The record has been deleted.')).toBeOnTheScreen();

  await app.press('Got it');

  expect(await app.findByText('Nothing to review')).toBeOnTheScreen();
});
