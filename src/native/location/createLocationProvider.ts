import type {LocationProvider} from '../../services/LocationProvider';
import {createFixGetter} from './createFixGetter';
import {checkLocationPermission, requestLocationPermission} from './locationPermission';

export function createLocationProvider(): LocationProvider {
  return {
    checkPermission: checkLocationPermission,
    requestPermission: requestLocationPermission,
    getFix: createFixGetter(),
  };
}
