import {Platform} from 'react-native';
import {checkLocationPermission, requestLocationPermission} from './locationPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const {checkMultiple, requestMultiple} =
  jest.requireMock<Record<'checkMultiple' | 'requestMultiple', jest.Mock>>('react-native-permissions');

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('maps the library status %s to %s', async (status, expectedPermission) => {
    checkMultiple.mockResolvedValue({[WHEN_IN_USE]: status});

    await expect(checkLocationPermission()).resolves.toBe(expectedPermission);
  });

  it('requests only when-in-use access', async () => {
    await requestLocationPermission();

    expect(requestMultiple).toHaveBeenLastCalledWith([WHEN_IN_USE]);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('requests precise and approximate location together', async () => {
    await requestLocationPermission();

    expect(requestMultiple).toHaveBeenLastCalledWith([FINE, COARSE]);
  });

  it('accepts approximate location', async () => {
    requestMultiple.mockResolvedValue({[FINE]: 'blocked', [COARSE]: 'granted'});

    await expect(requestLocationPermission()).resolves.toBe('granted');
  });

  it.each(['denied', 'blocked'])('reports a %s request as denied', async status => {
    requestMultiple.mockResolvedValue({[FINE]: status, [COARSE]: status});

    await expect(requestLocationPermission()).resolves.toBe('denied');
  });
});
