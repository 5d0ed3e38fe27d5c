import { addDays, getCalendarDate } from '@nextword/domain/dates';
import { buildReminderAt } from '@nextword/domain/reminders';
import { seedPractice } from './seedPractice';

function getNoonTimeZone() {
  // The sign in an Etc/GMT name is the inverse of its UTC offset.
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}

/**
 * Seeds a practice in a time zone where it is between 12:00 and 13:00, so that its date cannot
 * change during a test. `getDate` and `getTimestamp` take an offset in days from today.
 */
export async function seedPracticeAtNoon(overrides) {
  const timeZone = getNoonTimeZone();
  const today = getCalendarDate(Date.now(), timeZone);
  const getDate = dayOffset => addDays(today, dayOffset);
  return {
    ...(await seedPractice({ timeZone, ...overrides })),
    getDate,
    getTimestamp: (dayOffset, time) =>
      buildReminderAt({ date: getDate(dayOffset), time }, timeZone),
  };
}
