import { DAY_MS } from '@nextword/domain/dates';
import { act, waitFor } from '@testing-library/react-native';
import { findListRows } from '../support/findListRows';
import { openPatient } from '../support/patientActions';
import { renderSignedInApp } from '../support/renderApp';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { updateOnServer } from '../support/serverChanges';

/** Karl and then Elif can come on Tuesday mornings. Paul is first in line but cannot. */
async function seedQueue() {
  const practice = await seedPractice();
  const therapist = await practice.addTherapist({
    weeklySlots: 1,
    specialties: ['aphasia'],
  });
  const [, karl, elif] = await Promise.all(
    [
      {
        firstName: 'Paul',
        priority: 'urgent',
        preferredSlots: ['fri_evening'],
      },
      {
        firstName: 'Karl',
        priority: 'high',
        phone: '0171 3920077',
        diagnosisGroup: 'aphasia',
        preferredSlots: ['tue_morning'],
      },
      {
        firstName: 'Elif',
        guardianName: 'Aylin Müller',
        diagnosisGroup: 'voice',
        addedAt: Date.now() - 90 * DAY_MS,
      },
    ].map(practice.addPatient),
  );
  const addSlotHolder = (state, assignedSlot = 'tue_morning') =>
    practice.addPatient({
      firstName: 'Otto',
      state,
      therapistId: therapist.id,
      assignedSlot,
    });
  return { practice, therapist, karl, elif, addSlotHolder };
}

async function openTuesdayMorning(member) {
  const app = await renderSignedInApp(member);
  await app.press('Fill a slot');
  await app.press('Tue', 'radio');
  await app.press('Morning', 'radio');
  return app;
}

function expectCards(app, expectedPatterns) {
  return waitFor(async () => {
    const cards = await findListRows(app, 'candidate-card');
    expect(cards.length).toBe(expectedPatterns.length);
    cards.forEach((card, index) =>
      expect(card).toHaveTextContent(expectedPatterns[index]),
    );
  });
}

async function completeCall(app, fullName) {
  await app.press(`Call: ${fullName}`);
  await act(async () => app.device.appState.setStatus('background'));
  await act(async () => app.device.appState.setStatus('active'));
}

async function giveSlot(app, fullName) {
  await app.press(`Give this slot: ${fullName}`);
  await app.press('Assign');
}

test('a freed slot goes to the second candidate when the first is not reached', async () => {
  const { practice, therapist, karl, elif, addSlotHolder } = await seedQueue();
  await addSlotHolder('in_treatment');
  const app = await renderSignedInApp(await practice.addStaff());

  await openPatient(app, 'Otto Müller');
  await app.press('Archive');
  await app.findByText('Archive patient');
  await app.press('Archive');
  await app.press('Fill the slot');
  await expectCards(app, [/Karl/, /Elif/]);

  await completeCall(app, 'Karl Müller');
  await app.press('Not reached', 'radio');
  await app.press('Save contact');
  await expectCards(app, [/Karl.*Not reached/, /Elif.*Not contacted yet/]);

  await giveSlot(app, 'Elif Müller');
  await app.findByText('Assigned to Lena Vogt');

  await expectCards(app, [/Karl/]);
  expect(await practice.readCollection('contacts')).toMatchObject([
    { patientId: karl.id, outcome: 'not_reached' },
  ]);
  expect(await readServerDocument('patients', elif.id)).toMatchObject({
    state: 'place_found',
    therapistId: therapist.id,
    assignedSlot: 'tue_morning',
  });
});

test('five taps lead from the dashboard to a call when no default fits', async () => {
  const { practice } = await seedQueue();
  await practice.addTherapist({ name: 'Sara Haas', weeklySlots: 5 });
  const app = await renderSignedInApp(practice.admin);

  await app.press('Fill a slot');
  await app.press('Lena Vogt', 'radio');
  await app.press('Tue', 'radio');
  await app.press('Morning', 'radio');
  await app.press('Call: Karl Müller');

  expect(app.device.links.openedUrls).toEqual(['tel:01713920077']);
});

