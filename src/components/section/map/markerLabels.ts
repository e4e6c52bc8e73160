import {formatNumber} from '../../../domain/text/formatNumber';

export const USER_POSITION_LABEL = 'Your location';

export function getClusterLabel(localeCount: number): string {
  return `Group of ${formatNumber(localeCount)} locales`;
}
