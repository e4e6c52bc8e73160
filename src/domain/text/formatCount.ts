import {formatNumber} from './formatNumber';

/** Returns for example "1 locale" or "8,677 locales". noun must have a regular English plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
