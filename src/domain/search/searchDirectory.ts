import {sortByNumber} from '../collection/sortByNumber';
import type {Locale} from '../dataset/datasetSchema';
import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {findNearestIndexes} from '../geo/findNearestIndexes';
import {getDistanceKm} from '../geo/getDistanceKm';
import type {Position} from '../geo/Position';
import {getIndexedPlace, type SearchIndex} from './buildSearchIndex';
import {expandRegionCode} from './expandRegionCode';
import {MATCH_TIER} from './matchNames';
import type {Place} from './Place';
import {scoreRecords} from './scoreRecords';
import {tokenizeText} from './tokenizeText';

const MAX_PLACE_COUNT = 5;
const MAX_LOCALE_COUNT = 50;
/** No name, city, region and country have more words together. */
const MAX_QUERY_WORD_COUNT = 16;

export interface SearchResults {
  places: Place[];
  locales: Locale[];
  /** The number of matching locales, including those beyond the limit. */
  totalLocaleCount: number;
}

/** Record indexes by score. */
type TieGroups = Map<number, number[]>;

/** Returns up to maxCount items, best score first. selectItems orders the records that share a score. */
function selectBestItems<Item>(
  groups: TieGroups,
  maxCount: number,
  selectItems: (recordIndexes: number[], count: number) => Item[],
): Item[] {
  const items: Item[] = [];
  for (const [, recordIndexes] of sortByNumber([...groups], ([score]) => score)) {
    const remainingCount = maxCount - items.length;
    if (remainingCount > 0) {
      items.push(...selectItems(recordIndexes, remainingCount).slice(0, remainingCount));
    }
  }
  return items;
}

/** Tests for a region that has the name and all the locales of one of its cities, as Vienna does. */
function repeatsCity(region: Place, places: readonly Place[]): boolean {
  return places.some(
    ({id, name, localeCount}) =>
      id.startsWith(`${region.id}/`) && name === region.name && localeCount === region.localeCount,
  );
}

function orderPlaces(index: SearchIndex, recordIndexes: number[], origin: Position | undefined): Place[] {
  const places = recordIndexes.flatMap(recordIndex => getIndexedPlace(index, recordIndex)?.place ?? []);
  return sortByNumber(places, place => (origin ? getDistanceKm(origin, place.center) : -place.localeCount));
}

/** Ranks exact, prefix, word and then one-typo matches; names before cities; ties by distance from origin. */
export function searchDirectory(
  directory: LocaleDirectory,
  query: string,
  origin: Position | undefined,
): SearchResults {
  const tokens = tokenizeText(query);
  if (tokens.length === 0 || tokens.length > MAX_QUERY_WORD_COUNT) {
    return {places: [], locales: [], totalLocaleCount: 0};
  }

  const index = directory.getSearchIndex();
  const scores = scoreRecords(index, tokens);
  const expandedQuery = scores.size === 0 ? expandRegionCode(query) : undefined;
  if (expandedQuery !== undefined) {
    return searchDirectory(directory, expandedQuery, origin);
  }

  const localeGroups: TieGroups = new Map();
  const placeGroups: TieGroups = new Map();
  scores.forEach((score, recordIndex) => {
    const groups = recordIndex < index.localeCount ? localeGroups : placeGroups;
    const group = groups.get(score);
    if (group) {
      group.push(recordIndex);
    } else {
      groups.set(score, [recordIndex]);
    }
  });

  // Places are listed above locales, where a one-typo place would displace a name that was typed correctly.
  const hasNameMatch = Math.min(...localeGroups.keys(), ...placeGroups.keys()) <= MATCH_TIER.prefix;
  const listedPlaceGroups = new Map([...placeGroups].filter(([score]) => !hasNameMatch || score < MATCH_TIER.typo));
  const localeIndexes = selectBestItems(localeGroups, MAX_LOCALE_COUNT, (ties, count) =>
    origin ? findNearestIndexes(directory, origin, count, new Set(ties)) : ties,
  );
  const places = selectBestItems(listedPlaceGroups, MAX_PLACE_COUNT, ties => orderPlaces(index, ties, origin));
  return {
    places: places.filter(place => place.kind !== 'region' || !repeatsCity(place, places)),
    locales: localeIndexes.map(localeIndex => directory.getLocale(localeIndex)),
    totalLocaleCount: [...localeGroups.values()].reduce((count, group) => count + group.length, 0),
  };
}
