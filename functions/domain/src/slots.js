export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
export const TIMES_OF_DAY = ['morning', 'midday', 'afternoon', 'evening'];

export function buildSlot(weekday, timeOfDay) {
  return `${weekday}_${timeOfDay}`;
}

export function parseSlot(slot) {
  const [weekday, timeOfDay] = slot.split('_');
  return { weekday, timeOfDay };
}

export const SLOTS = WEEKDAYS.flatMap(weekday =>
  TIMES_OF_DAY.map(timeOfDay => buildSlot(weekday, timeOfDay)),
);
