import { handleMovePatient } from '../../functions/src/locations/movePatient';
import { handleMoveTherapist } from '../../functions/src/locations/moveTherapist';
import {
  handleAddLocation,
  handleRenameLocation,
} from '../../functions/src/locations/saveLocation';
import { handleSetLocationArchived } from '../../functions/src/locations/setLocationArchived';
import { handleSetTimeZone } from '../../functions/src/locations/setTimeZone';
import {
  handleDisableMember,
  handleEnableMember,
  handleUpdateMember,
} from '../../functions/src/members/changeMember';
import { handleRevokeInvite } from '../../functions/src/members/removeInvites';
import {
  handleInviteMember,
  handleResendInvite,
} from '../../functions/src/members/sendInvite';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { createAccountContext, seedInvite } from '../support/seedInvite';
import { seedPractice } from '../support/seedPractice';

const HANDLERS = {
  inviteMember: handleInviteMember,
  resendInvite: handleResendInvite,
  revokeInvite: handleRevokeInvite,
  updateMember: handleUpdateMember,
  disableMember: handleDisableMember,
  enableMember: handleEnableMember,
  addLocation: handleAddLocation,
  renameLocation: handleRenameLocation,
  setLocationArchived: handleSetLocationArchived,
  setTimeZone: handleSetTimeZone,
  movePatient: handleMovePatient,
  moveTherapist: handleMoveTherapist,
};

function listFunctionNames({ except = [] } = {}) {
  return Object.keys(HANDLERS).filter(name => !except.includes(name));
}

/** Returns a practice and, for each callable, an input that succeeds for its admin. */
async function seedValidInputs() {
  const practice = await seedPractice();
  const [north, invite, staff, disabledStaff, patient, therapist] =
    await Promise.all([
      practice.addLocation({ name: 'North' }),
      seedInvite(practice),
      practice.addStaff(),
      practice.addStaff({ status: 'disabled' }),
      practice.addPatient(),
      practice.addTherapist(),
    ]);
  const locationId = north.id;
  const access = { role: 'staff', locationIds: [locationId] };
  const inputs = {
    inviteMember: { email: 'sara@nextword.test', ...access },
    resendInvite: { memberId: invite.memberId },
    revokeInvite: { memberId: invite.memberId },
    updateMember: { memberId: staff.id, ...access },
    disableMember: { memberId: staff.id },
    enableMember: { memberId: disabledStaff.id },
    addLocation: { name: 'South' },
    renameLocation: { locationId, name: 'West' },
    setLocationArchived: { locationId, archived: true },
    setTimeZone: { timeZone: 'Europe/Vienna' },
    movePatient: {
      mutationId: 'move',
      patientId: patient.id,
      locationId,
      baseUpdatedAt: patient.updatedAt,
      previousMutationIds: [],
    },
    moveTherapist: { therapistId: therapist.id, locationId },
  };
  return { practice, inputs };
}

test.each(listFunctionNames())(
  '%s accepts the practice’s admin',
  async name => {
    const { practice, inputs } = await seedValidInputs();

    const call = HANDLERS[name](
      createHandlerContext(practice.admin),
      inputs[name],
    );

    expect(await getRejectionCode(call)).toBeNull();
  },
);

// A rejected call writes nothing, so these tests share one practice.
describe('rejections', () => {
  let practice;
  let inputs;

  beforeAll(async () => {
    ({ practice, inputs } = await seedValidInputs());
  });

  function callHandler(name, context, input = inputs[name]) {
    return getRejectionCode(HANDLERS[name](context, input));
  }

  describe.each(listFunctionNames())('%s', name => {
    test('rejects a signed-out caller', async () => {
      expect(await callHandler(name, createHandlerContext())).toBe(
        'unauthenticated',
      );
    });

    test('rejects a caller without a practice', async () => {
      expect(await callHandler(name, await createAccountContext())).toBe(
        'not_a_member',
      );
    });

    test('rejects a disabled admin who holds an old token', async () => {
      const admin = await practice.addMember({ status: 'disabled' });

      expect(await callHandler(name, createHandlerContext(admin))).toBe(
        'not_a_member',
      );
    });

    test('rejects missing input', async () => {
      expect(
        await callHandler(name, createHandlerContext(practice.admin), null),
      ).toBe('invalid_input');
    });

    test('rejects a wrong type in each field', async () => {
      for (const fieldName of Object.keys(inputs[name])) {
        const input = { ...inputs[name], [fieldName]: { value: 1 } };

        expect(
          await callHandler(name, createHandlerContext(practice.admin), input),
        ).toBe('invalid_input');
      }
    });
  });

  test.each(listFunctionNames({ except: ['movePatient'] }))(
    '%s rejects staff',
    async name => {
      const staff = await practice.addStaff();

      expect(await callHandler(name, createHandlerContext(staff))).toBe(
        'admin_required',
      );
    },
  );

  test.each(listFunctionNames({ except: ['addLocation', 'setTimeZone'] }))(
    '%s rejects another practice’s ids',
    async name => {
      const { admin } = await seedPractice();

      expect(await callHandler(name, createHandlerContext(admin))).toBe(
        'not_found',
      );
    },
  );

  test.each(['updateMember', 'movePatient', 'moveTherapist'])(
    '%s rejects another practice’s location as the target',
    async name => {
      const { location } = await seedPractice();
      const input = {
        ...inputs[name],
        locationId: location.id,
        locationIds: [location.id],
      };

      expect(
        await callHandler(name, createHandlerContext(practice.admin), input),
      ).toBe('not_found');
    },
  );
});
