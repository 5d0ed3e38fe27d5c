import { getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import {
  buildPatientRows,
  buildWorkbook,
} from '../../../dev/seed/buildWorkbook';
import {
  buildLocation,
  buildMember,
  buildPractice,
} from '../../../dev/seed/documentBuilders';
import { serializeDocument } from '../../../functions/src/common/documents';
import { handleExportPatients } from '../../../functions/src/spreadsheets/exportPatients';
import { createHandlerContext } from '../../support/createHandlerContext';
import { importWorkbook } from '../../support/importWorkbook';
import { readWorkbook } from '../../support/readWorkbook';
import { registerCleanup } from '../../support/registerCleanup';

test('a file with 5,000 rows is imported and exported again', async () => {
  // In the default database, 5,000 trigger calls would delay the triggers of other tests.
  const db = getFirestore(getApp('development'), 'large-import');
  registerCleanup(() => db.terminate());
  const practice = buildPractice();
  const admin = buildMember({ practiceId: practice.id });
  const location = buildLocation({ practiceId: practice.id });
  await db.doc(`practices/${practice.id}`).set(serializeDocument(practice));
  await db.doc(`members/${admin.id}`).set(serializeDocument(admin));
  await db.doc(`locations/${location.id}`).set(serializeDocument(location));
  const context = createHandlerContext(admin, { db });
  const buffer = await buildWorkbook({
    List: [['Waiting list'], [], ...buildPatientRows(5000)],
  });

  const result = await importWorkbook(context, buffer.toString('base64'), [
    location,
  ]);

  const { base64 } = await handleExportPatients(context, {
    locationId: location.id,
    tab: 'waiting',
  });
  expect(result).toEqual({ addedCount: 5000 });
  expect((await readWorkbook(base64)).Waiting).toHaveLength(5001);
});
