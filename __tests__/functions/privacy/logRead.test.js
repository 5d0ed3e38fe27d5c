import { handleLogRead } from '../../../functions/src/privacy/logRead';
import {
  createHandlerContext,
  getRejectionCode,
} from '../../support/createHandlerContext';
import { seedPractice } from '../../support/seedPractice';

const READ = { id: 'read-1', patientId: 'patient-1', readAt: 1700000000000 };

test('logRead stores only ids, the action and the time of the read', async () => {
  const practice = await seedPractice();

  await handleLogRead(createHandlerContext(practice.admin), READ);

  expect(await practice.readCollection('audit')).toEqual([
    {
      id: expect.any(String),
      practiceId: practice.id,
      memberId: practice.admin.id,
      action: 'patient_read',
      entityId: 'patient-1',
      patientId: 'patient-1',
      at: 1700000000000,
    },
  ]);
});

test('a repeated id neither adds nor alters an entry', async () => {
  const practice = await seedPractice();
  const context = createHandlerContext(practice.admin);
  await handleLogRead(context, READ);

  await handleLogRead(context, { ...READ, patientId: 'patient-2', readAt: 1 });

  expect(await practice.readCollection('audit')).toMatchObject([
    { patientId: 'patient-1', at: 1700000000000 },
  ]);
});

test('two members can use the same id', async () => {
  const practice = await seedPractice();

  await handleLogRead(createHandlerContext(practice.admin), READ);
  await handleLogRead(createHandlerContext(await practice.addStaff()), READ);

  expect(await practice.readCollection('audit')).toHaveLength(2);
});

test('a readAt in the future is stored as the time of the server', async () => {
  const practice = await seedPractice();

  await handleLogRead(
    createHandlerContext(practice.admin, { now: 5000 }),
    READ,
  );

  expect(await practice.readCollection('audit')).toMatchObject([{ at: 5000 }]);
});

test('logRead refuses free text as patientId', async () => {
  const { admin } = await seedPractice();

  const call = handleLogRead(createHandlerContext(admin), {
    ...READ,
    patientId: 'Mia Müller',
  });

  expect(await getRejectionCode(call)).toBe('invalid_input');
});
