import { createFakePushGateway } from '../../dev/fakes/createFakePushGateway';
import { db } from '../../dev/services/adminSdk';
import {
  buildSyncFields,
  serializeDocument,
} from '../../functions/src/common/documents';
import { runNotificationJob } from './runNotificationJob';
import { seedPractice } from './seedPractice';

/** 10:00 in the practice's time zone. */
export const JOB_TIME = Date.parse('2027-03-01T09:00Z');

/** Seeds a practice with a patient and a fake gateway. Its admin has the push token 'admin'. */
export async function seedPushPractice(overrides) {
  const practice = await seedPractice(overrides);
  await db.doc(`members/${practice.admin.id}`).update({ pushToken: 'admin' });
  const pushGateway = createFakePushGateway();

  /** Resolves with the tokens that this run has sent to, in alphabetical order. */
  async function runJob(now = JOB_TIME) {
    const startIndex = pushGateway.sends.length;
    await runNotificationJob(practice, { now, pushGateway });
    return pushGateway.sends
      .slice(startIndex)
      .map(send => send.token)
      .sort();
  }

  return {
    ...practice,
    patient: await practice.addPatient(),
    pushGateway,
    runJob,
  };
}

/** Changes a synced document as another phone would. */
export function editServerDocument(collectionName, document, fields) {
  return db.doc(`${collectionName}/${document.id}`).update({
    ...serializeDocument(fields),
    ...buildSyncFields(document.updatedBy),
  });
}
