import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {getDistanceKm} from '../geo/getDistanceKm';
import type {Position} from '../geo/Position';
import {groupItems} from './groupItems';
import type {Place} from './Place';
import {sortByNumber} from './sortByNumber';

const NEARBY_CITY_COUNT = 3;
const NEARBY_CITY_RADIUS_KM = 150;
const POPULAR_CITY_COUNT = 2;
const POPULAR_PLACE_COUNT = 6;

export interface SuggestedPlaces {
  /** Nearest first. Empty without an origin, or when no city is within NEARBY_CITY_RADIUS_KM. */
  nearbyCities: Place[];
  /** The cities, then the countries, with the most locales. Repeats none of nearbyCities. */
  popularPlaces: Place[];
}

function listNearbyCities(cities: Place[], origin: Position): Place[] {
  const getCityDistanceKm = ({center}: Place) => getDistanceKm(origin, center);
  const citiesInRadius = cities.filter(city => getCityDistanceKm(city) <= NEARBY_CITY_RADIUS_KM);
  return sortByNumber(citiesInRadius, getCityDistanceKm).slice(0, NEARBY_CITY_COUNT);
}

function listLargestPlaces(places: Place[], count: number): Place[] {
  return sortByNumber(places, ({localeCount}) => -localeCount).slice(0, count);
}

/** Returns the places to offer before the user types a query. */
export function listSuggestedPlaces(directory: LocaleDirectory, origin: Position | undefined): SuggestedPlaces {
  const places = directory.getSearchIndex().places.map(({place}) => place);
  const placesByKind = groupItems(places, ({kind}) => kind);
  const cities = placesByKind.get('city') ?? [];
  const nearbyCities = origin ? listNearbyCities(cities, origin) : [];
  const otherCities = cities.filter(city => !nearbyCities.includes(city));
  const popularCities = listLargestPlaces(otherCities, POPULAR_CITY_COUNT);
  const popularCountries = listLargestPlaces(
    placesByKind.get('country') ?? [],
    POPULAR_PLACE_COUNT - popularCities.length,
  );
  return {nearbyCities, popularPlaces: [...popularCities, ...popularCountries]};
}
