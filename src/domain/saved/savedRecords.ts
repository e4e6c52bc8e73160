import {z} from 'zod';
import {scheduleSchema, type Locale} from '../dataset/datasetSchema';

export const MAX_NOTE_LENGTH = 200;
export const LEAD_MINUTES_OPTIONS = [15, 30, 60, 120] as const;

/** Each record copies its locale's name and city, so it can still name a locale that is no longer listed. */
const localeReferenceSchema = z.object({localeId: z.string(), localeName: z.string(), localeCity: z.string()});

export const favoriteSchema = localeReferenceSchema.extend({createdAt: z.iso.datetime()});

export const visitSchema = localeReferenceSchema.extend({
  id: z.string(),
  visitedOn: z.iso.date(),
  note: z.string().max(MAX_NOTE_LENGTH),
  createdAt: z.iso.datetime(),
});

export const reminderSchema = localeReferenceSchema.extend({
  id: z.string(),
  scheduleId: z.string(),
  notificationId: z.string(),
  /** A copy, so that an orphaned reminder can still name its service. */
  service: scheduleSchema.pick({dayOfWeek: true, startTime: true, language: true}),
  leadMinutes: z.literal(LEAD_MINUTES_OPTIONS),
  enabled: z.boolean(),
  /** Orphaned while the dataset does not list the service. */
  status: z.enum(['active', 'orphaned']),
});

export type LocaleReference = z.infer<typeof localeReferenceSchema>;
export type Favorite = z.infer<typeof favoriteSchema>;
export type Visit = z.infer<typeof visitSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type LeadMinutes = Reminder['leadMinutes'];

export function createLocaleReference({id, name, city}: Locale): LocaleReference {
  return {localeId: id, localeName: name, localeCity: city};
}
