import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DateTimeDialog } from '../../src/device/dateTimePicker/DateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildDialog(props) {
  return <DateTimeDialog mode="date" value="2027-03-15" {...props} />;
}

/** Returns the options with which the native dialog was opened. */
function openDialog(props) {
  render(buildDialog(props));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('the dialog opens on the local date, with both limits included', () => {
  const options = openDialog({
    minimumDate: '2027-03-01',
    maximumDate: '2027-03-31',
  });

  expect(options).toMatchObject({
    value: new Date('2027-03-15T12:00'),
    minimumDate: new Date('2027-03-01T00:00'),
    maximumDate: new Date('2027-03-31T23:59:59.999'),
  });
});

test('the time dialog opens on the given time', () => {
  const { value } = openDialog({ mode: 'time', value: '02:30' });

  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

test.each([
  ['date', '2027-03-15', '2027-03-28T00:05', '2027-03-28'],
  ['date', '2027-03-15', '2027-03-28T23:55', '2027-03-28'],
  ['time', '09:00', '2027-03-28T14:05', '14:05'],
])(
  'in %s mode from %s, picking %s confirms %s',
  (mode, value, pickedTime, expectedValue) => {
    const onConfirm = jest.fn();

    openDialog({ mode, value, onConfirm }).onValueChange(
      {},
      new Date(pickedTime),
    );

    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  },
);

test('dismissing the dialog cancels', () => {
  const onCancel = jest.fn();

  openDialog({ onCancel }).onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a native error is logged and cancels', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const onCancel = jest.fn();

  openDialog({ onCancel }).onError(new Error('E_NO_ACTIVITY'));

  expect(warn).toHaveBeenCalledTimes(1);
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a new callback is used without opening the dialog again', () => {
  const options = openDialog({ onConfirm: jest.fn() });
  const onConfirm = jest.fn();

  screen.rerender(buildDialog({ onConfirm }));
  options.onValueChange({}, new Date('2027-03-20T12:00'));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith('2027-03-20');
});

test('unmounting closes the dialog', () => {
  openDialog();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
