import {
  createDirectory,
  createLocale,
  createSchedule,
  moveNorth,
  QUEZON_CITY,
} from '../../../test/fixtures/datasetFixtures';
import {findNearbyLocales} from './findNearbyLocales';

const createLocaleAt = (distanceKm: number, overrides = {}) =>
  createLocale({id: String(distanceKm), ...moveNorth(QUEZON_CITY, distanceKm), ...overrides});

async function runQuery(locales, {origin = QUEZON_CITY, filter = {}} = {}) {
  const result = findNearbyLocales(await createDirectory(locales), {origin, filter, nowMs: Date.UTC(2027, 0, 8)});
  return {...result, ids: result.matches.map(({locale}) => locale.id)};
}

describe('findNearbyLocales', () => {
  it('includes a locale at 49.9 km and excludes one at 50.1 km', async () => {
    expect(await runQuery([createLocaleAt(50.1), createLocaleAt(49.9)])).toMatchObject({
      ids: ['49.9'],
      isWithinRadius: true,
    });
  });

  it('returns the nearest 20 when none is within the radius', async () => {
    const {ids, isWithinRadius} = await runQuery(Array.from({length: 25}, (_, index) => createLocaleAt(124 - index)));

    expect([ids.length, ids[0], ids.at(-1), isWithinRadius]).toEqual([20, '100', '119', false]);
  });

  it('applies the filter before the limit', async () => {
    const filipinoLocales = Array.from({length: 25}, (_, index) => createLocaleAt(index / 5));
    const englishLocale = createLocaleAt(12, {schedules: [createSchedule({language: 'English'})]});

    const {ids} = await runQuery([...filipinoLocales, englishLocale], {filter: {languages: ['English']}});

    expect(ids).toEqual(['12']);
  });

  it('does not match a language filter against a children’s service', async () => {
    const locale = createLocaleAt(1, {schedules: [createSchedule({language: 'English', audience: 'children'})]});

    expect((await runQuery([locale], {filter: {languages: ['English']}})).ids).toEqual([]);
  });

  it('lists a locale with no schedule when there is no filter', async () => {
    expect((await runQuery([createLocaleAt(1, {schedules: []})])).ids).toEqual(['1']);
  });

  it('measures across the antimeridian', async () => {
    const {matches} = await runQuery([createLocale({lat: -16.8, lon: -179.95})], {origin: {lat: -16.8, lon: 179.95}});

    expect(matches[0].distanceKm.toFixed(1)).toBe('10.6');
  });

  it('accepts latitude and longitude 0', async () => {
    const {matches} = await runQuery([createLocale({lat: 0, lon: 0.1})], {origin: {lat: 0, lon: 0}});

    expect(matches[0].distanceKm.toFixed(1)).toBe('11.1');
  });
});
