import { scrollToText } from '../browser/scrollToText.js';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';

/** Nobody can come on a Saturday, and North has no therapists and no placements. */
function editDocuments(documents) {
  const isAtCentre = ({ locationId }) =>
    locationId === documents.locations[0].id;
  documents.therapists = documents.therapists.filter(isAtCentre);
  documents.prescriptions = documents.prescriptions.filter(isAtCentre);
  documents.contacts = documents.contacts.filter(isAtCentre);
  documents.patients = documents.patients.filter(patient =>
    patient.state === 'waiting'
      ? patient.preferredSlots.length > 0
      : isAtCentre(patient),
  );
}

async function captureFillSlot({ t, press }, capture) {
  await press(new RegExp(t('fillSlot.title')));
  await capture('choose-therapist');
  await press(/Tim Berger/, 'radio');
  await press(t('weekdays.sat'), 'radio');
  await capture('no-candidates');
  await press(t('weekdays.tue'), 'radio');
  await capture('candidates');
  await press(new RegExp(t('fillSlot.give')));
  await capture('give-overbooked');
  await press(t('common.cancel'));

  await press(new RegExp(t('contactForm.addTitle')));
  await press(t('contactOutcomes.not_reached'), 'radio');
  await press(t('contactForm.save'));
  await press(t('common.dismiss'));
  await capture('next-candidate');
  await press(t('common.back'));
}

async function openPatient({ app, t, press }, state, index) {
  await press(t('titles.waitingList'), 'tab');
  await press(t(`states.${state}`), 'tab');
  await app
    .getByRole('button')
    .and(app.getByTestId('patient-row'))
    .nth(index)
    .click();
}

async function captureStateSheets(preview, capture) {
  const { t, press } = preview;
  await openPatient(preview, 'place_found', 0);
  await press(t('assignTherapist.changeTitle'));
  await capture('change-therapist');
  await press(t('common.close'));
  await press(t('states.waiting'), 'radio');
  await capture('return-to-waiting');
  await press(t('common.close'));
  await press(t('common.back'));
}

export async function runScenario(preview, capture) {
  const { t, press, waitForText } = preview;
  await signInToDemoPractice(preview, { editDocuments });
  await scrollToText(preview, t('freeSlots.subtitle'));
  await capture('dashboard');
  await captureFillSlot(preview, capture);

  await openPatient(preview, 'waiting', 5);
  await scrollToText(preview, t('waitEstimate.title'));
  await capture('estimate');
  await press(t('common.back'));

  await openPatient(preview, 'in_treatment', 0);
  await press(t('stateActions.archived'));
  await waitForText(t('archivePatient.title'));
  await press(t('stateActions.archived'));
  await waitForText(t('fillSlot.offer'));
  await capture('offer');
  await press(t('common.dismiss'));
  await press(t('stateActions.restore'));
  await capture('restore');
  await press(t('common.close'));
  await press(t('common.back'));
  await captureStateSheets(preview, capture);

  await press(t('titles.therapists'), 'tab');
  await press(t('capacityPlanning.title'), 'radio');
  await capture('capacity');
  await press(t('common.switchLocation', { name: 'Centre' }));
  await press(/North/, 'radio');
  await capture('capacity-no-therapists');
  await openPatient(preview, 'waiting', 0);
  await scrollToText(preview, t('waitEstimate.title'));
  await capture('no-estimate');
}
