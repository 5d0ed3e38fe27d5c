import { addDays, DAY_MS, getCalendarDate } from '@nextword/domain/dates';
import { buildSlot, WEEKDAYS } from '@nextword/domain/slots';
import { transliterateText } from '@nextword/domain/text';
import { buildPatient } from './documentBuilders.js';
import { VOCABULARY } from './vocabulary.js';

export const WORKING_DAYS = WEEKDAYS.slice(0, 5);
const UNTREATED_ARCHIVE_REASONS = [
  'placed_elsewhere',
  'placed_elsewhere',
  'unreachable',
  'withdrew',
  'other',
];
const PRIORITY_SHARES = { urgent: 0.08, high: 0.15 };
const WAIT_RANGES_IN_DAYS = {
  urgent: [3, 25],
  high: [20, 110],
  normal: [45, 210],
};

export function generatePriority(random, shares) {
  const fraction = random.nextFraction();
  if (fraction < shares.urgent) {
    return 'urgent';
  }
  return fraction < shares.urgent + shares.high ? 'high' : 'normal';
}

export function generatePreferredSlots(random, isChild) {
  const timeOfDay = random.pickItem(
    isChild
      ? ['afternoon', 'afternoon', 'midday']
      : ['morning', 'afternoon', 'evening'],
  );
  const weekdays = random.nextBoolean(0.2)
    ? []
    : WORKING_DAYS.filter(() => random.nextBoolean(0.45));
  return weekdays.map(weekday => buildSlot(weekday, timeOfDay));
}

function generatePersonalFields(random, today) {
  const isChild = random.nextBoolean(0.7);
  const firstName = random.pickItem(
    isChild ? VOCABULARY.childFirstNames : VOCABULARY.adultFirstNames,
  );
  const lastName = random.pickItem(VOCABULARY.lastNames);
  const ageInDays = isChild
    ? random.nextInteger(3 * 365, 11 * 365)
    : random.nextInteger(35 * 365, 84 * 365);
  return {
    firstName,
    lastName,
    birthDate: addDays(today, -ageInDays),
    // This number range is reserved for fiction in Germany.
    phone: `0171 39200${random.nextInteger(10, 99)}`,
    email: random.nextBoolean(0.5)
      ? `${transliterateText(lastName)}@example.org`
      : null,
    guardianName: isChild
      ? `${random.pickItem(VOCABULARY.parentFirstNames)} ${lastName}`
      : null,
    ...random.pickItem(
      isChild ? VOCABULARY.childDiagnoses : VOCABULARY.adultDiagnoses,
    ),
    preferredSlots: generatePreferredSlots(random, isChild),
    notes: random.nextBoolean(0.25)
      ? random.pickItem(VOCABULARY.patientNotes)
      : '',
  };
}

function generateHistory(
  random,
  { state, priority, assignedSlot, therapistId, now },
) {
  const [minWaitDays, maxWaitDays] = WAIT_RANGES_IN_DAYS[priority];
  const waitMs = random.nextInteger(minWaitDays, maxWaitDays) * DAY_MS;
  const pickPastTime = (minDays, maxDays) =>
    now - random.nextInteger(minDays, maxDays) * DAY_MS;
  const buildPlacement = placedAt => ({
    therapistId,
    assignedSlot,
    placedAt,
    addedAt: placedAt - waitMs,
  });
  const buildTreatment = placedAt => ({
    ...buildPlacement(placedAt),
    treatmentStartAt: placedAt + 6 * DAY_MS,
  });

  if (state === 'waiting') {
    return { addedAt: pickPastTime(0, Math.round(maxWaitDays * 0.6)) };
  }
  if (state === 'place_found') {
    return buildPlacement(pickPastTime(1, 8));
  }
  if (state === 'in_treatment') {
    return buildTreatment(pickPastTime(9, 170));
  }
  if (therapistId) {
    return {
      ...buildTreatment(pickPastTime(150, 240)),
      archivedAt: pickPastTime(3, 60),
      archiveReason: 'treatment_completed',
    };
  }
  const archivedAt = pickPastTime(5, 260);
  return {
    addedAt: archivedAt - waitMs / 2,
    archivedAt,
    archiveReason: random.pickItem(UNTREATED_ARCHIVE_REASONS),
  };
}

/** Returns an invented patient in `state`. An archived one with a `therapistId` was treated. */
export function generatePatient(
  { random, now, practice, admin },
  { locationId, state, therapistId },
) {
  const personalFields = generatePersonalFields(
    random,
    getCalendarDate(now, practice.timeZone),
  );
  const priority = generatePriority(random, PRIORITY_SHARES);
  const assignedSlot =
    personalFields.preferredSlots[0] ??
    buildSlot(random.pickItem(WORKING_DAYS), 'morning');
  const history = generateHistory(random, {
    state,
    priority,
    assignedSlot,
    therapistId,
    now,
  });
  return buildPatient({
    ...personalFields,
    ...history,
    practiceId: practice.id,
    locationId,
    state,
    priority,
    consentAt: history.addedAt,
    consentRecordedBy: admin.id,
    updatedAt:
      (history.archivedAt ??
        history.treatmentStartAt ??
        history.placedAt ??
        history.addedAt) - random.nextInteger(0, DAY_MS / 4),
    updatedBy: admin.id,
  });
}
