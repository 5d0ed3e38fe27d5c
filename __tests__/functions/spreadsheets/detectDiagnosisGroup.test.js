import { detectDiagnosisGroup } from '../../../functions/src/spreadsheets/detectDiagnosisGroup';
import de from '../../../src/assets/locale/de/patients.json';
import en from '../../../src/assets/locale/en/patients.json';

test.each([
  ['English', en],
  ['German', de],
])(
  'each %s suggestion of the patient form gives its own group',
  (language, { diagnosisGroups }) => {
    expect(Object.values(diagnosisGroups).map(detectDiagnosisGroup)).toEqual(
      Object.keys(diagnosisGroups),
    );
  },
);

test.each([
  ['V. a. SES', 'language_development'],
  ['Stottern', 'fluency'],
  ['Aphasie und Dysphagie', null],
  ['Assessment', null],
])('the diagnosis "%s" gives the group %s', (diagnosis, expectedGroup) => {
  expect(detectDiagnosisGroup(diagnosis)).toBe(expectedGroup);
});
