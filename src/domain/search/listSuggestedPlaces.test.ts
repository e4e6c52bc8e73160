import {createDirectory, createLocale, moveNorth, QUEZON_CITY} from '../../../test/fixtures/datasetFixtures';
import {listSuggestedPlaces} from './listSuggestedPlaces';

const LOCALES = [
  createLocale({id: 'a', city: 'Malolos', ...moveNorth(QUEZON_CITY, 30)}),
  createLocale({id: 'b', city: 'Quezon City'}),
  createLocale({id: 'c', city: 'Laoag', ...moveNorth(QUEZON_CITY, 400)}),
  createLocale({id: 'd', city: 'Laoag', ...moveNorth(QUEZON_CITY, 401)}),
];

describe('listSuggestedPlaces', () => {
  it('lists the cities around the origin, nearest first', async () => {
    const {nearbyCities} = listSuggestedPlaces(await createDirectory(LOCALES), QUEZON_CITY);

    expect(nearbyCities.map(({name}) => name)).toEqual(['Quezon City', 'Malolos']);
  });

  it('does not repeat a nearby city as a popular place', async () => {
    const {popularPlaces} = listSuggestedPlaces(await createDirectory(LOCALES), QUEZON_CITY);

    expect(popularPlaces.map(({name}) => name)).toEqual(['Laoag', 'Philippines']);
  });

  it('lists only the largest places without an origin', async () => {
    expect(listSuggestedPlaces(await createDirectory(LOCALES), undefined)).toMatchObject({
      nearbyCities: [],
      popularPlaces: [{name: 'Laoag'}, {name: 'Malolos'}, {name: 'Philippines'}],
    });
  });
});
