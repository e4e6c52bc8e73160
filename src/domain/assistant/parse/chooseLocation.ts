import {sortByNumber} from '../../collection/sortByNumber';
import type {Locale} from '../../dataset/datasetSchema';
import type {LocaleDirectory} from '../../dataset/LocaleDirectory';
import {NEARBY_RADIUS_KM} from '../../geo/findNearbyLocales';
import {getDistanceKm} from '../../geo/getDistanceKm';
import type {Position} from '../../geo/Position';
import type {IndexedPlace} from '../../search/buildSearchIndex';
import {joinTerms} from '../../search/searchKeys';
import {tokenizeText} from '../../search/tokenizeText';
import type {AssistantContext} from '../AssistantContext';
import type {QueryLocation} from '../AssistantQuery';
import type {NameCandidates} from './NameCandidates';
import {formatName, type Phrase} from './Phrase';

/** A place is what its name means when it has this many times the locales of any namesake. */
const DOMINANT_SIZE_RATIO = 2;

/** How a question uses a name. */
export interface NameUsage {
  /** True for "lokal ng Pasig" and "Pasig schedule", which mean the locale and not the city. */
  prefersLocale: boolean;
  /** True for "near Pasig". */
  isVicinity: boolean;
  /** True for "nearest locale in Cubao", where a locale's name stands for its neighborhood. */
  isStartingPoint: boolean;
}

function isNearby(origin: Position | undefined, position: Position): boolean {
  return origin !== undefined && getDistanceKm(origin, position) <= NEARBY_RADIUS_KM;
}

/** Returns the place that the name means, or undefined when its locales are the better reading. */
function choosePlace(
  {places, localeIndexes}: NameCandidates,
  position: Position | undefined,
): IndexedPlace | undefined {
  const [largest, ...others] = sortByNumber(places, ({place}) =>
    place.kind === 'country' ? -Infinity : -place.localeCount,
  );
  if (!largest || largest.place.kind === 'country') {
    return largest;
  }
  const namesakes = others.filter(({place}) => !place.id.startsWith(`${largest.place.id}/`));
  const nearbyPlace = [largest, ...namesakes].find(({place}) => isNearby(position, place.center));
  const isDominant =
    largest.place.localeCount >= DOMINANT_SIZE_RATIO * (namesakes[0]?.place.localeCount ?? 0) &&
    largest.place.localeCount >= localeIndexes.length;
  const isRegionalCapital = namesakes.length < others.length;
  return nearbyPlace ?? (isDominant || isRegionalCapital || localeIndexes.length < 2 ? largest : undefined);
}

/** Drops "Toril Ext." and "Toril - Babak" when the question says "Toril" and one locale of their region is named so. */
function removeExtensions(locales: Locale[], phrase: Phrase): Locale[] {
  const exactLocales = locales.filter(({name}) => joinTerms(tokenizeText(name)) === joinTerms(phrase.words));
  const isOneFamily = exactLocales.length === 1 && locales.every(({region}) => region === exactLocales[0]?.region);
  return isOneFamily ? exactLocales : locales;
}

/** Returns the directory's spelling of the name in phrase, or else the user's. */
function getSharedName(locales: Locale[], phrase: Phrase): string {
  const typedKey = joinTerms(phrase.words);
  return locales.find(({name}) => typedKey.startsWith(joinTerms(tokenizeText(name))))?.name ?? formatName([phrase]);
}

/** Where even the locale named after a city is filed under a suburb, the question needs the suburbs too. */
function needsSuburbs(
  {place, localeIndexes}: IndexedPlace,
  namesakeIndexes: number[],
  directory: LocaleDirectory,
): boolean {
  const isInSuburb = (index: number) =>
    !localeIndexes.includes(index) && isNearby(place.center, directory.getPosition(index));
  return place.kind === 'city' && place.localeCount === 1 && namesakeIndexes.some(isInSuburb);
}

/** Decides between the places and the locales that share a name. Returns undefined when there are none. */
export function chooseLocation(
  candidates: NameCandidates,
  usage: NameUsage,
  {directory, position}: Pick<AssistantContext, 'directory' | 'position'>,
): QueryLocation | undefined {
  const {phrase, localeIndexes} = candidates;
  const area = choosePlace(candidates, position);
  // A distant village that shares the name of a city or a province is not what "schedule in X" means.
  const isPlausibleLocale = (index: number) =>
    area?.localeIndexes.includes(index) ||
    [area?.place.center, position].some(origin => isNearby(origin, directory.getPosition(index)));
  if (area && (usage.isVicinity || !usage.prefersLocale || !localeIndexes.some(isPlausibleLocale))) {
    const isVicinity = usage.isVicinity || needsSuburbs(area, localeIndexes, directory);
    return {kind: 'place', name: area.place.name, placeId: area.place.id, isVicinity};
  }

  const locales = localeIndexes.map(index => directory.getLocale(index));
  const localeIds = removeExtensions(locales, phrase).map(({id}) => id);
  const isVicinity = usage.isVicinity || usage.isStartingPoint;
  return localeIds.length > 0
    ? {kind: 'locales', name: getSharedName(locales, phrase), localeIds, isVicinity}
    : undefined;
}
