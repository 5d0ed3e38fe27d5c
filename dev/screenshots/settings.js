import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';

export async function runScenario(preview, capture) {
  const { t, page, press, fill } = preview;
  const pressRow = key => press(new RegExp(t(key)));
  const setNotificationState = state =>
    page.evaluate(
      fields => window.previewDevice.notifications.store.setState(fields),
      state,
    );

  await signInToDemoPractice(preview);
  await press(t('titles.more'), 'tab');
  await press(t('titles.settings'));
  await capture('overview');

  await pressRow('fields.memberName');
  await capture('name');
  await press(t('common.save'));
  await press(t('common.dismiss'));
  await pressRow('settings.language');
  await capture('language');
  await press(t(`languages.${preview.language}`), 'radio');

  await setNotificationState({ isExactAlarmDenied: true });
  await capture('exact-alarms-denied');

  await pressRow('expiryWindow.title');
  await capture('expiry-window');
  await fill(t('fields.expiryWarnDays'), '120');
  await press(t('common.save'));
  await capture('expiry-window-error');
  await fill(t('fields.expiryWarnDays'), '21');
  await press(t('common.save'));
  await press(t('common.dismiss'));
  await preview
    .findByRole('button', t('common.signOut'))
    .scrollIntoViewIfNeeded();
  await capture('end');

  // Opening a patient while offline leaves an unsent audit entry.
  await page.evaluate(() =>
    window.previewDevice.connectivity.setConnected(false),
  );
  await page.evaluate(() => {
    const { store, pressNotification } = window.previewDevice.notifications;
    pressNotification(store.getState().scheduled[0]);
  });
  await preview.findByRole('button', t('patientForm.editTitle')).waitFor();
  await press(t('common.back'));
  await setNotificationState({ isPermissionGranted: false });
  await preview.app.getByText(t('settings.offline')).scrollIntoViewIfNeeded();
  await capture('offline-and-denied');
  await press(t('common.signOut'));
  await capture('sign-out');
}
