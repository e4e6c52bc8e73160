import {createDataset} from '../fixtures/datasetFixtures';
import {LUNA} from '../fixtures/testLocales';
import {createResponse, DATASET_URL, MANIFEST_URL} from './createFakeDatasetHost';
import {failAllWrites, type TestServices} from './createTestServices';

interface RefreshFailure {
  name: string;
  injectFailure: (services: TestServices) => unknown;
  expectedError: string;
}

export const REFRESH_FAILURES: RefreshFailure[] = [
  {
    name: 'a status other than 200',
    injectFailure: ({datasetHost}) => datasetHost.bodiesByUrl.delete(MANIFEST_URL),
    expectedError: 'returned status 404',
  },
  {
    name: 'a Wi-Fi login page with status 200',
    injectFailure: ({datasetHost}) => datasetHost.bodiesByUrl.set(MANIFEST_URL, '<html>Sign in</html>'),
    expectedError: 'JSON',
  },
  {
    name: 'a truncated body',
    injectFailure: ({datasetHost}) => {
      datasetHost.publishLocales([LUNA]);
      datasetHost.bodiesByUrl.set(DATASET_URL, '{"schemaVersion":1,"count');
    },
    expectedError: 'sha256 mismatch',
  },
  {
    name: 'a wrong checksum',
    injectFailure: ({datasetHost}) => datasetHost.publishLocales([LUNA], {sha256: '0'.repeat(64)}),
    expectedError: 'sha256 mismatch',
  },
  {
    name: 'a schema violation',
    injectFailure: ({datasetHost}) => datasetHost.publishLocales([{...LUNA, lat: 91}]),
    expectedError: '"lat"',
  },
  {
    name: 'a dataset with no locales',
    injectFailure: ({datasetHost}) => datasetHost.publishLocales([]),
    expectedError: '"locales"',
  },
  {
    name: 'a duplicate locale id',
    injectFailure: ({datasetHost}) => datasetHost.publishLocales([LUNA, LUNA]),
    expectedError: 'Duplicate locale id "luna"',
  },
  {
    name: 'a time zone with no offset table',
    injectFailure: ({datasetHost}) => datasetHost.publishLocales([{...LUNA, timezone: 'Mars/Olympus'}]),
    expectedError: 'not in timezones',
  },
  {
    name: 'a newer schemaVersion',
    injectFailure: ({datasetHost}) =>
      datasetHost.publishText(JSON.stringify({...createDataset([LUNA]), schemaVersion: 2})),
    expectedError: '"schemaVersion"',
  },
  {
    name: 'a body over 100 MB',
    injectFailure: ({datasetHost}) => {
      datasetHost.publishLocales([LUNA]);
      datasetHost.bodiesByUrl.set(DATASET_URL, ' '.repeat(100_000_001));
    },
    expectedError: 'the limit is 100000000',
  },
  {
    name: 'an http manifest URL',
    injectFailure: ({datasetHost}) => Object.assign(datasetHost, {manifestUrl: 'http://example.org/manifest.json'}),
    expectedError: 'must use https',
  },
  {
    name: 'an http dataset URL',
    injectFailure: ({datasetHost}) => datasetHost.publishLocales([LUNA], {url: 'http://example.org/dataset.json'}),
    expectedError: 'must use https',
  },
  {
    name: 'a redirect to http',
    injectFailure: ({datasetHost}) =>
      datasetHost.fetch.mockResolvedValue(createResponse('{}', {url: 'http://example.org/'})),
    expectedError: 'must use https',
  },
  {
    name: 'a sourceUrl that is not https',
    injectFailure: ({datasetHost}) => datasetHost.publishLocales([{...LUNA, sourceUrl: 'tel:555'}]),
    expectedError: '"sourceUrl"',
  },
  {
    name: 'a failed write',
    injectFailure: services => {
      services.datasetHost.publishLocales([LUNA]);
      failAllWrites(services);
    },
    expectedError: 'No space left',
  },
];
