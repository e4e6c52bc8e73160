import {createDirectory, createLocale, moveNorth, QUEZON_CITY} from '../../../test/fixtures/datasetFixtures';
import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {searchDirectory} from './searchDirectory';

/** Name, city, region and country, nearest to QUEZON_CITY first. */
const ROWS = [
  ['Templo Norte', 'Centro', 'Bulacan', 'PH'],
  ['Templo Central', 'Quezon City', 'Metro Manila', 'PH'],
  ['Hillside II', 'Quezon City', 'Metro Manila', 'PH'],
  ['Acacia', 'Parañaque', 'Metro Manila', 'PH'],
  ['Narra', 'Las Piñas', 'Metro Manila', 'PH'],
  ['Molave', 'Sta Rosa City', 'Laguna', 'PH'],
  ['Sta. Rosa', 'Santa Rosa', 'Laguna', 'PH'],
  ['Sto. Niño', 'Gen. Trias', 'Cavite', 'PH'],
  ['Santo Nino GWS', 'General Trias', 'Cavite', 'PH'],
  ['Yakal', 'Gapan', 'Nueva Ecija', 'PH'],
  ['San Jose', 'Lucban', 'Quezon', 'PH'],
  ['Kamagong', 'San Jose', 'Batangas', 'PH'],
  ['San Jose Ext.', 'Lipa', 'Batangas', 'PH'],
  ['Mt. View', 'Baguio City', 'Benguet', 'PH'],
  ['Dubay', 'Lapu-Lapu', 'Cebu', 'PH'],
  ['Talisoy', 'Lasam', 'Cagayan', 'PH'],
  ['Upper Talisay', 'Lasam', 'Cagayan', 'PH'],
  ['Talisayan', 'Lasam', 'Cagayan', 'PH'],
  ['Catar', 'Talisay', 'Cebu', 'PH'],
  ['Talisay', 'Lapu-Lapu', 'Cebu', 'PH'],
  ['Harbour', 'Kowloon', undefined, 'HK'],
  ['Sakura', 'Nagoya', 'Aichi', 'JP'],
  ["St. John's", 'Stockton', 'California', 'US'],
  ['Thameside', 'London', 'England', 'GB'],
] as const;

let directory: LocaleDirectory;

beforeAll(async () => {
  directory = await createDirectory(
    ROWS.map(([name, city, region, country], index) =>
      createLocale({id: `locale-${index}`, name, city, region, country, ...moveNorth(QUEZON_CITY, index * 20)}),
    ),
  );
});

const searchLocales = (query: string) => searchDirectory(directory, query, QUEZON_CITY).locales.map(({name}) => name);
const searchPlaces = (query: string) => searchDirectory(directory, query, QUEZON_CITY).places.map(({name}) => name);

describe('searchDirectory', () => {
  it.each([
    ['paranaque', ['Acacia']],
    ['Paran\u0303aque', ['Acacia']],
    ['LAS PINAS', ['Narra']],
    ['santa rosa', ['Sta. Rosa', 'Molave']],
    ['Sta.Rosa', ['Sta. Rosa', 'Molave']],
    ['santo nino', ['Sto. Niño', 'Santo Nino GWS']],
    ['gen trias', ['Sto. Niño', 'Santo Nino GWS']],
    ['saint johns', ["St. John's"]],
    ['mount view', ['Mt. View']],
    ['hillside 2', ['Hillside II']],
    ['lapulapu', ['Dubay', 'Talisay']],
    ['hong kong', ['Harbour']],
    ['hongkong', ['Harbour']],
    ['templo cen', ['Templo Central', 'Templo Norte']],
    ['tmplo central', ['Templo Central']],
    ['japan', ['Sakura', 'Yakal']],
    ['san jose batangas', ['San Jose Ext.', 'Kamagong']],
    ['batangas san jose', ['San Jose Ext.', 'Kamagong']],
    ['san jose batagnas', ['San Jose Ext.', 'Kamagong']],
    ['nagoya city', ['Sakura']],
    ['quezon city', ['Templo Central', 'Hillside II']],
    ['lokal ng acacia', ['Acacia']],
    ['london uk', ['Thameside']],
  ])('finds the locales for "%s"', (query, expectedNames) => {
    expect(searchLocales(query)).toEqual(expectedNames);
  });

  it.each([
    ['bagiuo', ['Baguio City']],
    ['japan', ['Japan']],
    ['USA', ['United States']],
    ['U.K.', ['United Kingdom']],
    ['Pilipinas', ['Philippines']],
    ['qc', ['Quezon City']],
    ['santa rosa', ['Sta Rosa City']],
    ['sto', ['Stockton']],
    ['san jose batangas', ['San Jose']],
  ])('finds the places for "%s"', (query, expectedNames) => {
    expect(searchPlaces(query)).toEqual(expectedNames);
  });

  it('ranks an exact name, an exact city, a prefix, a word and then a typo, whatever their distance', () => {
    expect(searchLocales('talisay')).toEqual(['Talisay', 'Catar', 'Talisayan', 'Upper Talisay', 'Talisoy']);
  });

  it('breaks a tie by distance from the origin', () => {
    const {locales} = searchDirectory(directory, 'cavite', moveNorth(QUEZON_CITY, 500));

    expect(locales.map(({name}) => name)).toEqual(['Santo Nino GWS', 'Sto. Niño']);
  });

  it('searches without an origin', () => {
    expect(searchDirectory(directory, 'cavite', undefined).totalLocaleCount).toBe(2);
  });

  it.each(['Dubai', 'Qatar'])('does not treat the unlisted place %s as a typo', query => {
    expect(searchLocales(query)).toEqual([]);
  });

  it.each([
    ['empty', ''],
    ['blank', '   '],
    ['500-character', 'a'.repeat(500)],
    ['250-word', 'a '.repeat(250)],
    ['emoji', '⛪🙏'],
    ['regular-expression', '(.*)+[^\\'],
    ['__proto__', '__proto__'],
    ['constructor', 'constructor'],
  ])('finds nothing for the %s query', (_title, query) => {
    expect(searchDirectory(directory, query, QUEZON_CITY)).toEqual({places: [], locales: [], totalLocaleCount: 0});
  });

  it('returns the nearest 5 places and 50 locales, and counts every match', async () => {
    const largeDirectory = await createDirectory(
      Array.from({length: 70}, (_, index) =>
        createLocale({id: `locale-${index}`, city: `Town ${index}`, ...moveNorth(QUEZON_CITY, (70 - index) * 20)}),
      ),
    );

    const {places, locales, totalLocaleCount} = searchDirectory(largeDirectory, 'town', QUEZON_CITY);

    expect([places.length, locales.length, totalLocaleCount]).toEqual([5, 50, 70]);
    expect([places[0]?.name, locales[0]?.id, locales[49]?.id]).toEqual(['Town 69', 'locale-69', 'locale-20']);
  });
});
