import { handleExportPatients } from '../../../functions/src/spreadsheets/exportPatients';
import { handleExportTemplate } from '../../../functions/src/spreadsheets/exportTemplate';
import { handleImportPatients } from '../../../functions/src/spreadsheets/importPatients';
import { handlePreviewImport } from '../../../functions/src/spreadsheets/previewImport';
import {
  createHandlerContext,
  getRejectionCode,
} from '../../support/createHandlerContext';
import { seedPractice } from '../../support/seedPractice';

const HANDLERS = {
  handlePreviewImport,
  handleImportPatients,
  handleExportPatients,
  handleExportTemplate,
};

function callHandler(handlerName, member, input = {}) {
  return getRejectionCode(
    HANDLERS[handlerName](createHandlerContext(member), input),
  );
}

describe.each(Object.keys(HANDLERS))('%s', handlerName => {
  test('rejects a signed-out caller', async () => {
    expect(await callHandler(handlerName, null)).toBe('unauthenticated');
  });

  test('rejects staff', async () => {
    const practice = await seedPractice();

    expect(await callHandler(handlerName, await practice.addStaff())).toBe(
      'admin_required',
    );
  });

  test('rejects a disabled admin', async () => {
    const practice = await seedPractice();

    expect(
      await callHandler(
        handlerName,
        await practice.addMember({ status: 'disabled' }),
      ),
    ).toBe('not_a_member');
  });
});

test.each([
  ['handlePreviewImport', null],
  ['handlePreviewImport', { base64: '', columnFields: { A: 'practiceId' } }],
  [
    'handleImportPatients',
    { importId: 'import-1', consent: true, patients: [null] },
  ],
  ['handleExportPatients', { locationId: 'a/b', tab: 'all' }],
  ['handleExportPatients', { locationId: null, tab: 'deleted' }],
])('%s rejects the input %j', async (handlerName, input) => {
  const practice = await seedPractice();

  expect(await callHandler(handlerName, practice.admin, input)).toBe(
    'invalid_input',
  );
});

test('handleExportPatients rejects a location of another practice', async () => {
  const [practice, otherPractice] = await Promise.all([
    seedPractice(),
    seedPractice(),
  ]);
  const input = { locationId: otherPractice.location.id, tab: 'all' };

  expect(await callHandler('handleExportPatients', practice.admin, input)).toBe(
    'not_found',
  );
});
