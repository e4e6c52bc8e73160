import {z} from 'zod';
import {QUEZON_CITY} from '../fakes/createFakeLocation';

const positionSchema = z
  .string()
  .regex(/^[^,]+,[^,]+$/, 'Expected LAT,LON')
  .transform(text => text.split(',').map(Number))
  .pipe(z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)]))
  .transform(([lat, lon]) => ({lat, lon}));

// URLSearchParams decodes the plus sign of an unescaped UTC offset as a space.
const instantSchema = z
  .string()
  .transform(text => Date.parse(text.replace(' ', '+')))
  .pipe(z.number('Expected an ISO 8601 instant'));

export const datasetVariantSchema = z.enum(['current', 'updated', 'bad-checksum', 'unreachable']);

/** The preview's query parameters. */
export const scenarioSchema = z.object({
  position: positionSchema.default(QUEZON_CITY),
  now: instantSchema.default(() => Date.now()),
  timezone: z.string().default('Asia/Manila'),
  units: z.enum(['metric', 'imperial']).default('metric'),
  location: z.enum(['granted', 'denied', 'timeout', 'pending', 'expired', 'approximate']).default('granted'),
  notifications: z.enum(['granted', 'denied', 'inexact', 'failing']).default('granted'),
  calendar: z.enum(['granted', 'denied', 'missing']).default('granted'),
  network: z.enum(['online', 'offline']).default('online'),
  dataset: datasetVariantSchema.default('current'),
  storage: z.enum(['available', 'full']).default('available'),
  map: z.enum(['available', 'missing']).default('available'),
});

export type Scenario = z.infer<typeof scenarioSchema>;
