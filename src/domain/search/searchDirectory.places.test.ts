import {createDirectory, createLocale, moveNorth, QUEZON_CITY} from '../../../test/fixtures/datasetFixtures';
import {searchDirectory} from './searchDirectory';

describe('searchDirectory', () => {
  it.each(['houston tx', 'Houston, TX'])('reads the region code in "%s"', async query => {
    const directory = await createDirectory([createLocale({city: 'Houston', region: 'Texas', country: 'US'})]);

    expect(searchDirectory(directory, query, undefined).places).toMatchObject([{name: 'Houston'}]);
  });

  it('lists a city once when its region has the same name and locales', async () => {
    const directory = await createDirectory([createLocale({city: 'Vienna', region: 'Vienna', country: 'AT'})]);

    expect(searchDirectory(directory, 'vienna', undefined).places).toMatchObject([{kind: 'city'}]);
  });

  it('does not list a region again as the city of one of its many locales', async () => {
    const locales = Array.from({length: 60}, (_, index) =>
      createLocale({id: String(index), ...moveNorth(QUEZON_CITY, 5)}),
    );
    const directory = await createDirectory([...locales, createLocale({city: 'Metro Manila'})]);

    expect(searchDirectory(directory, 'metro manila', QUEZON_CITY).places).toMatchObject([{kind: 'region'}]);
  });
});
