import {NativeModules} from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/geolocation', () => ({setRNConfiguration: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-permissions', () => ({}));

const platformModule = {computeSha256: jest.fn(), getDevServerHost: jest.fn(), isMapAvailable: jest.fn()};

// The specs look their modules up at import time, so the import follows the registration.
Object.assign(NativeModules, {DaloNotifier: {}, DaloPlatform: platformModule});
const {createNativeServices} = jest.requireActual<typeof import('./createNativeServices')>('./createNativeServices');

it('provides the map when the platform can show one', () => {
  platformModule.isMapAvailable.mockReturnValue(true);

  expect(createNativeServices().MapSurface).toBeDefined();
});

it('provides no map in an Android build with no Google Maps key', () => {
  platformModule.isMapAvailable.mockReturnValue(false);

  expect(createNativeServices().MapSurface).toBeUndefined();
});

it('hashes text in the native module', async () => {
  platformModule.computeSha256.mockImplementation(async text => `digest of ${text}`);

  await expect(createNativeServices().computeSha256('abc')).resolves.toBe('digest of abc');
});
