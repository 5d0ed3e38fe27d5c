import filter from 'lodash/filter.js';
import find from 'lodash/find.js';
import minBy from 'lodash/minBy.js';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';

const LONG_NAME_FIELDS = {
  firstName: 'Maximiliane',
  lastName: 'Schwarzenberger-Hohenlindner',
  birthDate: '2021-03-15',
};

const OTHER_LOCATION_LAST_NAME = 'Quandt';

/** Gives the admin and the first patient in line a name of 40 characters. */
function setLongNames({ locations, members, patients }) {
  const urgentPatients = filter(patients, {
    locationId: locations[0].id,
    state: 'waiting',
    priority: 'urgent',
  });
  Object.assign(minBy(urgentPatients, 'addedAt'), LONG_NAME_FIELDS);
  members[0].name = 'Anna-Katharina Roth-Schulze zu Wiesental';
}

function editDocuments(documents) {
  const { patients, locations } = documents;
  setLongNames(documents);
  find(patients, { locationId: locations[1].id }).lastName =
    OTHER_LOCATION_LAST_NAME;
}

function findPatientRow({ app }, index) {
  return app.getByRole('button').and(app.getByTestId('patient-row')).nth(index);
}

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

/** Captures the first patient of the list, and the sheet of the main button. */
async function captureNextStep(preview, capture, actionName) {
  const { t, press } = preview;
  await findPatientRow(preview, 0).click();
  await capture(`detail-before-${actionName}`);
  await press(t(`stateActions.${actionName}`));
  await capture(`sheet-${actionName}`);
  await press(t('common.close'));
  await press(t('common.back'));
}

async function captureList(preview, capture) {
  const { page, t, press, fill } = preview;
  await press(t('titles.waitingList'), 'tab');
  await capture('list');
  await swipeLeft(page, findPatientRow(preview, 1));
  await capture('list-swiped');

  await press(t('waitingList.filter', { count: 0 }));
  await capture('filter');
  await press(t('common.close'));
  await press(t('waitingList.sort'));
  await capture('sort');
  await press(t('common.close'));

  await press(t('waitingList.filter', { count: 0 }));
  await press(t('priorities.urgent'), 'checkbox');
  await press(t('common.close'));
  await capture('list-filtered');
  await fill(t('common.search'), OTHER_LOCATION_LAST_NAME);
  await capture('no-match-filtered');
  await press(t('waitingList.clearFilter'));
  await capture('match-at-other-location');

  await fill(t('common.search'), 'xyz');
  await capture('no-match');
  await press(t('waitingList.searchArchive'));
  await press(t('common.clearSearch'));
  await capture('list-archived');
  await captureNextStep(preview, capture, 'restore');

  await press(t('states.place_found'), 'tab');
  await captureNextStep(preview, capture, 'in_treatment');
  await press(t('states.waiting'), 'tab');
}

async function captureDetail(preview, capture) {
  const { app, t, press } = preview;
  await findPatientRow(preview, 0).click();
  await capture('detail');
  await app
    .getByText(t('fields.consent'), { exact: true })
    .scrollIntoViewIfNeeded();
  await capture('detail-end');

  await press(t('stateActions.place_found'));
  await press(/Tim Berger/, 'radio');
  await capture('assign-overbooked');
  await press(t('common.close'));

  await press(t('common.moreActions'));
  await capture('menu');
  await press(t('stateActions.archived'));
  await capture('archive');
  await press(t('common.close'));
  await press(t('common.back'));
}

async function captureForm({ t, press, fill, findByRole }, capture) {
  await press(t('patientForm.addTitle'));
  await fill(t('fields.firstName'), LONG_NAME_FIELDS.firstName);
  await fill(t('fields.lastName'), LONG_NAME_FIELDS.lastName);
  await fill(
    t('common.optional', { label: t('fields.birthDate') }),
    '15032021',
  );
  await capture('form-duplicate');
  await press(
    `${t('weekdays.tue')} ${t('recurringTimes.afternoon')}`,
    'checkbox',
  );
  await capture('form-times');
  await press(t('patientForm.save'));
  await capture('form-error');
  await findByRole(
    'checkbox',
    t('patientForm.consent'),
  ).scrollIntoViewIfNeeded();
  await capture('form-end');
  await press(t('common.back'));
  await capture('form-discard');
}

export async function runScenario(preview, capture) {
  await signInToDemoPractice(preview, { editDocuments });
  await capture('dashboard');
  await preview.press(preview.t('titles.more'), 'tab');
  await capture('more');
  await captureList(preview, capture);
  await captureDetail(preview, capture);
  await captureForm(preview, capture);
}
