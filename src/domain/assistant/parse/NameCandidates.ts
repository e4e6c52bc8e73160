import type {LocaleDirectory} from '../../dataset/LocaleDirectory';
import {getDistanceKm} from '../../geo/getDistanceKm';
import type {Position} from '../../geo/Position';
import {getIndexedPlace, type IndexedPlace} from '../../search/buildSearchIndex';
import type {Phrase} from './Phrase';

/** People name a suburb by the city that it is next to, as in "Cubao, Manila". */
const SUBURB_RADIUS_KM = 25;

/** Everything that one name in a question can refer to. */
export interface NameCandidates {
  phrase: Phrase;
  places: IndexedPlace[];
  localeIndexes: number[];
}

export function listCandidates(phrase: Phrase, directory: LocaleDirectory): NameCandidates {
  const index = directory.getSearchIndex();
  const recordIndexes = phrase.recordIndexes ?? [];
  return {
    phrase,
    places: recordIndexes.flatMap(recordIndex => getIndexedPlace(index, recordIndex) ?? []),
    localeIndexes: recordIndexes.filter(recordIndex => recordIndex < index.localeCount),
  };
}

export function hasCandidates({places, localeIndexes}: NameCandidates): boolean {
  return places.length > 0 || localeIndexes.length > 0;
}

/** Keeps the candidates that lie inside one of areas. */
export function keepInside(candidates: NameCandidates, areas: readonly IndexedPlace[]): NameCandidates {
  return {
    phrase: candidates.phrase,
    places: candidates.places.filter(({place}) => areas.some(area => place.id.startsWith(`${area.place.id}/`))),
    localeIndexes: candidates.localeIndexes.filter(index => areas.some(area => area.localeIndexes.includes(index))),
  };
}

/** Keeps the candidates that lie close to the center of one of areas. */
export function keepAdjacent(
  candidates: NameCandidates,
  areas: readonly IndexedPlace[],
  directory: LocaleDirectory,
): NameCandidates {
  const isAdjacent = (position: Position) =>
    areas.some(({place}) => getDistanceKm(place.center, position) <= SUBURB_RADIUS_KM);
  return {
    phrase: candidates.phrase,
    places: candidates.places.filter(({place}) => place.kind === 'city' && isAdjacent(place.center)),
    localeIndexes: candidates.localeIndexes.filter(index => isAdjacent(directory.getPosition(index))),
  };
}
