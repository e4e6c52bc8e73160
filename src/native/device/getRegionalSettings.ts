import {getLocales, getTimeZone, uses24HourClock, usesMetricSystem} from 'react-native-localize';
import type {RegionalSettings} from '../../services/Device';

/** Asks the OS on each call, because Hermes keeps the zone that the process started in. */
export function getRegionalSettings(): RegionalSettings {
  return {
    timezone: getTimeZone(),
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
    languageCode: getLocales()[0]?.languageCode ?? 'en',
  };
}