describe('a patient who returns to waiting', () => {
  async function openFreedSlot(assignedSlot) {
    const { practice, addSlotHolder } = await seedQueue();
    await addSlotHolder('place_found', assignedSlot);
    const app = await renderSignedInApp(practice.admin);
    await openPatient(app, 'Otto Müller');
    await app.press('More actions');
    await app.press('Return to waiting');
    await app.findByText(/slot becomes free/);
    await app.press('Return to waiting');
    await app.press('Fill the slot');
    return app;
  }

  test('is not offered the slot that they gave up', async () => {
    const app = await openFreedSlot('tue_morning');

    await expectCards(app, [/Karl/, /Elif/]);
  });

  test('is offered another slot', async () => {
    const app = await openFreedSlot('tue_morning');

    await app.press('Wed', 'radio');

    await expectCards(app, [/Elif/, /Otto/]);
  });

  test('stays excluded while the time of an unrecorded slot is selected', async () => {
    const app = await openFreedSlot(null);

    await app.press('Tue', 'radio');
    await app.press('Morning', 'radio');

    await expectCards(app, [/Karl/, /Elif/]);
  });
});

test('a card names the guardian to ask for', async () => {
  const { practice } = await seedQueue();

  const app = await openTuesdayMorning(practice.admin);

  await expectCards(app, [/Karl/, /Elif.*Ask for Aylin Müller/]);
});

test('a card shows why the patient fits and their prescription status', async () => {
  const { practice, karl } = await seedQueue();
  await practice.addPrescription(karl);

  const app = await openTuesdayMorning(practice.admin);

  await expectCards(app, [
    /Prefers this time.*Specialty.*Prescription valid/,
    /Any time.*Prescription needed/,
  ]);
});

test('Specialties only removes patients of other diagnosis groups', async () => {
  const { practice } = await seedQueue();
  const app = await openTuesdayMorning(practice.admin);

  await app.press('Specialties only', 'checkbox');

  await expectCards(app, [/Karl/]);
});

test('patients of another location are not candidates', async () => {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  await practice.addTherapist();
  await practice.addPatient({ locationId: north.id });
  const app = await renderSignedInApp(practice.admin);

  await app.press('Therapists', 'tab');
  await app.press('Lena Vogt');
  await app.press('Fill a slot');

  expect(
    await app.findByText('Nobody is waiting for this time'),
  ).toBeOnTheScreen();
});

test('giving a slot of a full therapist warns first', async () => {
  const { practice, addSlotHolder } = await seedQueue();
  await addSlotHolder('in_treatment');
  const app = await openTuesdayMorning(practice.admin);

  await app.press('Give this slot: Karl Müller');

  expect(await app.findByText(/Lena Vogt has no free slot/)).toBeOnTheScreen();
});

test('the details of the patient and the therapist show the given slot', async () => {
  const { practice } = await seedQueue();
  const app = await openTuesdayMorning(practice.admin);
  await giveSlot(app, 'Elif Müller');
  await app.press('Back');

  await openPatient(app, 'Elif Müller');
  expect(app.getByRole('button', { name: 'Lena Vogt' })).toHaveTextContent(
    /Tue mornings/,
  );
  await app.press('Lena Vogt');
  expect(
    await app.findByRole('button', { name: 'Elif Müller' }),
  ).toHaveTextContent(/Tue mornings/);
});

test('a slot given offline is sent after reconnecting', async () => {
  const { practice, karl } = await seedQueue();
  const app = await openTuesdayMorning(practice.admin);
  await act(async () => app.phone.setOnline(false));

  await giveSlot(app, 'Karl Müller');
  await expectCards(app, [/Elif/]);
  await act(async () => app.phone.setOnline(true));

  await waitFor(async () =>
    expect(await readServerDocument('patients', karl.id)).toMatchObject({
      assignedSlot: 'tue_morning',
    }),
  );
});

test('a therapist who is deactivated meanwhile can no longer be given patients', async () => {
  const { practice, therapist } = await seedQueue();
  const app = await openTuesdayMorning(practice.admin);

  await updateOnServer(practice.admin, 'therapists', therapist, {
    active: false,
  });

  expect(await app.findByText(/no longer active/)).toBeOnTheScreen();
});
