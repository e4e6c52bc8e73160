import {forEachInBatches, yieldToEventLoop} from '../collection/forEachInBatches';
import type {Dataset} from '../dataset/datasetSchema';
import {buildNameIndex, type NameIndex} from './buildNameIndex';
import {buildPlaces} from './buildPlaces';
import type {Place} from './Place';

const BATCH_SIZE = 1000;

export interface IndexedPlace {
  place: Place;
  localeIndexes: number[];
  /** Record indexes of the regions and cities inside the place. */
  descendantIndexes: number[];
}

/**
 * Plain JSON. A record is a locale or a place: a recordIndex below localeCount is a localeIndex, and the places follow.
 */
export interface SearchIndex {
  localeCount: number;
  /** Countries, regions and then cities, each by descending localeCount. */
  places: IndexedPlace[];
  names: NameIndex;
}

/** Returns the place at recordIndex, or undefined when the record is a locale. */
export function getIndexedPlace(index: SearchIndex, recordIndex: number): IndexedPlace | undefined {
  return recordIndex < index.localeCount ? undefined : index.places[recordIndex - index.localeCount];
}

export function findPlaceById(index: SearchIndex, placeId: string): IndexedPlace | undefined {
  return index.places.find(({place}) => place.id === placeId);
}

function listAncestorIds(placeId: string): string[] {
  const parts = placeId.split('/');
  return parts.slice(1).map((_, index) => parts.slice(0, index + 1).join('/'));
}

export async function buildSearchIndex(dataset: Pick<Dataset, 'locales' | 'countryNames'>): Promise<SearchIndex> {
  const localeCount = dataset.locales.length;
  const entries = await buildPlaces(dataset);
  await yieldToEventLoop();

  const places = entries.map(({place, localeIndexes}): IndexedPlace => ({place, localeIndexes, descendantIndexes: []}));
  const placesById = new Map(places.map(indexedPlace => [indexedPlace.place.id, indexedPlace]));
  const linkToAncestors = ({place}: IndexedPlace, placeIndex: number) => {
    listAncestorIds(place.id).forEach(id => placesById.get(id)?.descendantIndexes.push(localeCount + placeIndex));
  };
  await forEachInBatches(places, linkToAncestors, BATCH_SIZE);

  const namesByRecord = [...dataset.locales.map(({name}) => [name]), ...entries.map(({names}) => names)];
  return {localeCount, places, names: await buildNameIndex(namesByRecord)};
}
