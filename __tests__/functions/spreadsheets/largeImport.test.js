import { buildClaims } from '@nextword/domain/access';
import {
  buildPatientRows,
  buildWorkbook,
} from '../../../dev/seed/buildWorkbook';
import { auth } from '../../../dev/services/adminSdk';
import { createPhone } from '../../support/createPhone';
import { readWorkbook } from '../../support/readWorkbook';
import { registerCleanup } from '../../support/registerCleanup';
import { seedPractice } from '../../support/seedPractice';

const TIMEOUT_MS = 240000;

test(
  'a file with 5,000 rows is imported and exported through the callable functions',
  async () => {
    const { admin, location } = await seedPractice();
    const api = (await createPhone()).createApi();
    registerCleanup(api.dispose);
    await api.signIn(
      await auth.createCustomToken(admin.authUserId, buildClaims(admin)),
    );
    const callFunction = (functionName, input) =>
      api.callFunction(functionName, input, { timeoutMs: TIMEOUT_MS });
    const buffer = await buildWorkbook({
      List: [['Waiting list'], [], ...buildPatientRows(5000)],
    });

    const { patients } = await callFunction('previewImport', {
      base64: buffer.toString('base64'),
    });
    const result = await callFunction('importPatients', {
      importId: 'import-1',
      consent: true,
      patients: patients.map(patient => ({
        ...patient,
        locationId: location.id,
      })),
    });
    const { base64 } = await callFunction('exportPatients', {
      locationId: location.id,
      tab: 'waiting',
    });

    expect(result).toEqual({ addedCount: 5000 });
    expect((await readWorkbook(base64)).Waiting).toHaveLength(5001);
  },
  TIMEOUT_MS,
);
