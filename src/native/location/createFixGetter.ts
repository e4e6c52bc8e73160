import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationFix, LocationProvider} from '../../services/LocationProvider';
import {requestFix, type FixRequest, type FixResult} from './requestFix';

const MAX_CACHED_FIX_AGE_MS = 60_000;
const IOS_RETRY_COUNT = 2;
const IOS_RETRY_DELAY_MS = 1_500;

const NETWORK_REQUEST: FixRequest = {enableHighAccuracy: false, timeoutMs: 10_000, maxAgeMs: MAX_CACHED_FIX_AGE_MS};
const GPS_REQUEST: FixRequest = {enableHighAccuracy: true, timeoutMs: 45_000, maxAgeMs: MAX_CACHED_FIX_AGE_MS};
/** Low accuracy is 100 m on iOS, for which Core Location turns GPS on when it has no other source. */
const IOS_REQUEST: FixRequest = {...GPS_REQUEST, enableHighAccuracy: false};
const LAST_KNOWN_OPTIONS = {timeoutMs: 500, maxAgeMs: Number.MAX_SAFE_INTEGER};

function hasNewFix(result: FixResult): boolean {
  return result.status === 'success' && Date.now() - result.fix.timestampMs <= MAX_CACHED_FIX_AGE_MS;
}

function findNewestFix(results: FixResult[]): LocationFix | undefined {
  const fixes = results.flatMap(result => (result.status === 'success' ? [result.fix] : []));
  return fixes.sort((first, second) => second.timestampMs - first.timestampMs)[0];
}

/** The network provider needs data and GPS needs open sky, so both run and the first new fix ends the wait. */
function requestAndroidFixes(): Promise<FixResult[]> {
  const requests = [NETWORK_REQUEST, GPS_REQUEST].map(requestFix);

  return Promise.race(
    requests.map(async request => {
      const result = await request;
      return hasNewFix(result) ? [result] : Promise.all(requests);
    }),
  );
}

/** Core Location often answers first with a cached fix of any age, or with a transient "location unknown" error. */
async function requestIosFixes(retryCount: number): Promise<FixResult[]> {
  const result = await requestFix(IOS_REQUEST);
  if (hasNewFix(result) || result.status === 'failed' || retryCount === 0) {
    return [result];
  }

  await new Promise<void>(resolve => setTimeout(resolve, IOS_RETRY_DELAY_MS));
  return [result, ...(await requestIosFixes(retryCount - 1))];
}

/** Android keeps one cached fix per provider. */
function requestLastKnownFixes(): Promise<FixResult[]> {
  const requests = Platform.OS === 'android' ? [NETWORK_REQUEST, GPS_REQUEST] : [IOS_REQUEST];
  return Promise.all(requests.map(request => requestFix({...request, ...LAST_KNOWN_OPTIONS})));
}

async function getFix(): Promise<LocationFix | undefined> {
  const results = await (Platform.OS === 'android' ? requestAndroidFixes() : requestIosFixes(IOS_RETRY_COUNT));
  const lastKnownResults = results.some(hasNewFix) ? [] : await requestLastKnownFixes();
  return findNewestFix([...results, ...lastKnownResults]);
}

export function createFixGetter(): LocationProvider['getFix'] {
  Geolocation.setRNConfiguration({
    // On iOS the library's own permission request never settles once the user has decided.
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return getFix;
}
