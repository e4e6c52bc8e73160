import type {Locale} from '../dataset/datasetSchema';
import {joinDefined} from '../text/joinDefined';

/**
 * Returns for example "Quezon City, Metro Manila". With countryName, it omits a city that the locale's name already
 * gives: "California, United States".
 */
export function formatLocaleArea({name, city, region}: Locale, countryName?: string): string {
  const showsCity = countryName === undefined || !name.includes(city);
  return joinDefined([...new Set([showsCity && city, region, countryName])], ', ');
}
