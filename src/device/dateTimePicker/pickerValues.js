// The native pickers take and return a Date in the phone's time zone.
import moment from 'moment';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// A date without a daylight saving change, on which every time of day exists.
const TIME_REFERENCE_DATE = '2025-01-15';

export function formatPickerValue(mode, date) {
  return moment(date).format(VALUE_FORMATS[mode]);
}

function clampDate(calendarDate, minimumDate, maximumDate) {
  if (minimumDate && calendarDate < minimumDate) {
    return minimumDate;
  }
  return maximumDate && calendarDate > maximumDate ? maximumDate : calendarDate;
}

/** Converts the props of DateTimePicker to those of the native picker. */
export function buildPickerProps({ mode, value, minimumDate, maximumDate }) {
  if (mode === 'time') {
    return { mode, value: moment(`${TIME_REFERENCE_DATE}T${value}`).toDate() };
  }
  return {
    mode,
    value: moment(clampDate(value, minimumDate, maximumDate))
      .hour(12)
      .toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate
      ? moment(maximumDate).endOf('day').toDate()
      : undefined,
  };
}
