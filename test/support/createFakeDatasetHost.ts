import {createHash} from 'node:crypto';
import type {FakeDevice} from '../../dev/fakes/createFakeDevice';
import type {Locale} from '../../src/domain/dataset/datasetSchema';
import {createDataset} from '../fixtures/datasetFixtures';

export const MANIFEST_URL = 'https://data.example.org/manifest.json';
export const DATASET_URL = 'https://data.example.org/dataset.json';

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function createResponse(body: string, {status = 200, url = DATASET_URL, headers = {}} = {}) {
  return {status, url, headers: new Headers(headers), text: async () => body};
}

/** An in-memory static host. Its fetch is a Jest mock and opens no socket. */
export function createFakeDatasetHost(device: FakeDevice) {
  const bodiesByUrl = new Map<string, string>();

  function publishText(text: string, manifestOverrides = {}) {
    const sha256 = computeSha256(text);
    const manifest = {version: sha256.slice(0, 8), generatedAt: '2026-12-30T04:00:00Z', url: DATASET_URL, sha256};
    bodiesByUrl.set(MANIFEST_URL, JSON.stringify({...manifest, ...manifestOverrides}));
    bodiesByUrl.set(DATASET_URL, text);
  }

  return {
    manifestUrl: MANIFEST_URL,
    allowsHttp: false,
    fetch: jest.fn(async (url: string) => {
      if (!device.isOnline) {
        throw new TypeError('Network request failed');
      }
      return createResponse(bodiesByUrl.get(url) ?? '', {url, status: bodiesByUrl.has(url) ? 200 : 404});
    }),
    bodiesByUrl,
    publishText,
    publishLocales: (locales: Locale[], manifestOverrides = {}) =>
      publishText(JSON.stringify(createDataset(locales)), manifestOverrides),
  };
}
