import KDBush from 'kdbush';
import {forEachInBatches, yieldToEventLoop} from '../../domain/collection/forEachInBatches';
import type {Dataset, Locale} from '../../domain/dataset/datasetSchema';
import {listServiceLanguages} from '../../domain/dataset/listServiceLanguages';
import type {DatasetSummary} from '../../domain/dataset/LocaleDirectory';
import type {DatasetManifest} from '../../domain/dataset/manifestSchema';
import {buildScheduleIndex} from '../../domain/schedule/scheduleIndex';
import {buildSearchIndex} from '../../domain/search/buildSearchIndex';
import type {KeyValueStore} from '../../services/KeyValueStore';
import {DATASET_FORMAT_VERSION, DATASET_KEYS} from '../storageKeys';

const WRITE_BATCH_SIZE = 500;
/** Half of the default, so that a 20-row query measures fewer locales. */
const SPATIAL_NODE_SIZE = 32;

export type DatasetRelease = Pick<DatasetManifest, 'version' | 'generatedAt'>;

/** Returns lat and lon pairs as 64-bit floats, in localeIndex order. */
function encodeCoordinates(locales: readonly Locale[]): ArrayBuffer {
  return new Float64Array(locales.flatMap(({lat, lon}) => [lat, lon])).buffer;
}

function encodeSpatialIndex(locales: readonly Locale[]): ArrayBuffer {
  const spatialIndex = new KDBush(locales.length, SPATIAL_NODE_SIZE);
  locales.forEach(({lat, lon}) => spatialIndex.add(lon, lat));
  return new Uint8Array(spatialIndex.finish().data).slice().buffer;
}

/** Replaces the contents of store with dataset: one entry per locale and per zone, plus the query indexes. */
export async function writeDatasetSlot(store: KeyValueStore, dataset: Dataset, release: DatasetRelease): Promise<void> {
  const {locales, timezones, countryNames} = dataset;
  const writeJson = (key: string, value: unknown) => store.set(key, JSON.stringify(value));

  store.clearAll();
  Object.entries(timezones).forEach(([timezone, table]) => writeJson(DATASET_KEYS.timezonePrefix + timezone, table));
  await forEachInBatches(
    locales,
    (locale, localeIndex) => writeJson(`${DATASET_KEYS.localePrefix}${localeIndex}`, locale),
    WRITE_BATCH_SIZE,
  );

  await yieldToEventLoop();
  const localeIds = locales.map(({id}) => id);
  writeJson(DATASET_KEYS.localeIds, localeIds);
  store.set(DATASET_KEYS.coordinates, encodeCoordinates(locales));
  store.set(DATASET_KEYS.spatialIndex, encodeSpatialIndex(locales));

  await yieldToEventLoop();
  writeJson(DATASET_KEYS.searchIndex, await buildSearchIndex(dataset));

  await yieldToEventLoop();
  const scheduleIndex = await buildScheduleIndex(locales);
  writeJson(DATASET_KEYS.scheduleIndex, scheduleIndex);

  const summary: DatasetSummary = {
    version: release.version,
    generatedAt: release.generatedAt,
    localeCount: locales.length,
    languages: listServiceLanguages(scheduleIndex),
    countryNames,
  };
  writeJson(DATASET_KEYS.summary, summary);
  store.trim();
  writeJson(DATASET_KEYS.formatVersion, DATASET_FORMAT_VERSION);
}
