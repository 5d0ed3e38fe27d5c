import { HOUR_MS } from '@nextword/domain/dates';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';
import { generateId } from '../seed/documentBuilders.js';

function addAuditEntries(documents) {
  const [admin, staff] = documents.members;
  const [firstPatient, secondPatient] = documents.patients;
  documents.audit = [
    { action: 'patient_read', patientId: firstPatient.id, memberId: staff.id },
    { action: 'patient_exported', patientId: secondPatient.id },
    { action: 'patient_deleted', patientId: generateId() },
    { action: 'member_updated', entityId: staff.id },
    { action: 'patients_imported', entityId: generateId() },
  ].map((fields, index) => ({
    id: generateId(),
    practiceId: admin.practiceId,
    memberId: admin.id,
    entityId: fields.patientId,
    patientId: null,
    at: Date.now() - index * 9.3 * HOUR_MS,
    ...fields,
  }));
}

async function captureRequests(preview, capture, patientName) {
  const { t, press, fill } = preview;
  await press(t('dataProtection.erasureRequest'));
  await capture('03-picker');
  await fill(t('common.search'), patientName);
  await capture('04-picker-search');
  await press(new RegExp(patientName));
  await capture('05-delete-patient');
  await press(t('common.cancel'));
}

async function captureAuditLog({ t, page, press, waitForText }, capture) {
  await press(t('titles.auditLog'));
  await waitForText(t('auditActions.patient_deleted'));
  await capture('06-audit');
  await press(new RegExp(t('auditActions.patient_deleted')));
  await press(t('auditLog.allMembers'));
  await capture('07-audit-members');
  await press(/Tim Berger/, 'radio');
  await waitForText(t('auditLog.emptyTitle'));
  await capture('08-audit-empty');
  await page.evaluate(() =>
    window.previewDevice.connectivity.setConnected(false),
  );
  await press(t('auditLog.refresh'));
  await capture('09-audit-offline');
  await page.evaluate(() =>
    window.previewDevice.connectivity.setConnected(true),
  );
  await press(t('common.back'));
}

async function captureRetention({ t, press, waitForText }, capture) {
  await press(t('retention.period'));
  await capture('10-retention-period');
  await press(t('common.close'));
  await press(t('retention.review'));
  await press(t('retention.selectAll'), 'checkbox');
  await capture('11-retention');
  await press(new RegExp(t('common.delete'), 'i'));
  await capture('12-retention-confirm');
  await press(t('dataProtection.deletePermanently'));
  await waitForText(t('retention.dueCount', { count: 0 }));
  await press(t('common.dismiss'));
  await capture('13-retention-empty');
  await press(t('common.back'));
}

async function captureDeletions({ t, press }, capture) {
  await press(t('deleteAccount.action'));
  await capture('14-delete-account');
  await press(t('common.cancel'));
  await press(t('deletePractice.title'));
  await press(t('dataProtection.deletePermanently'));
  await capture('15-delete-practice');
  await press(t('common.back'));
}

async function captureAppLock({ t, page, press, waitForText }, capture) {
  // The app locks when it returns with its clock set back.
  await page.evaluate(() => {
    window.previewDevice.biometrics.answerPrompt = () => false;
    window.previewDevice.appState.setStatus('background');
  });
  await page.clock.setSystemTime(Date.now() - HOUR_MS);
  await page.evaluate(() => window.previewDevice.appState.setStatus('active'));
  await waitForText(t('appLock.lockedTitle'));
  await capture('17-locked');
  await page.evaluate(() => {
    window.previewDevice.biometrics.hasScreenLock = false;
  });
  await press(t('appLock.unlock'));
  await capture('18-locked-no-passcode');
  await press(t('common.signOut'));
  await capture('19-locked-sign-out');
}

export async function runScenario(preview, capture) {
  const { t, press, fill } = preview;
  await press(t('titles.privacyNotice'));
  await capture('01-notice');
  await press(t('common.back'));

  const { patients } = await signInToDemoPractice(preview, {
    editDocuments: addAuditEntries,
  });
  const { firstName, lastName } = patients.find(
    ({ state }) => state === 'in_treatment',
  );
  const patientName = `${firstName} ${lastName}`;
  await press(t('titles.more'), 'tab');
  await press(t('titles.dataProtection'));
  await capture('02-overview');
  await captureRequests(preview, capture, patientName);
  await captureAuditLog(preview, capture);
  await captureRetention(preview, capture);
  await captureDeletions(preview, capture);
  await press(t('appLock.title'), 'switch');

  await press(t('common.back'));
  await press(t('titles.waitingList'), 'tab');
  await press(new RegExp(t('states.in_treatment')), 'tab');
  await fill(t('common.search'), patientName);
  await press(new RegExp(patientName));
  await press(t('common.moreActions'));
  await capture('16-patient-menu');
  await captureAppLock(preview, capture);
}
