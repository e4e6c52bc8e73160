import type {Dataset} from '../../src/domain/dataset/datasetSchema';
import {getDistanceKm} from '../../src/domain/geo/getDistanceKm';
import {sortSchedules} from '../../src/domain/schedule/weeklyOrder';
import {QUEZON_CITY} from '../fakes/createFakeLocation';

/** Removes the week's first service from the locale nearest the default position, and the second nearest locale. */
export function createUpdatedDataset(dataset: Dataset): Dataset {
  const [nearestLocale, secondNearestLocale] = dataset.locales.toSorted(
    (first, second) => getDistanceKm(QUEZON_CITY, first) - getDistanceKm(QUEZON_CITY, second),
  );

  const locales = dataset.locales
    .filter(locale => locale !== secondNearestLocale)
    .map(locale =>
      locale === nearestLocale ? {...locale, schedules: sortSchedules(locale.schedules).slice(1)} : locale,
    );
  return {...dataset, locales};
}
