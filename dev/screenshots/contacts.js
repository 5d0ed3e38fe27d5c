import { openPatientWithRecords } from '../browser/openPatientWithRecords.js';
import { setNotificationState } from '../browser/setNotificationState.js';

// The app ignores faster taps as a double tap.
const TAP_INTERVAL_MS = 800;

async function captureContactLog({ app, t, press, waitForText }, capture) {
  const rows = app.getByTestId('contact-row');
  await rows.last().scrollIntoViewIfNeeded();
  await capture('log');
  await rows.first().click();
  await capture('menu');
  await press(t('contactLog.delete'));
  await capture('delete');
  await press(t('common.cancel'));
  await rows.first().click();
  await press(t('common.edit'));
  await capture('edit');
  await press(t('common.close'));

  await press(t('common.call'));
  await waitForText(t('fields.outcome'));
  await capture('sheet');
  await press(t('contactForm.save'));
  await capture('sheet-error');
  await press(t('contactOutcomes.not_reached'), 'radio');
  await press(t('reminderPicker.choices.week'), 'radio');
  await capture('sheet-reminder');
  await press(t('common.close'));
  await press(t('common.discard'));
  await press(t('common.back'));
}

async function captureReminders(preview, capture) {
  const { page, app, t, press } = preview;
  await press(t('titles.dashboard'), 'tab');
  await capture('today');
  await press(new RegExp(t('titles.reminders')), 'tab');
  await capture('reminders');
  await setNotificationState(preview, { isExactAlarmDenied: true });
  await capture('reminders-exact-alarms-denied');
  await setNotificationState(preview, { isPermissionGranted: false });
  await capture('reminders-denied');
  await press(t('reminders.views.team'), 'tab');
  await capture('reminders-team');
  await press(t('reminders.views.mine'), 'tab');

  const emptyTitle = app.getByText(t('reminders.emptyTitle.mine'));
  while (!(await emptyTitle.isVisible())) {
    await press(t('reminders.done'));
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
  await capture('reminders-empty');
}

export async function runScenario(preview, capture) {
  await openPatientWithRecords(preview);
  await captureContactLog(preview, capture);
  await captureReminders(preview, capture);
}
