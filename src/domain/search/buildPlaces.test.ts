import {createDataset, createLocale} from '../../../test/fixtures/datasetFixtures';
import type {Locale} from '../dataset/datasetSchema';
import {buildPlaces} from './buildPlaces';
import type {PlaceKind} from './Place';

async function listPlaces(kind: PlaceKind, overrides: Partial<Locale>[]) {
  const entries = await buildPlaces(createDataset(overrides.map(locale => createLocale(locale))));
  return entries.map(({place}) => place).filter(place => place.kind === kind);
}

describe('buildPlaces', () => {
  it('merges the spellings of a city under the most common one', async () => {
    const cities = await listPlaces('city', [{city: 'Sta Rosa City'}, {city: 'Santa Rosa'}, {city: 'Santa Rosa'}]);

    expect(cities).toMatchObject([{name: 'Santa Rosa', localeCount: 3}]);
  });

  it('merges a misspelling of a city', async () => {
    const cities = await listPlaces('city', [{city: 'Legaspi'}, {city: 'Legazpi'}, {city: 'Legazpi'}]);

    expect(cities).toMatchObject([{name: 'Legazpi', localeCount: 3}]);
  });

  it('keeps cities of one name in different regions apart', async () => {
    const cities = await listPlaces('city', [
      {city: 'Santa Rosa', region: 'Laguna'},
      {city: 'Santa Rosa', region: 'Nueva Ecija'},
    ]);

    expect(cities.map(({id}) => id)).toEqual(['PH/laguna/santarosa', 'PH/nuevaecija/santarosa']);
  });

  it('merges a border locale that is filed under the next region', async () => {
    const cities = await listPlaces('city', [{region: 'Rizal'}, {}, {}, {}, {}, {}]);

    expect(cities).toMatchObject([{name: 'Quezon City', region: 'Metro Manila', localeCount: 6}]);
  });

  it('makes no city of a field that names the country', async () => {
    expect(await listPlaces('city', [{city: 'Pilipinas'}])).toEqual([]);
  });

  it('leaves a misplaced pin out of the bounds of a city', async () => {
    const [city] = await listPlaces('city', [
      {lat: 7.1, lon: 125.6},
      {lat: 14.6, lon: 121.1},
      {lat: 14.7, lon: 121.2},
    ]);

    expect(city?.bounds).toEqual({south: 14.6, west: 121.1, north: 14.7, east: 121.2});
  });

  it('centers a country on its densest cluster of locales', async () => {
    const [country] = await listPlaces('country', [
      {lat: 40.7, lon: -74},
      {lat: 34.1, lon: -118.1},
      {lat: 34.2, lon: -118.2},
      {lat: 34.3, lon: -118.3},
    ]);

    expect(country?.center).toEqual({lat: 34.2, lon: -118.2});
  });

  it('extends bounds across the antimeridian', async () => {
    const [country] = await listPlaces('country', [
      {lat: -16, lon: -179},
      {lat: -18, lon: 178},
    ]);

    expect(country?.bounds).toEqual({south: -18, west: 178, north: -16, east: 181});
  });
});
