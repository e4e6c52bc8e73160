import {z} from 'zod';
import {forEachInBatches, yieldToEventLoop} from '../collection/forEachInBatches';
import {datasetSchema, localeSchema, type Dataset, type Locale} from './datasetSchema';

/** Validates everything except the locales, which are too many for one synchronous step. */
const envelopeSchema = datasetSchema.extend({locales: z.array(z.unknown()).min(1)});

/** Parses and validates the text of a dataset file. Rejects when it is not a complete, consistent dataset. */
export async function parseDataset(text: string): Promise<Dataset> {
  const json: unknown = JSON.parse(text);
  await yieldToEventLoop();
  const envelope = envelopeSchema.parse(json);
  await yieldToEventLoop();

  const localesById = new Map<string, Locale>();
  await forEachInBatches(envelope.locales, record => {
    const locale = localeSchema.parse(record);
    if (localesById.has(locale.id)) {
      throw new Error(`Duplicate locale id "${locale.id}"`);
    }
    if (!Object.hasOwn(envelope.timezones, locale.timezone)) {
      throw new Error(`Locale "${locale.id}" has timezone "${locale.timezone}", which is not in timezones`);
    }
    localesById.set(locale.id, locale);
  });

  return {...envelope, locales: [...localesById.values()]};
}
