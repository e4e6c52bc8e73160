import {z} from 'zod';

/** Increment only for a change that installed apps cannot read. They ignore unknown fields. */
export const DATASET_SCHEMA_VERSION = 1;
export const DEFAULT_DURATION_MIN = 60;
export const DEFAULT_AUDIENCE = 'general';
export const UNSPECIFIED_LANGUAGE = 'Unspecified';

const textSchema = z.string().min(1);

export const scheduleSchema = z.object({
  /** 0 is Sunday. */
  dayOfWeek: z.int().min(0).max(6),
  /** Wall-clock time in the locale's timezone, as HH:mm. */
  startTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  durationMin: z.int().min(1).max(1440).default(DEFAULT_DURATION_MIN),
  language: textSchema,
  secondLanguage: textSchema.optional(),
  audience: z.enum(['general', 'children']).default(DEFAULT_AUDIENCE),
  type: z.enum(['midweek', 'weekend', 'special']),
});

export const localeSchema = z.object({
  id: textSchema,
  name: textSchema,
  address: textSchema,
  city: textSchema,
  region: textSchema.optional(),
  /** ISO 3166-1 alpha-2 code. */
  country: z.string().regex(/^[A-Z]{2}$/),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timezone: textSchema,
  updatedAt: z.iso.date(),
  // z.url() relies on the URL class, which does not validate in React Native.
  sourceUrl: z
    .string()
    .regex(/^https:\/\/\S+$/)
    .optional(),
  schedules: z.array(scheduleSchema),
});

const offsetMinSchema = z.int().min(-1440).max(1440);

const offsetTableSchema = z.object({
  /** UTC offset before the first transition, in minutes east of Greenwich. */
  initialOffsetMin: offsetMinSchema,
  /** [timestampMs, offsetMin] pairs in ascending time order. */
  transitions: z.array(z.tuple([z.int(), offsetMinSchema])),
});

export const datasetSchema = z.object({
  schemaVersion: z.literal(DATASET_SCHEMA_VERSION),
  /** English name by country code. */
  countryNames: z.record(z.string(), textSchema),
  /** Offset table by IANA zone name, aliases included. */
  timezones: z.record(z.string(), offsetTableSchema),
  locales: z.array(localeSchema).min(1),
});

export type ServiceSchedule = z.infer<typeof scheduleSchema>;
export type Audience = ServiceSchedule['audience'];
/** A congregation. */
export type Locale = z.infer<typeof localeSchema>;
export type OffsetTable = z.infer<typeof offsetTableSchema>;
export type Dataset = z.infer<typeof datasetSchema>;
