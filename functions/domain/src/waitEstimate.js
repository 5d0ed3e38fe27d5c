// docs/wait-estimate.md explains the formula and reports its backtest.
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import { PRIORITIES } from './constants.js';
import { DAY_MS } from './dates.js';

export const MIN_PLACEMENTS = 10;
const MAX_WINDOW_DAYS = 180;
const MIN_WINDOW_DAYS = 30;
const MAX_EXPECTED_WEEKS = 104;

// Chosen on the backtest's tuning seeds.
const LOWER_BOUND_DIVISOR = 10;
const UPPER_BOUND_FACTOR = 1.5;
const BASE_MARGIN_WEEKS = 6;
const SINGLE_SLOT_MARGIN_WEEKS = 12;

/**
 * False for a patient placed or archived within a day of being entered, as when a practice imports
 * its existing caseload. consentAt is the record's creation time, whereas addedAt can be backdated.
 */
function hasBeenQueued({ consentAt, placedAt, archivedAt }) {
  const dequeuedAt = placedAt ?? archivedAt;
  return dequeuedAt === null || dequeuedAt - consentAt >= DAY_MS;
}

/** A location's window starts no earlier than its first recorded placement. */
function getWindowDays(patients, now) {
  const firstPlacedAt = minBy(patients, 'placedAt')?.placedAt ?? now;
  return clamp(
    Math.ceil((now - firstPlacedAt) / DAY_MS),
    MIN_WINDOW_DAYS,
    MAX_WINDOW_DAYS,
  );
}

/** Counts the recent events that moved a patient of `priority` up or down one location's queue. */
export function measureQueueFlow(locationPatients, priority, now) {
  const patients = locationPatients.filter(hasBeenQueued);
  const windowDays = getWindowDays(patients, now);
  const isRecent = timestamp =>
    timestamp !== null && timestamp >= now - windowDays * DAY_MS;
  const priorityIndex = PRIORITIES.indexOf(priority);

  const placements = patients.filter(patient => isRecent(patient.placedAt));
  const dropouts = patients.filter(
    patient =>
      patient.placedAt === null &&
      isRecent(patient.archivedAt) &&
      PRIORITIES.indexOf(patient.priority) <= priorityIndex,
  );
  const higherPriorityArrivals = patients.filter(
    patient =>
      isRecent(patient.addedAt) &&
      PRIORITIES.indexOf(patient.priority) < priorityIndex,
  );
  return {
    windowDays,
    placementCount: placements.length,
    dropoutCount: dropouts.length,
    higherPriorityCount: higherPriorityArrivals.length,
  };
}

/** The fewer `preferredSlots` there are, the longer it can take until one of them is free. */
function calculateMarginWeeks(preferredSlots) {
  return preferredSlots.length === 0
    ? BASE_MARGIN_WEEKS
    : BASE_MARGIN_WEEKS + SINGLE_SLOT_MARGIN_WEEKS / preferredSlots.length;
}

/**
 * Returns the remaining wait as `{ status: 'estimated', minWeeks, maxWeeks }`, or only a `status`
 * of 'too_few_placements' or 'not_moving'.
 *
 * @param {number} position The patient's position at their location, starting at 1.
 * @param {object} queueFlow The result of measureQueueFlow for the patient's priority.
 */
export function estimateWait(patient, position, queueFlow) {
  const { windowDays, placementCount, dropoutCount, higherPriorityCount } =
    queueFlow;
  if (placementCount < MIN_PLACEMENTS) {
    return { status: 'too_few_placements' };
  }
  // On average, half of the dropouts are ahead of the patient.
  const positionsPerWeek =
    (placementCount + dropoutCount / 2 - higherPriorityCount) /
    (windowDays / 7);
  const expectedWeeks = position / positionsPerWeek;
  if (
    placementCount <= higherPriorityCount ||
    expectedWeeks > MAX_EXPECTED_WEEKS
  ) {
    return { status: 'not_moving' };
  }
  return {
    status: 'estimated',
    minWeeks: Math.floor(expectedWeeks / LOWER_BOUND_DIVISOR),
    maxWeeks: Math.ceil(
      expectedWeeks * UPPER_BOUND_FACTOR +
        calculateMarginWeeks(patient.preferredSlots),
    ),
  };
}
