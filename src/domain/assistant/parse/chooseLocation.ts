import type {Locale} from '../../dataset/datasetSchema';
import {NEARBY_RADIUS_KM} from '../../geo/findNearbyLocales';
import {getDistanceKm} from '../../geo/getDistanceKm';
import type {Position} from '../../geo/Position';
import type {IndexedPlace} from '../../search/buildSearchIndex';
import {joinTerms} from '../../search/searchKeys';
import {sortByNumber} from '../../search/sortByNumber';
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
  isVicinity: boolean;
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
  return nearbyPlace ?? (isDominant || localeIndexes.length < 2 ? largest : undefined);
}

/** Drops "Toril Ext." and "Toril - Babak" when the question says "Toril" and one locale of their region is named so. */
function removeExtensions(locales: Locale[], phrase: Phrase): Locale[] {
  const exactLocales = locales.filter(({name}) => joinTerms(tokenizeText(name)) === joinTerms(phrase.words));
  const isOneFamily = exactLocales.length === 1 && locales.every(({region}) => region === exactLocales[0]?.region);
  return isOneFamily ? exactLocales : locales;
}

/** Decides between the places and the locales that share a name. Returns undefined when there are none. */
export function chooseLocation(
  candidates: NameCandidates,
  {prefersLocale, isVicinity}: NameUsage,
  {directory, position}: Pick<AssistantContext, 'directory' | 'position'>,
): QueryLocation | undefined {
  const area = choosePlace(candidates, position);
  // A distant village that shares the name of a city or a province is not what "schedule in X" means.
  const isPlausibleLocale = (localeIndex: number) =>
    area?.localeIndexes.includes(localeIndex) ||
    [area?.place.center, position].some(origin => isNearby(origin, directory.getPosition(localeIndex)));
  if (area && (isVicinity || !prefersLocale || !candidates.localeIndexes.some(isPlausibleLocale))) {
    return {kind: 'place', name: area.place.name, placeId: area.place.id, isVicinity};
  }

  const locales = removeExtensions(
    candidates.localeIndexes.map(index => directory.getLocale(index)),
    candidates.phrase,
  );
  const localeIds = locales.map(({id}) => id);
  return locales.length > 0
    ? {kind: 'locales', name: formatName([candidates.phrase]), localeIds, isVicinity}
    : undefined;
}
