import { openPatientWithRecords } from '../browser/openPatientWithRecords.js';

export async function runScenario(preview, capture) {
  const { app, t, press, fill } = preview;
  const rows = app.getByTestId('prescription-row');
  await openPatientWithRecords(preview);
  await rows.last().scrollIntoViewIfNeeded();
  await capture('card');

  await rows.first().click();
  await capture('menu');
  await press(t('prescriptions.delete'));
  await capture('delete');
  await press(t('common.cancel'));

  await press(t('stateActions.in_treatment'));
  await capture('start-treatment');
  await press(t('common.close'));

  await press(t('prescriptionForm.addTitle'));
  await capture('form');
  await fill(t('fields.sessions'), '0');
  await press(t('prescriptionForm.save'));
  await capture('form-error');
  await press(t('common.back'));
  await press(t('common.discard'));

  await rows.nth(1).click();
  await press(t('prescriptions.markAs.replaced'));
  await capture('needed');
}
