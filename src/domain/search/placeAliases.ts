import {splitList} from './splitList';

/** Other English, Filipino and local names, by country code. */
const COUNTRY_ALIASES: Readonly<Record<string, string>> = {
  AE: 'UAE, Emirates',
  AU: 'Australya, Aussie',
  BR: 'Brasil',
  CD: 'DRC, DR Congo, Congo',
  CH: 'Swisa',
  CN: 'Tsina',
  CZ: 'Czechia, Czech Republic',
  DE: 'Alemanya, Deutschland',
  EG: 'Ehipto',
  ES: 'Espanya, España',
  FR: 'Pransiya, Pransya',
  GB: 'UK, Britain, Great Britain, Britanya',
  GR: 'Gresya',
  HK: 'HK, Hong Kong',
  IT: 'Italya, Italia',
  JP: 'Nippon, Bansang Hapon',
  KR: 'Korea, South Korea, Timog Korea, SoKor',
  MO: 'Macau, Macao',
  MX: 'Mehiko',
  NL: 'Netherlands, Holland, Olanda',
  NZ: 'NZ',
  PG: 'PNG',
  PH: 'Pilipinas, Pinas, Filipinas, PH, Phils',
  RU: 'Rusya',
  SA: 'KSA, Saudi',
  SZ: 'Eswatini, Swaziland',
  TL: 'East Timor, Timor-Leste',
  TR: 'Turkey, Türkiye',
  US: 'USA, US, America, Amerika, United States, United States of America, Estados Unidos, States',
};

/** Other names of regions and cities, by country code and base key. */
const LOCAL_ALIASES: Readonly<Record<string, string>> = {
  'AT/vienna': 'Wien',
  'AU/newsouthwales': 'NSW',
  'AU/queensland': 'QLD',
  'CA/britishcolumbia': 'BC',
  'DE/cologne': 'Köln',
  'DE/munich': 'München',
  'GB/england': 'Inglatera',
  'IT/milan': 'Milano',
  'IT/rome': 'Roma',
  'MY/kualalumpur': 'KL',
  'PH/cagayandeoro': 'CDO',
  'PH/camarinesnorte': 'CamNorte',
  'PH/camarinessur': 'CamSur',
  'PH/cotabato': 'North Cotabato',
  'PH/dasmarinas': 'Dasma',
  'PH/davaodeoro': 'Compostela Valley',
  'PH/generalsantos': 'GenSan',
  'PH/generaltrias': 'GenTri',
  'PH/launion': 'Elyu',
  'PH/manila': 'Maynila, MNL',
  'PH/metromanila': 'Metro Manila, NCR, National Capital Region, Kalakhang Maynila',
  'PH/mountain': 'Mt. Province',
  'PH/occidentalmindoro': 'Mindoro Occidental',
  'PH/orientalmindoro': 'Mindoro Oriental',
  'PH/sanjosedelmonte': 'SJDM',
  'PH/taguig': 'BGC',
  'US/california': 'Cali',
  'US/districtcolumbia': 'DC, Washington DC',
  'US/lasvegas': 'Vegas',
  'US/losangeles': 'LA',
  'US/newjersey': 'NJ',
  'US/sanfrancisco': 'SF, Bay Area',
};

/** Aliases of a place whose base key other places of the country share, by place id. */
const ALIASES_BY_PLACE_ID: Readonly<Record<string, string>> = {
  'PH/metromanila/quezon': 'QC, Kyusi',
  'US/newyork': 'NY',
  'US/newyork/newyork': 'NYC',
};

/** placeId is a country code, followed by the base keys of the region and the city where they apply. */
export function listPlaceAliases(placeId: string): string[] {
  const [countryCode, ...baseKeys] = placeId.split('/');
  const aliases =
    COUNTRY_ALIASES[placeId] ?? ALIASES_BY_PLACE_ID[placeId] ?? LOCAL_ALIASES[`${countryCode}/${baseKeys.at(-1)}`];
  return aliases === undefined ? [] : splitList(aliases);
}
