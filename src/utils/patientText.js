import { calculateAge } from '@nextword/domain/dates';
import {
  buildSlot,
  parseSlot,
  TIMES_OF_DAY,
  WEEKDAYS,
} from '@nextword/domain/slots';
import { joinDetails } from './joinDetails';

const MAX_LISTED_WEEKDAYS = 3;

/** "68 years · Aphasia" */
export function describePatient(t, patient, today) {
  const age =
    patient.birthDate &&
    t('patient.age', { count: calculateAge(patient.birthDate, today) });
  return joinDetails(age, patient.diagnosis || t('patient.noDiagnosis'));
}

/** "Tue afternoons" */
export function formatSlot(t, slot) {
  const { weekday, timeOfDay } = parseSlot(slot);
  return `${t(`weekdays.${weekday}`)} ${t(`recurringTimes.${timeOfDay}`)}`;
}

function formatWeekdays(t, weekdays) {
  return weekdays.map(weekday => t(`weekdays.${weekday}`)).join(', ');
}

function groupSlotsByTime(slots) {
  return TIMES_OF_DAY.map(timeOfDay => ({
    timeOfDay,
    weekdays: WEEKDAYS.filter(weekday =>
      slots.includes(buildSlot(weekday, timeOfDay)),
    ),
  })).filter(({ weekdays }) => weekdays.length > 0);
}

/** "Mon mornings · Tue, Thu afternoons" */
export function formatPreferredSlots(t, slots) {
  const parts = groupSlotsByTime(slots).map(
    ({ timeOfDay, weekdays }) =>
      `${formatWeekdays(t, weekdays)} ${t(`recurringTimes.${timeOfDay}`)}`,
  );
  return joinDetails(...parts) || t('patient.anyTime');
}

/** Returns a short `{ value, label }` for a StatStrip. */
export function summarizePreferredSlots(t, slots) {
  const groups = groupSlotsByTime(slots);
  if (groups.length === 0) {
    return { value: t('patient.anyTime'), label: t('patient.canCome') };
  }
  const weekdays = WEEKDAYS.filter(weekday =>
    groups.some(group => group.weekdays.includes(weekday)),
  );
  return {
    value:
      weekdays.length <= MAX_LISTED_WEEKDAYS
        ? formatWeekdays(t, weekdays)
        : t('common.dayCount', { count: weekdays.length }),
    label:
      groups.length === 1
        ? t(`recurringTimes.${groups[0].timeOfDay}`)
        : t('patient.severalTimes'),
  };
}
