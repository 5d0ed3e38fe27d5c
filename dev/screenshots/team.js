import { DAY_MS } from '@nextword/domain/dates';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';
import { buildLocation, buildMember } from '../seed/documentBuilders.js';

function addTeam({ practices, locations, members }) {
  const practiceId = practices[0].id;
  const [centre, north] = locations;
  const west = buildLocation({ practiceId, name: 'Weststadt' });
  const buildStaff = fields =>
    buildMember({
      practiceId,
      role: 'staff',
      locationIds: [north.id],
      ...fields,
    });
  const buildInvite = (email, invitedAt) =>
    buildStaff({
      email,
      name: email,
      status: 'invited',
      authUserId: null,
      invitedAt,
    });

  locations.push(
    west,
    buildLocation({ practiceId, name: 'Altstadt', archived: true }),
  );
  members.push(
    buildInvite('sara.haas@praxis.test', Date.now()),
    buildInvite('david.kern@praxis.test', Date.now() - 9 * DAY_MS),
    buildStaff({
      name: 'Lena Vogt',
      email: 'lena.vogt@praxis.test',
      locationIds: [west.id],
    }),
    buildStaff({
      name: 'Marie-Charlotte von Hohenberg-Lindenfels',
      email: 'marie-charlotte.hohenberg@logopaedie-am-park.test',
      locationIds: [centre.id, north.id],
      status: 'disabled',
    }),
  );
}

async function captureStaff(
  { t, press, fill, findByRole, waitForText },
  capture,
) {
  await press(t('titles.staff'));
  await capture('staff');
  await findByRole('button', /Marie-Charlotte/).scrollIntoViewIfNeeded();
  await capture('staff-end');

  await press(/sara\.haas/);
  await capture('staff-menu');
  await press(t('memberActions.resendInvite.label'));
  await press(t('common.cancel'));

  await press(/Anna Roth/);
  await press(t('memberActions.disableMember.label'));
  await press(t('memberActions.disableMember.confirm'));
  await waitForText(t('errors.last_admin'));
  await capture('staff-last-admin');
  await press(t('common.dismiss'));
  await press(t('common.cancel'));

  await press(/Anna Roth/);
  await press(t('memberForm.editTitle'));
  await capture('staff-edit-admin');
  await press(t('common.back'));

  await press(t('memberForm.inviteTitle'));
  await fill(t('fields.email'), 'miriam.falk@praxis.test');
  await press(t('memberForm.send'));
  await capture('staff-invite');
  await press(t('common.back'));
  await press(t('common.discard'));
  await press(t('common.back'));
}

async function captureLocations({ t, press, fill, waitForText }, capture) {
  await press(t('titles.locations'));
  await capture('locations');

  await press(/Weststadt/);
  await capture('locations-menu');
  await press(t('locations.archive'));
  await capture('locations-archive');
  await press(t('common.cancel'));

  await press(t('locations.add'));
  await fill(t('locations.name'), 'North');
  await press(t('common.save'));
  await capture('locations-add');
  await fill(t('locations.name'), 'South');
  await press(t('common.save'));
  await waitForText(t('locations.added', { name: 'South' }));
  await press(t('common.dismiss'));
  await press(t('common.back'));
}

async function capturePracticeSettings({ t, press, fill }, capture) {
  await press(t('titles.settings'));
  await press(t('timeZone.title'));
  await capture('practice-time-zone');
  await fill(t('common.search'), 'Atlantis');
  await capture('practice-time-zone-no-results');
  await press(t('common.back'));
  await capture('practice-settings');
  await press(new RegExp(t('createPractice.practiceName')));
  await capture('practice-name');
}

export async function runScenario(preview, capture) {
  await signInToDemoPractice(preview, { editDocuments: addTeam });
  await preview.press(preview.t('titles.more'), 'tab');
  await captureStaff(preview, capture);
  await captureLocations(preview, capture);
  await capturePracticeSettings(preview, capture);
}
