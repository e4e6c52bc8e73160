import {formatNumber} from '../text/formatNumber';

const KM_PER_MILE = 1.609344;

export interface DistanceText {
  /** For example "11,142.6". */
  value: string;
  unit: 'km' | 'mi';
}

export function formatDistanceParts(distanceKm: number, usesMetricSystem: boolean): DistanceText {
  if (usesMetricSystem) {
    return {value: formatNumber(distanceKm, 1), unit: 'km'};
  }
  return {value: formatNumber(distanceKm / KM_PER_MILE, 1), unit: 'mi'};
}

/** Returns for example "0.8 km" or "0.5 mi". */
export function formatDistance(distanceKm: number, usesMetricSystem: boolean): string {
  const {value, unit} = formatDistanceParts(distanceKm, usesMetricSystem);
  return `${value} ${unit}`;
}

/** Returns a search radius in whole units, for example "50 km" or "31 mi". */
export function formatRadius(radiusKm: number, usesMetricSystem: boolean): string {
  return usesMetricSystem ? `${formatNumber(radiusKm)} km` : `${formatNumber(radiusKm / KM_PER_MILE)} mi`;
}
