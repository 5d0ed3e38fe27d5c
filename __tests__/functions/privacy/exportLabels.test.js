import { EXPORT_LABELS } from '../../../functions/src/privacy/labels';
import { de } from '../../../src/assets/locale/de';
import { en } from '../../../src/assets/locale/en';
import { AUDIT_APPEARANCES } from '../../../src/components/privacy/auditAppearance';

test.each([
  'auditActions',
  'contactChannels',
  'contactOutcomes',
  'diagnosisGroups',
  'recurringTimes',
  'roles',
  'weekdays',
])('the exports and the app have the same %s', groupName => {
  expect(EXPORT_LABELS.en[groupName]).toEqual(en[groupName]);
  expect(EXPORT_LABELS.de[groupName]).toEqual(de[groupName]);
});

test('every audit action has an icon', () => {
  expect(Object.keys(AUDIT_APPEARANCES).sort()).toEqual(
    Object.keys(en.auditActions).sort(),
  );
});
