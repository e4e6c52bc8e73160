import fc from 'fast-check';
import moment from 'moment-timezone';
import {languageArbitrary, scheduleArbitrary} from '../../../test/fixtures/arbitraries';
import {createDirectory, createLocale} from '../../../test/fixtures/datasetFixtures';
import {findNearbyLocales} from './findNearbyLocales';

const SEED = 20270108;

function createPositionArbitrary(south: number, north: number, west: number, east: number) {
  const createDegreesArbitrary = (min: number, max: number) =>
    fc.noBias(fc.integer({min: min * 1e6, max: max * 1e6})).map(microdegrees => microdegrees / 1e6);
  return fc.record({lat: createDegreesArbitrary(south, north), lon: createDegreesArbitrary(west, east)});
}

/** Dense around Manila and on both sides of the antimeridian, and sparse elsewhere. */
const positionArbitrary = fc.oneof(
  createPositionArbitrary(14, 15, 120.5, 121.5),
  createPositionArbitrary(-17, -16, 179, 180),
  createPositionArbitrary(-17, -16, -180, -179),
  createPositionArbitrary(-90, 90, -180, 180),
);

const localeArbitrary = fc.record({
  position: positionArbitrary,
  timezone: fc.constantFrom('Asia/Manila', 'Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'),
  schedules: fc.array(scheduleArbitrary, {maxLength: 4}),
});

function computeHaversineKm(from, to) {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * 6371 * Math.asin(Math.sqrt(haversine));
}

function findNearbyIdsByBruteForce(locales, {origin, language, isTodayOnly, nowMs}) {
  const hasMatchingService = ({schedules, timezone}) => {
    const localNow = moment.tz(nowMs, timezone);
    return schedules.some(
      schedule =>
        schedule.audience === 'general' &&
        (!language || [schedule.language, schedule.secondLanguage].includes(language)) &&
        (!isTodayOnly || (schedule.dayOfWeek === localNow.day() && schedule.startTime > localNow.format('HH:mm'))),
    );
  };

  const candidates = (language || isTodayOnly ? locales.filter(hasMatchingService) : locales)
    .map(locale => ({id: locale.id, distanceKm: computeHaversineKm(origin, locale)}))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const candidatesWithinRadius = candidates.filter(({distanceKm}) => distanceKm <= 50);
  return (candidatesWithinRadius.length > 0 ? candidatesWithinRadius : candidates).slice(0, 20).map(({id}) => id);
}

it('findNearbyLocales agrees with a brute-force search', async () => {
  const locales = fc
    .sample(localeArbitrary, {seed: SEED, numRuns: 600})
    .map(({position, ...fields}, index) => createLocale({id: String(index), ...position, ...fields}));
  const directory = await createDirectory(locales);

  const queryArbitrary = fc.record({
    origin: positionArbitrary,
    language: fc.option(languageArbitrary, {freq: 2}),
    isTodayOnly: fc.boolean(),
    nowMs: fc.integer({min: Date.UTC(2027, 0, 3), max: Date.UTC(2027, 0, 10)}),
  });

  fc.assert(
    fc.property(queryArbitrary, query => {
      const filter = {
        languages: query.language ? [query.language] : undefined,
        dayOffset: query.isTodayOnly ? 0 : undefined,
      };

      const {matches} = findNearbyLocales(directory, {origin: query.origin, nowMs: query.nowMs, filter});

      expect(matches.map(({locale}) => locale.id)).toEqual(findNearbyIdsByBruteForce(locales, query));
    }),
    {seed: SEED, numRuns: 400},
  );
});
