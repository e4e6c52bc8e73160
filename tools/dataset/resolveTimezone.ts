import {iso1A2Code, iso1A2Codes} from '@rapideditor/country-coder';
import {find as findTimezones} from 'geo-tz/all';
import moment from 'moment-timezone';
import type {Position} from '../../src/domain/geo/Position';
import type {BuildLog} from './BuildLog';
import {formatCellMessage, type CsvRow} from './csv/CsvRow';

interface LocaleLocation extends Position {
  country: string;
  timezone?: string;
}

/** Returns the stated timezone, or the one at the coordinates. Logs an error and returns undefined when in doubt. */
export function resolveTimezone(row: CsvRow, location: LocaleLocation, log: BuildLog): string | undefined {
  const {lat, lon, country, timezone: statedZone} = location;
  const coordinates = `lat ${lat}, lon ${lon}`;
  // geo-tz returns an Etc zone beyond territorial waters.
  const zones = findTimezones(lat, lon).filter(zone => !zone.startsWith('Etc/'));

  if (statedZone !== undefined) {
    if (!zones.includes(statedZone)) {
      const message = `overrides the zone at ${coordinates}, which is ${zones.join(' or ') || 'at sea'}`;
      log.warnings.push(formatCellMessage(row, 'timezone', message));
    }
    return statedZone;
  }

  if (zones.length === 0 || !iso1A2Codes([lon, lat]).includes(country)) {
    const actualCountry = zones.length > 0 && iso1A2Code([lon, lat], {level: 'territory'});
    const message = `${coordinates} is outside the country (${actualCountry ? `in ${actualCountry}` : 'at sea'})`;
    log.errors.push(formatCellMessage(row, 'country', `${message}; correct the row or, at a border, set timezone`));
    return undefined;
  }

  const [zone, ...otherZones] = zones;
  if (zone === undefined || otherZones.length > 0) {
    log.errors.push(formatCellMessage(row, 'timezone', `${coordinates} is in ${zones.join(' and ')}; set one of them`));
    return undefined;
  }
  // zonesForCountry returns null for Kosovo.
  if (!moment.tz.zonesForCountry(country)?.includes(zone)) {
    const message = `${coordinates} is in ${zone}, a zone of another country; set timezone to confirm or override it`;
    log.warnings.push(formatCellMessage(row, 'country', message));
  }
  return zone;
}
