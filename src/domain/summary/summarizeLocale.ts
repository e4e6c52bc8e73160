import type {Locale, ServiceSchedule} from '../dataset/datasetSchema';
import {formatDistance, formatDistanceParts, type DistanceText} from '../geo/formatDistance';
import {getDistanceKm} from '../geo/getDistanceKm';
import type {Position} from '../geo/Position';
import {describeOccurrence, type OccurrenceText} from '../schedule/describeOccurrence';
import {findNextService} from '../schedule/findNextService';
import {formatLanguages} from '../schedule/formatLanguages';
import {formatMissingService} from '../schedule/scheduleFormats';
import {SCHEDULE_LABELS, type LanguageCode} from '../schedule/scheduleLabels';
import type {ServiceFilter} from '../schedule/serviceFilter';
import type {TimeContext} from '../time/TimeContext';
import {formatLocaleArea} from './formatLocaleArea';

export interface SummaryContext {
  timeContext: TimeContext;
  countryNames: Record<string, string>;
  usesMetricSystem: boolean;
}

export interface SummaryOptions {
  filter?: ServiceFilter;
  languageCode?: LanguageCode;
  devicePosition?: Position;
}

export interface ServiceSummary extends OccurrenceText {
  schedule: ServiceSchedule;
  /** The languages, then the audience of a children's service. */
  tags: string[];
}

/** The text that every row and card shows for a locale. */
export interface LocaleSummary {
  name: string;
  area: string;
  /** Always from the device. Undefined without a position. */
  distance: (DistanceText & {text: string}) | undefined;
  nextService: ServiceSummary | undefined;
  /** Shown when nextService is undefined. */
  missingServiceText: string;
}

function summarizeDistance(locale: Locale, devicePosition: Position, usesMetricSystem: boolean) {
  const distanceKm = getDistanceKm(devicePosition, locale);
  return {...formatDistanceParts(distanceKm, usesMetricSystem), text: formatDistance(distanceKm, usesMetricSystem)};
}

function summarizeNextService(locale: Locale, context: TimeContext, {filter, languageCode = 'en'}: SummaryOptions) {
  const occurrence = findNextService(locale, context.nowMs, context.timezoneRules, filter);
  if (!occurrence) {
    return undefined;
  }
  const {schedule} = occurrence;
  const audienceTags = schedule.audience === 'children' ? [SCHEDULE_LABELS[languageCode].children] : [];
  return {
    ...describeOccurrence(occurrence, context, languageCode),
    schedule,
    tags: [formatLanguages(schedule, languageCode), ...audienceTags],
  };
}

export function summarizeLocale(locale: Locale, context: SummaryContext, options: SummaryOptions): LocaleSummary {
  const {timeContext, countryNames, usesMetricSystem} = context;
  const {devicePosition, languageCode} = options;
  // A locale in the phone's own zone is almost always in the user's country, which needs no mention.
  const countryName = locale.timezone === timeContext.deviceTimezone ? undefined : countryNames[locale.country];

  return {
    name: locale.name,
    area: formatLocaleArea(locale, countryName),
    distance: devicePosition && summarizeDistance(locale, devicePosition, usesMetricSystem),
    nextService: summarizeNextService(locale, timeContext, options),
    missingServiceText: formatMissingService(locale, languageCode),
  };
}
