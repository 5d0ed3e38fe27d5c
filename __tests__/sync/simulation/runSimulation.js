import { setTimeout as sleep } from 'node:timers/promises';
import isEqual from 'lodash/isEqual';
import { createRandom } from '../../../dev/seed/createRandom';
import { db } from '../../../dev/services/adminSdk';
import {
  selectIsOffline,
  selectUnsentCount,
} from '../../../src/store/syncSelectors';
import { LOCATION_COLLECTIONS } from '../../../src/sync/cache';
import { seedPractice } from '../../support/seedPractice';
import { waitUntil } from '../../support/waitUntil';
import { createLedger } from './createLedger';
import { readViews } from './invariants';
import { OPERATIONS } from './operations';
import { startActor } from './startActor';

// Pauses let a fault hit any step of a request that is in flight.
const MAX_PAUSE_MS = 20;

const RESEND_INTERVAL_MS = 1000;

// Without a limit, a slow machine would send everything after the last fault.
const MAX_ONLINE_QUEUE_LENGTH = 2;

/** Starts an admin, a member of all three locations and a member whose locations change. */
async function startSimulation(seed) {
  const practice = await seedPractice();
  const locations = [
    practice.location,
    await practice.addLocation({ name: 'North' }),
    await practice.addLocation({ name: 'South' }),
  ];
  for (const { id: locationId } of locations) {
    await practice.addTherapist({ locationId });
    await practice.addPrescription(await practice.addPatient({ locationId }));
  }
  const restrictedMember = await practice.addStaff();
  const members = [
    practice.admin,
    await practice.addStaff({ locationIds: locations.map(({ id }) => id) }),
    restrictedMember,
  ];
  const ledger = createLedger(practice.id);

  return {
    practice,
    locations,
    restrictedMember,
    ledger,
    actors: await Promise.all(
      members.map(member => startActor(member, ledger)),
    ),
    random: createRandom(seed),
    operationNames: [],
  };
}

async function runRandomOperation(simulation) {
  const { actors, random, operationNames } = simulation;
  const actor = random.pickItem(actors);
  const operation = random.pickItem(OPERATIONS);
  const text = `Edit ${operationNames.length}`;
  if ((await operation({ ...simulation, actor, text })) !== false) {
    operationNames.push(operation.name);
  }
  await sleep(random.nextInteger(0, MAX_PAUSE_MS));
  await waitUntil(
    () =>
      actor.select(selectIsOffline) ||
      actor.select(selectUnsentCount) <= MAX_ONLINE_QUEUE_LENGTH,
  );
}

function drainQueue(actor) {
  return waitUntil(() => {
    // A response that is still to be lost can disconnect the phone once more.
    actor.phone.setOnline(true);
    return (
      !actor.select(selectIsOffline) && actor.select(selectUnsentCount) === 0
    );
  });
}

/**
 * The emulator can omit a commit from a listener that opens at that moment. Any later commit to the
 * collection makes it send the result again, and this one changes no document.
 */
function resendListenerResults() {
  const batch = db.batch();
  for (const collectionName of [
    ...LOCATION_COLLECTIONS,
    'locations',
    'members',
  ]) {
    batch.delete(db.doc(`${collectionName}/nonexistent`));
  }
  return batch.commit();
}

/** Runs `operationCount` random operations, then reconnects every phone and lets it catch up. */
export async function runSimulation({ seed, operationCount }) {
  const simulation = await startSimulation(seed);
  while (simulation.operationNames.length < operationCount) {
    await runRandomOperation(simulation);
  }
  await Promise.all(simulation.actors.map(drainQueue));
  // A timeout is left to the caller's comparison, which shows the difference.
  await Promise.allSettled([
    waitUntil(async () => {
      const { caches, serverViews } = await readViews(simulation);
      const hasConverged = isEqual(caches, serverViews);
      if (!hasConverged) {
        await Promise.allSettled([
          resendListenerResults(),
          sleep(RESEND_INTERVAL_MS),
        ]);
      }
      return hasConverged;
    }),
  ]);
  return simulation;
}
