import type KDBush from 'kdbush';
import type {Position} from '../geo/Position';
import type {ScheduleIndex} from '../schedule/scheduleIndex';
import type {SearchIndex} from '../search/buildSearchIndex';
import type {TimezoneRules} from '../time/timezoneRules';
import type {Locale} from './datasetSchema';

export interface DatasetSummary {
  version: string;
  generatedAt: string;
  localeCount: number;
  /** Languages of general services, most common first. Excludes UNSPECIFIED_LANGUAGE. */
  languages: string[];
  countryNames: Record<string, string>;
}

/**
 * Read access to one dataset. Each part loads on first use, so a query pays only for what it reads.
 * A localeIndex runs from 0 to summary.localeCount - 1 and is valid only within one LocaleDirectory.
 */
export interface LocaleDirectory {
  summary: DatasetSummary;
  timezoneRules: TimezoneRules;
  getLocale(localeIndex: number): Locale;
  findLocaleById(localeId: string): Locale | undefined;
  /** Returns a locale's position without loading its record. */
  getPosition(localeIndex: number): Position;
  getSpatialIndex(): KDBush;
  getScheduleIndex(): ScheduleIndex;
  getSearchIndex(): SearchIndex;
}
