import { handleDeleteAccount } from '../../../functions/src/privacy/deleteAccount';
import { handleDeleteDuePatients } from '../../../functions/src/privacy/deleteDuePatients';
import { handleDeletePatient } from '../../../functions/src/privacy/deletePatient';
import { handleDeletePractice } from '../../../functions/src/privacy/deletePractice';
import { handleExportMyData } from '../../../functions/src/privacy/exportMyData';
import { handleExportPatientData } from '../../../functions/src/privacy/exportPatientData';
import { handleLogRead } from '../../../functions/src/privacy/logRead';
import {
  createHandlerContext,
  getRejectionCode,
} from '../../support/createHandlerContext';
import { seedPractice } from '../../support/seedPractice';

const PATIENT_HANDLERS = { handleDeletePatient, handleExportPatientData };
const ADMIN_HANDLERS = {
  ...PATIENT_HANDLERS,
  handleDeleteDuePatients,
  handleDeletePractice,
};
const MEMBER_HANDLERS = {
  ...ADMIN_HANDLERS,
  handleExportMyData,
  handleLogRead,
};
const ALL_HANDLERS = { ...MEMBER_HANDLERS, handleDeleteAccount };

function callHandler(handler, member, input) {
  return getRejectionCode(handler(createHandlerContext(member), input));
}

test.each(Object.entries(ALL_HANDLERS))(
  '%s refuses a signed-out caller',
  async (name, handler) => {
    expect(await callHandler(handler, null, {})).toBe('unauthenticated');
  },
);

test.each(Object.entries(MEMBER_HANDLERS))(
  '%s refuses a disabled admin',
  async (name, handler) => {
    const practice = await seedPractice();
    const member = await practice.addMember({ status: 'disabled' });

    expect(await callHandler(handler, member, {})).toBe('not_a_member');
  },
);

test.each(Object.entries(ADMIN_HANDLERS))(
  '%s refuses staff',
  async (name, handler) => {
    const practice = await seedPractice();

    expect(await callHandler(handler, await practice.addStaff(), {})).toBe(
      'admin_required',
    );
  },
);

describe.each(Object.entries(ADMIN_HANDLERS))('%s', (name, handler) => {
  test.each([null, { patientId: 'a/b', patientIds: ['a/b'], confirmation: 7 }])(
    'refuses the input %j',
    async input => {
      const { admin } = await seedPractice();

      expect(await callHandler(handler, admin, input)).toBe('invalid_input');
    },
  );
});

test.each(Object.entries(PATIENT_HANDLERS))(
  '%s does not find a patient of another practice',
  async (name, handler) => {
    const [{ admin }, otherPractice] = await Promise.all([
      seedPractice(),
      seedPractice(),
    ]);
    const patient = await otherPractice.addPatient();

    expect(await callHandler(handler, admin, { patientId: patient.id })).toBe(
      'not_found',
    );
  },
);
