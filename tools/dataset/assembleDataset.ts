import {DATASET_SCHEMA_VERSION, type Dataset, type Locale} from '../../src/domain/dataset/datasetSchema';
import {buildOffsetTables} from './buildOffsetTables';
import {getCountryName} from './getCountryName';
import {getLatestUpdatedAt} from './getLatestUpdatedAt';
import {getOffsetYearRange} from './offsetYearRange';
import {sortByKey} from './sortByKey';

/** Adds country names and offset tables to locales. The result does not depend on their order. */
export function assembleDataset(locales: readonly Locale[]): Dataset {
  // Neighboring locales share address text and schedules, so this order compresses better than order by id.
  const sortedLocales = sortByKey(locales, ({country, region, city, id}) => [country, region, city, id].join('\n'));
  const {firstYear, lastYear} = getOffsetYearRange(getLatestUpdatedAt(locales));
  return {
    schemaVersion: DATASET_SCHEMA_VERSION,
    countryNames: Object.fromEntries(sortedLocales.map(({country}) => [country, getCountryName(country)])),
    timezones: buildOffsetTables(firstYear, lastYear),
    locales: sortedLocales,
  };
}
