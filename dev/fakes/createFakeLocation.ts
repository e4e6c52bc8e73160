import type {Position} from '../../src/domain/geo/Position';
import type {Device} from '../../src/services/Device';
import type {LocationPermission, LocationProvider} from '../../src/services/LocationProvider';

export const QUEZON_CITY: Position = {lat: 14.6565, lon: 121.0497};

export interface FakeLocation extends LocationProvider {
  permission: LocationPermission;
  /** The user's answer to the system prompt. */
  promptResult: 'granted' | 'denied';
  /** Undefined when there is no fix. */
  position: Position | undefined;
  accuracyM: number;
  fixAgeMs: number;
}

export function createFakeLocation(device: Device): FakeLocation {
  const location: FakeLocation = {
    permission: 'undetermined',
    promptResult: 'granted',
    position: QUEZON_CITY,
    accuracyM: 15,
    fixAgeMs: 0,
    checkPermission: () => Promise.resolve(location.permission),
    requestPermission() {
      const permission = location.permission === 'undetermined' ? location.promptResult : location.permission;
      location.permission = permission;
      return Promise.resolve(permission);
    },
    getFix() {
      const {position, accuracyM, fixAgeMs} = location;
      return Promise.resolve(position && {position, accuracyM, timestampMs: device.getNowMs() - fixAgeMs});
    },
  };
  return location;
}
