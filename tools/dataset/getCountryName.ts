import {feature} from '@rapideditor/country-coder';

/** Replaces country-coder's name where that is the formal one. */
const SHORT_NAMES: Partial<Record<string, string>> = {
  BS: 'Bahamas',
  CN: 'China',
  CY: 'Cyprus',
  DK: 'Denmark',
  FM: 'Micronesia',
  GG: 'Guernsey',
  GM: 'Gambia',
  IE: 'Ireland',
  JE: 'Jersey',
  NL: 'Netherlands',
  SH: 'Saint Helena',
  TL: 'Timor-Leste',
  US: 'United States',
  VI: 'U.S. Virgin Islands',
};

/** Returns a country's short English name. Intl.DisplayNames would make the dataset hash depend on the Node version. */
export function getCountryName(countryCode: string): string {
  const name = SHORT_NAMES[countryCode] ?? feature(countryCode)?.properties.nameEn;
  if (name === undefined) {
    throw new Error(`No name for countryCode "${countryCode}"`);
  }
  return name;
}
