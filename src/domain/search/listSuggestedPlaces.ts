import {sortByNumber} from '../collection/sortByNumber';
import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {getDistanceKm, KM_PER_LATITUDE_DEGREE} from '../geo/getDistanceKm';
import type {Position} from '../geo/Position';
import type {Place} from './Place';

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
  // The latitude rules out most cities at a fraction of the cost of a distance.
  const citiesInRadius = cities
    .filter(({center}) => Math.abs(center.lat - origin.lat) * KM_PER_LATITUDE_DEGREE <= NEARBY_CITY_RADIUS_KM)
    .filter(city => getCityDistanceKm(city) <= NEARBY_CITY_RADIUS_KM);
  return sortByNumber(citiesInRadius, getCityDistanceKm).slice(0, NEARBY_CITY_COUNT);
}

/** Returns the places to offer before the user types a query. */
export function listSuggestedPlaces(directory: LocaleDirectory, origin: Position | undefined): SuggestedPlaces {
  const places = directory.getSearchIndex().places.map(({place}) => place);
  const cities = places.filter(({kind}) => kind === 'city');
  const countries = places.filter(({kind}) => kind === 'country');
  const nearbyCities = origin ? listNearbyCities(cities, origin) : [];
  const popularCities = cities
    .slice(0, POPULAR_CITY_COUNT + NEARBY_CITY_COUNT)
    .filter(city => !nearbyCities.includes(city))
    .slice(0, POPULAR_CITY_COUNT);
  return {nearbyCities, popularPlaces: [...popularCities, ...countries].slice(0, POPULAR_PLACE_COUNT)};
}
