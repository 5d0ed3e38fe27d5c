import { SORT_ORDERS } from '@nextword/domain/waitingList';
import { generatePractice } from '../../benchmarks/generatePractice';
import { putSyncedDocuments } from '../../benchmarks/phone/putSyncedDocuments';
import { createFakeDatabase } from '../../dev/fakes/createFakeDatabase';
import {
  selectSortedLocationPatients,
  selectSortedPatients,
} from '../../src/store/patientSelectors';
import { prepareList } from '../../src/store/prepareList';
import { openLocalData } from '../../src/sync/openLocalData';

const documents = generatePractice({ seed: 1, patientCount: 150 });
const locationId = documents.locations[0].id;

async function openStore() {
  const localData = await openLocalData(await createFakeDatabase().open('key'));
  await localData.update(draft => putSyncedDocuments(draft, documents));
  localData.store.setState({ memberId: documents.members[0].id });
  return localData.store;
}

test.each(SORT_ORDERS)(
  'choosing the order %s sorts nothing after prepareList',
  async sortOrder => {
    const store = await openStore();
    await prepareList(store, locationId, new AbortController().signal);
    selectSortedLocationPatients.resetRecomputations();

    selectSortedPatients(store.getState(), locationId, 'all', sortOrder);

    expect(selectSortedLocationPatients.recomputations()).toBe(0);
  },
);

test('prepareList stops when its signal aborts', async () => {
  const store = await openStore();
  const controller = new AbortController();
  selectSortedLocationPatients.resetRecomputations();

  const preparation = prepareList(store, locationId, controller.signal);
  controller.abort();
  await preparation;

  expect(selectSortedLocationPatients.recomputations()).toBe(0);
});
