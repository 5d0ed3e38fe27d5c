import {
  insertDateSeparators,
  parseDateInput,
} from '../../src/utils/dateInput';

test.each([
  ['15', '15'],
  ['150', '15.0'],
  ['15.032', '15.03.2'],
  ['15032021', '15.03.2021'],
  ['1/3/21', '1.3.21'],
  ['2021-03-15', '15.03.2021'],
])('typing %j shows %j', (text, expectedText) => {
  expect(insertDateSeparators(text)).toBe(expectedText);
});

test.each([
  ['15.03.2021', '2021-03-15'],
  ['1.3.21', '2021-03-01'],
  ['2.11.58', '1958-11-02'],
])('%j is the date %s', (text, expectedDate) => {
  expect(parseDateInput(text, '2027-01-08')).toBe(expectedDate);
});

test.each(['31.02.2021', '15.03.202', ''])('%j stays text', text => {
  expect(parseDateInput(text, '2027-01-08')).toBe(text);
});
