import {forEachInBatches, yieldToEventLoop} from '../collection/forEachInBatches';
import {findLargestGroup, groupItems, type Group} from '../collection/groupItems';
import type {Dataset, Locale} from '../dataset/datasetSchema';
import {getEnclosingBounds} from '../geo/getEnclosingBounds';
import {groupLocalesByCity, type PlaceMember} from './groupLocalesByCity';
import type {Place, PlaceKind} from './Place';
import {listPlaceAliases} from './placeAliases';
import {findCenter, removeOutliers} from './placeGeometry';
import {getBaseKey} from './searchKeys';

const MEMBER_BATCH_SIZE = 300;
const PLACE_BATCH_SIZES = {country: 10, region: 10, city: 200};
const MIN_RADIUS_KM = {region: 150, city: 30};

export interface PlaceEntry {
  place: Place;
  /** Every spelling and alias. */
  names: string[];
  localeIndexes: number[];
}

function createMember(locale: Locale, localeIndex: number): PlaceMember {
  const regionId = `${locale.country}/${getBaseKey(locale.region ?? '')}`;
  const parentAliases = [...listPlaceAliases(locale.country), ...listPlaceAliases(regionId)];
  const hasCity = !parentAliases.includes(locale.city);
  return {locale, localeIndex, regionId, cityKey: hasCity ? getBaseKey(locale.city) : ''};
}

function createEntry(kind: PlaceKind, members: Group<PlaceMember>, countryNames: Dataset['countryNames']): PlaceEntry {
  const [{locale: firstLocale, regionId, cityKey}] = members;
  const countryCode = firstLocale.country;
  const countryName = countryNames[countryCode] ?? countryCode;
  const id = {country: countryCode, region: regionId, city: `${regionId}/${cityKey}`}[kind];
  const locales = members.map(({locale}) => locale);
  const spellings = kind === 'country' ? [countryName] : locales.map(locale => locale[kind] ?? '');
  const [name] = findLargestGroup(spellings, spelling => spelling);
  const center = findCenter(locales);
  // The dataset builder rejects a pin outside its country, so a country has no outliers.
  const bounds = getEnclosingBounds(
    kind === 'country' ? locales : removeOutliers(locales, center, MIN_RADIUS_KM[kind]),
  );
  const region = kind === 'city' ? firstLocale.region : undefined;

  return {
    place: {id, kind, name, region, countryCode, countryName, localeCount: members.length, center, bounds},
    names: [...new Set([...spellings, ...listPlaceAliases(id)])],
    localeIndexes: members.map(({localeIndex}) => localeIndex),
  };
}

/** Derives the countries, regions and cities of a dataset from its locales, the largest of each kind first. */
export async function buildPlaces({
  locales,
  countryNames,
}: Pick<Dataset, 'locales' | 'countryNames'>): Promise<PlaceEntry[]> {
  const members: PlaceMember[] = [];
  await forEachInBatches(locales, (locale, index) => members.push(createMember(locale, index)), MEMBER_BATCH_SIZE);

  const entries: PlaceEntry[] = [];
  const addEntries = async (kind: PlaceKind, groups: Iterable<Group<PlaceMember>>) => {
    await yieldToEventLoop();
    await forEachInBatches(
      [...groups].sort((first, second) => second.length - first.length),
      group => entries.push(createEntry(kind, group, countryNames)),
      PLACE_BATCH_SIZES[kind],
    );
  };
  const regionMembers = members.filter(({locale}) => locale.region !== undefined);
  await addEntries('country', groupItems(members, ({locale}) => locale.country).values());
  await addEntries('region', groupItems(regionMembers, ({regionId}) => regionId).values());
  await addEntries('city', await groupLocalesByCity(members.filter(({cityKey}) => cityKey !== '')));
  return entries;
}
