import Geolocation from '@react-native-community/geolocation';
import type {LocationFix} from '../../services/LocationProvider';

const WATCHDOG_MARGIN_MS = 2_000;
const POSITION_UNAVAILABLE_CODE = 2;

export interface FixRequest {
  /** On Android, true selects the GPS provider and false the network provider. */
  enableHighAccuracy: boolean;
  timeoutMs: number;
  maxAgeMs: number;
}

export type FixResult = {status: 'success'; fix: LocationFix} | {status: 'unavailable'} | {status: 'failed'};

/** Makes one native request. Always settles, although Android calls neither callback after a SecurityException. */
export function requestFix({enableHighAccuracy, timeoutMs, maxAgeMs}: FixRequest): Promise<FixResult> {
  return new Promise(resolve => {
    const watchdogId = setTimeout(() => resolve({status: 'failed'}), timeoutMs + WATCHDOG_MARGIN_MS);
    const settleRequest = (result: FixResult) => {
      clearTimeout(watchdogId);
      resolve(result);
    };

    Geolocation.getCurrentPosition(
      ({coords, timestamp}) => {
        const position = {lat: coords.latitude, lon: coords.longitude};
        settleRequest({status: 'success', fix: {position, accuracyM: coords.accuracy, timestampMs: timestamp}});
      },
      ({code}) => settleRequest({status: code === POSITION_UNAVAILABLE_CODE ? 'unavailable' : 'failed'}),
      {enableHighAccuracy, timeout: timeoutMs, maximumAge: maxAgeMs, distanceFilter: 0},
    );
  });
}
