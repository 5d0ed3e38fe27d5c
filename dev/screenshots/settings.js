import { setNotificationState } from '../browser/setNotificationState.js';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';

export async function runScenario(preview, capture) {
  const { t, page, press, fill } = preview;
  const pressRow = key => press(new RegExp(t(key)));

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

  await setNotificationState(preview, { isExactAlarmDenied: true });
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

  // A contact that is logged offline gives the sign-out dialog its warning.
  await page.evaluate(() =>
    window.previewDevice.connectivity.setConnected(false),
  );
  await page.evaluate(() => {
    const { store, pressNotification } = window.previewDevice.notifications;
    pressNotification(store.getState().scheduled[0]);
  });
  await press(t('contactForm.addTitle'));
  await press(t('contactOutcomes.declined'), 'radio');
  await press(t('contactForm.save'));
  await press(t('common.dismiss'));
  await press(t('common.back'));
  await setNotificationState(preview, { isPermissionGranted: false });
  await preview.app.getByText(t('settings.offline')).scrollIntoViewIfNeeded();
  await capture('offline-and-denied');
  await press(t('common.signOut'));
  await capture('sign-out');
}
