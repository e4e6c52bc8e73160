import moment from 'moment-timezone';
import type {OffsetTable} from '../../src/domain/dataset/datasetSchema';

function buildOffsetTable(timezone: string, startMs: number, endMs: number): OffsetTable {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new Error(`moment-timezone has no zone "${timezone}"`);
  }
  // moment-timezone counts minutes west of Greenwich. Subtracting from 0 avoids a negative zero.
  const getOffsetMin = (timestampMs: number) => 0 - zone.utcOffset(timestampMs);

  return {
    initialOffsetMin: getOffsetMin(startMs),
    transitions: zone.untils
      .filter(transitionMs => transitionMs > startMs && transitionMs < endMs)
      .map(transitionMs => [transitionMs, getOffsetMin(transitionMs)]),
  };
}

/** Returns an offset table for every IANA zone and alias, from the start of firstYear to the end of lastYear. */
export function buildOffsetTables(firstYear: number, lastYear: number): Record<string, OffsetTable> {
  const startMs = Date.UTC(firstYear, 0, 1);
  const endMs = Date.UTC(lastYear + 1, 0, 1);
  return Object.fromEntries(moment.tz.names().map(timezone => [timezone, buildOffsetTable(timezone, startMs, endMs)]));
}
