import { DAY_MS } from '@nextword/domain/dates';
import { act } from '@testing-library/react-native';
import { createPhone } from '../support/createPhone';
import { renderApp, renderSignedInApp } from '../support/renderApp';
import { generateEmail, seedInvite } from '../support/seedInvite';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { acceptInvite } from '../support/teamActions';

let practice;

beforeEach(async () => {
  practice = await seedPractice({ name: 'Park Practice' });
});

async function launchApp(initialUrl = null) {
  const phone = await createPhone();
  phone.device.links.initialUrl = initialUrl;
  return renderApp(phone);
}

async function launchAndSignIn(email, initialUrl) {
  const app = await launchApp(initialUrl);
  await app.signIn(email);
  return app;
}

function openLink(app, { appUrl }) {
  act(() => app.device.links.receiveUrl(appUrl));
}

describe('the sign-in screen', () => {
  test('names the practice after a cold start', async () => {
    const { appUrl } = await seedInvite(practice);

    const app = await launchApp(appUrl);

    expect(await app.findByText(/invited to Park Practice/)).toBeOnTheScreen();
  });

  test('names the practice after a warm start', async () => {
    const app = await launchApp();
    await app.findByLabelText('Work e-mail');

    openLink(app, await seedInvite(practice));

    expect(await app.findByText(/invited to Park Practice/)).toBeOnTheScreen();
  });

  test('says that an invite has expired', async () => {
    const { appUrl } = await seedInvite(practice, {
      now: Date.now() - 8 * DAY_MS,
    });

    const app = await launchApp(appUrl);

    expect(await app.findByText(/This invite has expired/)).toBeOnTheScreen();
  });

  test('says that an invite was replaced', async () => {
    const { appUrl, email } = await seedInvite(practice, {
      now: Date.now() - DAY_MS,
    });
    await seedInvite(practice, { email });

    const app = await launchApp(appUrl);

    expect(
      await app.findByText(/replaced by a newer invite/),
    ).toBeOnTheScreen();
  });

  test('can check the invite again after a network error', async () => {
    const app = await launchApp();
    await app.findByLabelText('Work e-mail');
    app.phone.setServerReachable(false);
    openLink(app, await seedInvite(practice));
    await app.findByText('Your invite could not be checked.');
    app.phone.setServerReachable(true);

    await app.press('Retry');

    expect(await app.findByText(/invited to Park Practice/)).toBeOnTheScreen();
  });
});

describe('after sign-in', () => {
  test('nobody joins without accepting', async () => {
    const { appUrl, email, memberId } = await seedInvite(practice);

    const app = await launchAndSignIn(email, appUrl);

    await app.findByText('Staff · Centre');
    expect(await readServerDocument('members', memberId)).toMatchObject({
      status: 'invited',
    });
  });

  test('a link for another address says so', async () => {
    const { appUrl } = await seedInvite(practice);

    const app = await launchAndSignIn(generateEmail(), appUrl);

    expect(await app.findByText(/is for another address/)).toBeOnTheScreen();
    expect(app.queryByText('Accept invite')).toBeNull();
  });

  test('an expired invite is listed and cannot be accepted', async () => {
    const { email } = await seedInvite(practice, {
      now: Date.now() - 8 * DAY_MS,
    });

    const app = await launchAndSignIn(email);

    expect(await app.findByText(/This invite has expired/)).toBeOnTheScreen();
    expect(app.queryByText('Accept invite')).toBeNull();
  });

  test('an invite that is replaced while it is listed can be accepted on the second try', async () => {
    const { email } = await seedInvite(practice);
    const app = await launchAndSignIn(email);
    await app.findByText('Accept invite');
    await seedInvite(practice, { email, role: 'admin' });
    await acceptInvite(app, 'Sara Haas');
    await app.findByText(/replaced by a newer invite/);
    await app.findByText('Admin · All locations', {
      includeHiddenElements: true,
    });

    await app.press('Join the practice');

    expect(await app.findByText('No patients yet')).toBeOnTheScreen();
  });

  test('a disabled member can join another practice', async () => {
    const formerPractice = await seedPractice();
    const { email } = await formerPractice.addStaff({ status: 'disabled' });
    await seedInvite(practice, { email });
    const app = await launchAndSignIn(email);
    await app.findByText('Your access has been disabled');

    await acceptInvite(app, 'Tim Berger');

    await app.press('More', 'tab');
    expect(await app.findByText('Park Practice')).toBeOnTheScreen();
  });

  test('an active member is told why a link has no effect', async () => {
    const { admin } = await seedPractice();
    const app = await renderSignedInApp(admin);

    openLink(app, await seedInvite(practice, { email: admin.email }));

    expect(
      await app.findByText(/You cannot join Park Practice/),
    ).toBeOnTheScreen();
  });
});

describe('from the Create practice form', () => {
  let app;
  let email;

  beforeEach(async () => {
    email = generateEmail();
    app = await launchAndSignIn(email);
    await app.fill('Practice name', 'My Practice');
  });

  test('the user can find an invite that was sent later', async () => {
    await app.press(/Look for invites/);
    await app.findByText('No invite yet');
    await seedInvite(practice, { email });

    await app.press('Check again');

    expect(await app.findByText('Park Practice')).toBeOnTheScreen();
  });

  test('a link updates the open list of invites', async () => {
    await app.press(/Look for invites/);
    await app.findByText('No invite yet');

    openLink(app, await seedInvite(practice, { email }));

    expect(await app.findByText('Park Practice')).toBeOnTheScreen();
  });

  test('looking for invites keeps what was typed', async () => {
    await app.press(/Look for invites/);

    await app.press('Create a practice');

    expect(await app.findByLabelText('Practice name')).toHaveDisplayValue(
      'My Practice',
    );
  });

  test('a link opens the list of invites', async () => {
    openLink(app, await seedInvite(practice, { email }));

    expect(await app.findByText('Accept invite')).toBeOnTheScreen();
  });
});
