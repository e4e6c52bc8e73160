import {createDatasetHost} from './createDatasetHost';

const MANIFEST_URL = 'https://data.example.org/manifest.json';

function createHost(manifestUrl: string | undefined, isDebugBuild: boolean, devServerHost: string | null = null) {
  return createDatasetHost({manifestUrl, isDebugBuild}, {getDevServerHost: () => devServerHost});
}

it('prefers DATASET_MANIFEST_URL to the development host', () => {
  expect(createHost(MANIFEST_URL, true, '10.0.2.2').manifestUrl).toBe('https://data.example.org/manifest.json');
});

it.each([
  ['the iOS simulator', 'localhost', 'http://localhost:5173/dataset/manifest.json'],
  ['the Android emulator', '10.0.2.2', 'http://10.0.2.2:5173/dataset/manifest.json'],
  ['a phone on the LAN', '192.168.1.20', 'http://192.168.1.20:5173/dataset/manifest.json'],
  ['an embedded debug bundle', null, 'http://localhost:5173/dataset/manifest.json'],
])('addresses the development machine from %s', (_client, devServerHost, expectedUrl) => {
  expect(createHost(undefined, true, devServerHost).manifestUrl).toBe(expectedUrl);
});

it('treats the empty value in .env.example as unset', () => {
  expect(createHost('', true, 'localhost').manifestUrl).toBe('http://localhost:5173/dataset/manifest.json');
});

it('allows http only in a debug build', () => {
  expect(createHost(MANIFEST_URL, true).allowsHttp).toBe(true);
  expect(createHost(MANIFEST_URL, false).allowsHttp).toBe(false);
});
