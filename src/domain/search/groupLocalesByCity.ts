import {forEachInBatches} from '../collection/forEachInBatches';
import {groupItems, type Group} from '../collection/groupItems';
import type {Locale} from '../dataset/datasetSchema';
import {getDistanceKm} from '../geo/getDistanceKm';
import {isWithinEditDistance} from './isWithinEditDistance';

const BATCH_SIZE = 10;
const MAX_MERGE_DISTANCE_KM = 10;
const MIN_MISSPELLED_KEY_LENGTH = 6;
/** Neighboring regions can have distinct towns of one name, so only a much smaller group counts as misfiled. */
const MIN_MISFILED_SIZE_RATIO = 5;

/** A locale with the identifiers of its region and city. */
export interface PlaceMember {
  locale: Locale;
  localeIndex: number;
  regionId: string;
  /** Empty when the locale's city field does not name a city. */
  cityKey: string;
}

type City = Group<PlaceMember>;

function areAdjacent(first: City, second: City): boolean {
  return first.some(({locale}) => second.some(member => getDistanceKm(locale, member.locale) <= MAX_MERGE_DISTANCE_KM));
}

function isMisspelling([{cityKey}]: City, [largerCityMember]: City): boolean {
  return (
    cityKey.length >= MIN_MISSPELLED_KEY_LENGTH &&
    cityKey[0] === largerCityMember.cityKey[0] &&
    isWithinEditDistance(cityKey, largerCityMember.cityKey, 1)
  );
}

function isMisfiled(city: City, largerCity: City): boolean {
  return largerCity.length >= city.length * MIN_MISFILED_SIZE_RATIO;
}

/** Merges each of cities into a larger, adjacent one of which it is a duplicate. */
function mergeDuplicates(cities: City[], isDuplicate: (city: City, largerCity: City) => boolean): City[] {
  const mergedCities: City[] = [];
  for (const city of cities.sort((first, second) => second.length - first.length)) {
    const target = mergedCities.find(largerCity => isDuplicate(city, largerCity) && areAdjacent(city, largerCity));
    if (target) {
      target.push(...city);
    } else {
      mergedCities.push(city);
    }
  }
  return mergedCities;
}

/**
 * Groups members by city. Merges a city's misspellings, and its border locales that are filed under the next region.
 * The first member of a group has the prevailing regionId and cityKey.
 */
export async function groupLocalesByCity(members: readonly PlaceMember[]): Promise<City[]> {
  const cities: City[] = [];
  const addRegionCities = (regionMembers: PlaceMember[]) => {
    cities.push(...mergeDuplicates([...groupItems(regionMembers, ({cityKey}) => cityKey).values()], isMisspelling));
  };
  await forEachInBatches([...groupItems(members, ({regionId}) => regionId).values()], addRegionCities, BATCH_SIZE);

  return [...groupItems(cities, city => city[0].cityKey).values()].flatMap(namesakes =>
    mergeDuplicates(namesakes, isMisfiled),
  );
}
