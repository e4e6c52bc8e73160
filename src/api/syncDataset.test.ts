import {createDataset} from '../../test/fixtures/datasetFixtures';
import {LUNA} from '../../test/fixtures/testLocales';
import {DATASET_URL, MANIFEST_URL} from '../../test/support/createFakeDatasetHost';
import {createTestServices} from '../../test/support/createTestServices';
import {REFRESH_FAILURES} from '../../test/support/refreshFailures';
import {openDatasetStorage} from '../storage/dataset/datasetStorage';
import {syncDataset} from './syncDataset';

async function createSyncedServices() {
  const services = createTestServices();
  await syncDataset(services, openDatasetStorage(services.storage));
  services.datasetHost.fetch.mockClear();
  return services;
}

const runSync = services => syncDataset(services, openDatasetStorage(services.storage));

describe('syncDataset', () => {
  it('downloads only the manifest when the version is unchanged', async () => {
    const services = await createSyncedServices();

    expect(await runSync(services)).toBe('unchanged');
    expect(services.datasetHost.fetch.mock.calls.map(([url]) => url)).toEqual([MANIFEST_URL]);
  });

  it('downloads the same version again when the stored dataset is unreadable', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = await createSyncedServices();
    services.storage.stores.get('dataset-a').set('summary', '{"version');

    expect(await runSync(services)).toBe('updated');
  });

  it('downloads the same version again once a record has proved unreadable', async () => {
    const services = await createSyncedServices();
    const datasetStorage = openDatasetStorage(services.storage);
    services.storage.stores.get('dataset-a').delete('locale:0');
    expect(() => datasetStorage.getDirectory().getLocale(0)).toThrow('"locale:0" is missing');

    expect(await syncDataset(services, datasetStorage)).toBe('updated');
  });

  it('ignores fields that a later builder adds', async () => {
    const services = await createSyncedServices();
    services.datasetHost.publishText(JSON.stringify({...createDataset([{...LUNA, phone: '555'}]), districts: []}));

    await runSync(services);

    expect(openDatasetStorage(services.storage).getDirectory()?.findLocaleById('luna')).toEqual(LUNA);
  });

  it('accepts an http dataset URL in a debug build', async () => {
    const services = createTestServices();
    const {datasetHost} = services;
    datasetHost.allowsHttp = true;
    datasetHost.publishLocales([LUNA], {url: 'http://localhost/dataset.json'});
    datasetHost.bodiesByUrl.set('http://localhost/dataset.json', datasetHost.bodiesByUrl.get(DATASET_URL));

    expect(await runSync(services)).toBe('updated');
  });

  it.each(REFRESH_FAILURES)('rejects $name', async ({injectFailure, expectedError}) => {
    const services = await createSyncedServices();
    injectFailure(services);

    await expect(runSync(services)).rejects.toThrow(expectedError);
  });
});
