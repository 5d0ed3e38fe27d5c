import { DAY_MS } from '@nextword/domain/dates';
import { act } from '@testing-library/react-native';
import { fetchMessages } from '../../dev/services/inbox';
import { renderSignedInApp } from '../support/renderApp';
import { seedInvite } from '../support/seedInvite';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { chooseRowAction, openFromMore } from '../support/teamActions';

let practice;

beforeEach(async () => {
  practice = await seedPractice();
});

async function renderStaffScreen(member = practice.admin) {
  const app = await renderSignedInApp(member);
  await openFromMore(app, 'Staff');
  return app;
}

async function renderInviteForm(email) {
  const app = await renderStaffScreen();
  await app.press('Invite a colleague');
  await app.fill('E-mail', email);
  return app;
}

test('the list shows each member’s role, locations and status', async () => {
  const north = await practice.addLocation({ name: 'North' });
  await practice.addStaff({
    name: 'David Kern',
    locationIds: [north.id],
    status: 'disabled',
  });
  await seedInvite(practice, { email: 'sara@nextword.test' });

  const app = await renderStaffScreen(await practice.addStaff());

  const rows = await app.findAllByTestId('member-row');
  expect(rows[0]).toHaveTextContent(
    /sara.*@nextword.test.*Staff.*Centre.*Expires/,
  );
  expect(rows[1]).toHaveTextContent(/Anna Roth.*Admin.*All locations/);
  expect(rows[2]).toHaveTextContent(/Tim Berger \(you\).*Staff.*Centre/);
  expect(rows[3]).toHaveTextContent(/David Kern.*Staff.*North.*No access/);
});

test('staff are offered no changes', async () => {
  const app = await renderStaffScreen(await practice.addStaff());

  await app.findByText('Anna Roth');
  expect(app.queryByRole('button', { name: /Anna Roth|Invite/ })).toBeNull();
});

test('an invite for staff needs a location', async () => {
  await practice.addLocation({ name: 'North' });
  const app = await renderInviteForm('sara@nextword.test');

  await app.press('Send invite');

  expect(
    await app.findByText('Choose at least one location.'),
  ).toBeOnTheScreen();
});

test('an admin’s location field reads "All locations" and cannot be edited', async () => {
  const app = await renderStaffScreen();

  await chooseRowAction(app, /Anna Roth/, 'Edit role and locations');

  expect(await app.findByDisplayValue('All locations')).toHaveProp(
    'readOnly',
    true,
  );
  expect(app.queryByRole('checkbox')).toBeNull();
});

test('a rejected invite gives the reason and keeps the form filled', async () => {
  const app = await renderInviteForm(practice.admin.email);

  await app.press('Send invite');

  await app.findByText('This address already belongs to your team.');
  expect(app.getByLabelText('E-mail')).toHaveDisplayValue(practice.admin.email);
});

test('inviting while offline says that it needs a connection', async () => {
  const app = await renderInviteForm('sara@nextword.test');
  act(() => app.phone.setOnline(false));
  await app.findByText('Offline');

  await app.press('Send invite');

  expect(await app.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('resending an expired invite sends an e-mail and renews the invite', async () => {
  const { email } = await seedInvite(practice, {
    now: Date.now() - 8 * DAY_MS,
  });
  const app = await renderStaffScreen();

  await chooseRowAction(app, /Invite expired/, 'Resend invite');
  await app.press('Resend');

  await app.findByText(/^Expires/);
  expect(await fetchMessages(email)).toMatchObject([
    { subject: 'Join Test Practice on Nextword' },
  ]);
});

test('a revoked invite leaves the list', async () => {
  await seedInvite(practice, { email: 'sara@nextword.test' });
  const app = await renderStaffScreen();

  await chooseRowAction(app, /sara/, 'Revoke invite');
  await app.press('Revoke');

  await app.findByText('Invite revoked');
  await app.waitForTextRemoval(/sara/);
});

test('an admin changes a member’s locations', async () => {
  const north = await practice.addLocation({ name: 'North' });
  const staff = await practice.addStaff();
  const app = await renderStaffScreen();

  await chooseRowAction(app, 'Tim Berger', 'Edit role and locations');
  await app.press('North', 'checkbox');
  await app.press('Centre', 'checkbox');
  await app.press('Save');

  await app.findByText('Changes saved');
  expect(await readServerDocument('members', staff.id)).toMatchObject({
    locationIds: [north.id],
  });
});

test('an admin who demotes themselves returns to a list without admin actions', async () => {
  await practice.addMember({ name: 'Lena Vogt' });
  const app = await renderStaffScreen();

  await chooseRowAction(app, /\(you\)/, 'Edit role and locations');
  await app.press('Staff', 'radio');
  await app.press('Save');

  await app.findByText('Lena Vogt');
  await app.waitForTextRemoval('Invite a colleague');
});

test.each([
  ['active', 'Disable', 'disabled'],
  ['disabled', 'Enable', 'active'],
])(
  'for a member with status %s, %s sets status %s',
  async (status, verb, expectedStatus) => {
    const staff = await practice.addStaff({ status });
    const app = await renderStaffScreen();

    await chooseRowAction(app, 'Tim Berger', `${verb} access`);
    await app.press(verb);

    await app.findByText(/^Tim Berger .*access/);
    expect(await readServerDocument('members', staff.id)).toMatchObject({
      status: expectedStatus,
    });
  },
);
