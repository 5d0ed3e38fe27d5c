import { scrollToText } from '../browser/scrollToText.js';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';
import { generateId } from '../seed/documentBuilders.js';

const LONG_NAME = 'Anna-Katharina Schulze zu Wiesental-Roth';

/** Adds a therapist with a long name and no patients, and deactivates one who has patients. */
function editDocuments({ therapists }) {
  const saraHaas = therapists.find(({ name }) => name === 'Sara Haas');
  therapists.push({ ...saraHaas, id: generateId(), name: LONG_NAME });
  saraHaas.active = false;
}

export async function runScenario(preview, capture) {
  const { t, press, findByRole } = preview;
  const { locations } = await signInToDemoPractice(preview, { editDocuments });
  await press(t('titles.therapists'), 'tab');
  await capture('list');
  await press(new RegExp(LONG_NAME));
  await capture('detail-no-patients');
  await press(t('common.back'));

  await findByRole('button', /Sara Haas/).evaluate(element =>
    element.scrollIntoView(),
  );
  await capture('list-inactive');
  await press(/Sara Haas/);
  await capture('detail-inactive');
  await press(new RegExp(t('recurringTimes.morning')));
  await scrollToText(
    preview,
    t('patientDetail.therapistInactive', { name: 'Sara Haas' }),
  );
  await capture('patient-of-inactive');
  await press(t('common.back'));
  await press(t('common.back'));

  await press(t('common.switchLocation', { name: locations[0].name }));
  await capture('location-switcher');
  await press(new RegExp(t('common.allLocations')), 'radio');
  await press(t('capacityPlanning.title'), 'radio');
  await capture('capacity-all-locations');

  await press(/Lena Vogt/);
  await capture('detail');
  await press(t('therapistForm.editTitle'));
  await capture('form');
  await press(t('fields.active'), 'switch');
  await capture('form-deactivation');
}
