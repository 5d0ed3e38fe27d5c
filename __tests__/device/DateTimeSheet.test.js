import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { OverlayHost } from '../../src/components/ui/OverlayHost';
import { createI18n } from '../../src/config/createI18n';
import { backButton } from '../../src/device/backButton';
import { DateTimeSheet } from '../../src/device/dateTimePicker/DateTimeSheet';
import { ServicesContext } from '../../src/hooks/useServices';
import { lightTheme } from '../../src/theme';

function renderSheet(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ServicesContext value={{ device: { backButton } }}>
        <PaperProvider theme={lightTheme}>
          <OverlayHost>
            <DateTimeSheet
              title="Reminder"
              mode="date"
              value="2027-03-15"
              {...callbacks}
              {...props}
            />
          </OverlayHost>
        </PaperProvider>
      </ServicesContext>
    </I18nextProvider>,
  );
  return callbacks;
}

function selectLocalTime(localTime) {
  fireEvent(
    screen.UNSAFE_getByType(NativeDateTimePicker),
    'valueChange',
    {},
    new Date(localTime),
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test.each([
  ['date', '2027-03-15', '2027-03-20'],
  ['time', '09:00', '16:45'],
])('Done confirms the selected %s', (mode, value, expectedValue) => {
  const { onConfirm } = renderSheet({ mode, value });

  selectLocalTime('2027-03-20T16:45');
  pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});

test.each([
  [{}, '2027-03-15'],
  [{ minimumDate: '2027-04-01' }, '2027-04-01'],
  [{ maximumDate: '2027-03-10' }, '2027-03-10'],
])(
  'with the limits %j, Done without a selection confirms %s',
  (dateLimits, expectedValue) => {
    const { onConfirm } = renderSheet(dateLimits);

    pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  },
);

test('Close discards the selection', () => {
  const { onConfirm, onCancel } = renderSheet();

  selectLocalTime('2027-03-20T12:00');
  pressButton('Close');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
