import {createDataset, offsetTables} from '../../../test/fixtures/datasetFixtures';
import {LUNA, MABINI, SILANG} from '../../../test/fixtures/testLocales';
import userStoreVersion1 from '../../../test/fixtures/userStoreVersion1.json';
import {createTestServices} from '../../../test/support/createTestServices';
import {openTestStore} from '../../../test/support/openTestStore';
import {searchDirectory} from '../../domain/search/searchDirectory';
import {openUserStorage} from '../user/openUserStorage';
import {openDatasetStorage} from './datasetStorage';

const OLD_LOCALES = [MABINI, LUNA];
const NEW_LOCALES = [SILANG, {...LUNA, name: 'Luna Heights'}, {...MABINI, schedules: []}];

/** One zone instead of 600 keeps the number of writes small. */
async function refreshToLocales(services, locales) {
  const dataset = {...createDataset(locales), timezones: {'Asia/Manila': offsetTables['Asia/Manila']}};
  services.datasetHost.publishText(JSON.stringify(dataset));
  await openTestStore(services);
}

/** Returns a phone that has user records, OLD_LOCALES in the active slot and an earlier dataset in the other. */
async function createServicesWithBothSlots() {
  const services = createTestServices();
  await refreshToLocales(services, [MABINI]);
  await refreshToLocales(services, OLD_LOCALES);
  services.storage.stores.set('user', new Map(Object.entries(userStoreVersion1)));
  return services;
}

/** Refreshes to NEW_LOCALES as a process that dies after allowedWriteCount writes. */
async function interruptRefresh(allowedWriteCount: number) {
  const services = await createServicesWithBothSlots();
  let writeCount = 0;
  services.storage.beforeWrite = () => {
    writeCount += 1;
    if (writeCount > allowedWriteCount) {
      throw new Error('Process terminated');
    }
  };
  await refreshToLocales(services, NEW_LOCALES);
  services.storage.beforeWrite = () => {};
  return {storage: services.storage, writeCount};
}

/** Reads every locale through the search index and the id index, so a mix of two datasets would show. */
function readStoredLocales(storage) {
  const directory = openDatasetStorage(storage).getDirectory();
  return new Set(searchDirectory(directory, 'quezon', undefined).locales.map(({id}) => directory.findLocaleById(id)));
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('dataset storage', () => {
  it('keeps one whole dataset and every user record when a refresh is interrupted at any write', async () => {
    const {writeCount, storage: completedStorage} = await interruptRefresh(Infinity);
    expect(readStoredLocales(completedStorage)).toEqual(new Set(NEW_LOCALES));

    for (let allowedWriteCount = 0; allowedWriteCount < writeCount; allowedWriteCount += 1) {
      const {storage} = await interruptRefresh(allowedWriteCount);

      expect([new Set(OLD_LOCALES), new Set(NEW_LOCALES)]).toContainEqual(readStoredLocales(storage));
      const {favorites, visits, reminders} = openUserStorage(storage);
      expect([favorites, visits, reminders].map(collection => collection.readAll().length)).toEqual([1, 1, 1]);
    }
  });

  it('falls back to the other slot when the active one was discarded', async () => {
    const {storage} = await createServicesWithBothSlots();
    storage.stores.get('dataset-b').clear();

    expect(readStoredLocales(storage)).toEqual(new Set([MABINI]));
  });

  it('does not attribute the last sync time to the fallback dataset', async () => {
    const {storage} = await createServicesWithBothSlots();
    storage.stores.get('dataset-b').clear();

    expect(openDatasetStorage(storage).getLastSyncMs()).toBeUndefined();
  });

  it('opens without reading a locale record or a query index', async () => {
    const {storage} = await createServicesWithBothSlots();
    const readEntry = jest.spyOn(storage.stores.get('dataset-b'), 'get');

    openDatasetStorage(storage);

    expect(readEntry.mock.calls.flat()).toEqual(['formatVersion', 'summary', 'spatialIndex']);
  });
});
