import {Platform} from 'react-native';
import {checkMultiple, PERMISSIONS, requestMultiple, type Permission} from 'react-native-permissions';
import type {LocationPermission} from '../../services/LocationProvider';

/** Android requires both in one request, and grants only the coarse one when the user picks approximate location. */
function getPlatformPermissions(): Permission[] {
  return Platform.OS === 'android'
    ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
}

export async function checkLocationPermission(): Promise<LocationPermission> {
  const statuses = Object.values(await checkMultiple(getPlatformPermissions()));
  if (statuses.includes('granted')) {
    return 'granted';
  }
  // In react-native-permissions, denied means that the permission can still be requested.
  return statuses.includes('denied') ? 'undetermined' : 'denied';
}

export async function requestLocationPermission(): Promise<'granted' | 'denied'> {
  const statuses = Object.values(await requestMultiple(getPlatformPermissions()));
  return statuses.includes('granted') ? 'granted' : 'denied';
}
