// Each test makes a dependency fail with an error that quotes its input, as real libraries do.
import { inspect } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { WriteBatch } from 'firebase-admin/firestore';
import { generateId } from '../../../dev/seed/documentBuilders';
import { db } from '../../../dev/services/adminSdk';
import { handleRequestCode } from '../../../functions/src/auth/requestCode';
import { handleVerifyCode } from '../../../functions/src/auth/verifyCode';
import {
  runHandler,
  withRedactedErrors,
} from '../../../functions/src/common/errors';
import { handleDeletePractice } from '../../../functions/src/privacy/deletePractice';
import { handleImportPatients } from '../../../functions/src/spreadsheets/importPatients';
import { createHandlerContext } from '../../support/createHandlerContext';
import { generateEmail } from '../../support/seedInvite';
import { seedPractice } from '../../support/seedPractice';

jest.mock('firebase-functions/logger');

const PATIENT_DATA_PATTERN = /Müller|Aphasia/;

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

/** Returns the rejection's code, and as `output` all that the log and the caller receive. */
async function captureFailure(handler, context, input) {
  const rejection = await runHandler(handler, context, input).catch(error =>
    error.toJSON(),
  );
  const logCalls = Object.values(logger)
    .filter(jest.isMockFunction)
    .map(logFunction => logFunction.mock.calls);
  return {
    code: rejection?.details.code,
    output: inspect([rejection, logCalls], { depth: null }),
  };
}

function captureImportFailure(practice, patientFields) {
  const patient = {
    locationId: practice.location.id,
    firstName: 'Mia',
    lastName: 'Müller',
    birthDate: null,
    phone: '0171 3920012',
    email: null,
    guardianName: null,
    diagnosis: 'Aphasia',
    priority: 'normal',
    addedDate: null,
    notes: null,
    ...patientFields,
  };
  return captureFailure(
    handleImportPatients,
    createHandlerContext(practice.admin),
    { importId: generateId(), consent: true, patients: [patient] },
  );
}

async function captureImportException() {
  const practice = await seedPractice();
  jest
    .spyOn(WriteBatch.prototype, 'create')
    .mockImplementationOnce((reference, data) => {
      throw new RangeError(`Cannot encode ${inspect(data)}`);
    });
  return captureImportFailure(practice);
}

test('an unexpected exception is reported without patient data', async () => {
  const { code, output } = await captureImportException();

  expect(code).toBe('server_error');
  expect(output).not.toMatch(PATIENT_DATA_PATTERN);
});

test('an unexpected exception is logged with its name and source file', async () => {
  const { output } = await captureImportException();

  expect(output).toMatch(/RangeError.*importPatients\.js:\d+/s);
});

test('invalid input is reported by field, without its value', async () => {
  const { output } = await captureImportFailure(await seedPractice(), {
    priority: 'Aphasia',
  });

  expect(output).toContain('Invalid value for: patients.0.priority');
  expect(output).not.toMatch(PATIENT_DATA_PATTERN);
});

test('an interrupted practice deletion is logged without patient data', async () => {
  const practice = await seedPractice();
  jest.spyOn(db, 'listCollections').mockRejectedValueOnce(new Error('Müller'));

  const { output } = await captureFailure(
    handleDeletePractice,
    createHandlerContext(practice.admin),
    { confirmation: practice.name },
  );

  expect(output).toContain(`practiceId ${practice.id} was interrupted`);
  expect(output).not.toMatch(PATIENT_DATA_PATTERN);
});

test('a job passes its exception to the platform without patient data', async () => {
  const runJob = withRedactedErrors(JSON.parse);

  await expect(runJob('Aphasia')).rejects.toThrow(/^SyntaxError$/);
});

test('a refused e-mail is reported without its sign-in code and address', async () => {
  const email = generateEmail();
  const send = jest.fn(message => Promise.reject(new Error(inspect(message))));

  const { code, output } = await captureFailure(
    handleRequestCode,
    createHandlerContext(null, { mailer: { send } }),
    { email },
  );

  const [signInCode] = send.mock.lastCall[0].text.match(/\d{6}/);
  expect(code).toBe('mail_failed');
  expect(output).not.toContain(signInCode);
  expect(output).not.toContain(email);
});

test('a refused sign-in code is reported without its digits', async () => {
  const { output } = await captureFailure(
    handleVerifyCode,
    createHandlerContext(null),
    { email: generateEmail(), code: '482913' },
  );

  expect(output).toContain('Verification failed');
  expect(output).not.toContain('482913');
});
