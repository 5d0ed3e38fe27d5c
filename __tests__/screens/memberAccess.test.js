import { act } from '@testing-library/react-native';
import {
  handleDisableMember,
  handleEnableMember,
  handleUpdateMember,
} from '../../functions/src/members/changeMember';
import { createHandlerContext } from '../support/createHandlerContext';
import { renderSignedInApp } from '../support/renderApp';
import { runAndWaitForListeners } from '../support/runAndWaitForListeners';
import { seedPractice } from '../support/seedPractice';
import { openFromMore } from '../support/teamActions';

let practice;
let staff;
let app;

beforeEach(async () => {
  practice = await seedPractice();
  staff = await practice.addStaff();
  await practice.addPatient();
  app = await renderSignedInApp(staff);
  await app.findByText('Mia Müller');
});

function changeStaff(handler, fields) {
  return handler(createHandlerContext(practice.admin), {
    memberId: staff.id,
    ...fields,
  });
}

test('a promotion and a demotion apply with no new sign-in', async () => {
  await runAndWaitForListeners(app.phone, () =>
    changeStaff(handleUpdateMember, { role: 'admin', locationIds: [] }),
  );
  await openFromMore(app, 'Locations');
  await app.findByText('Add location');

  await changeStaff(handleUpdateMember, {
    role: 'staff',
    locationIds: staff.locationIds,
  });

  expect(await app.findByText('For admins only')).toBeOnTheScreen();
});

test('a change of location replaces the patients on the screen', async () => {
  const north = await practice.addLocation({ name: 'North' });
  await practice.addPatient({ firstName: 'Paula', locationId: north.id });

  await changeStaff(handleUpdateMember, {
    role: 'staff',
    locationIds: [north.id],
  });

  expect(await app.findByText('Paula Müller')).toBeOnTheScreen();
  expect(app.queryByText('Mia Müller')).toBeNull();
});

describe('a disabled member', () => {
  beforeEach(async () => {
    await changeStaff(handleDisableMember);
    await app.findByText('Your access has been disabled');
  });

  test('has no cached data left', () => {
    expect(app.device.database.dumpRecords()).toEqual([]);
  });

  test('who is enabled again regains access when the app returns to the foreground', async () => {
    await app.findByRole('button', { name: 'Check again', busy: false });
    await changeStaff(handleEnableMember);

    act(() => app.device.appState.setStatus('active'));

    expect(await app.findByText('Mia Müller')).toBeOnTheScreen();
  });
});
