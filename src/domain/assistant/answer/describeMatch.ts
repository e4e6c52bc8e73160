import type {Locale} from '../../dataset/datasetSchema';
import {formatDistance} from '../../geo/formatDistance';
import {getDistanceKm} from '../../geo/getDistanceKm';
import {describeOccurrence} from '../../schedule/describeOccurrence';
import {findNextService} from '../../schedule/findNextService';
import type {AssistantContext} from '../AssistantContext';
import type {ServiceConstraints} from '../AssistantQuery';
import type {ReplySegment} from '../AssistantReply';
import type {MatchText, ServiceMatchText} from '../messages/AssistantMessages';
import {joinSegments} from '../messages/createSegments';
import {getMessages} from '../messages/getMessages';
import type {ServiceMatch} from './findServices';

export function describeLocale(locale: Locale, {position, usesMetricSystem}: AssistantContext): MatchText {
  return {name: locale.name, distance: position && formatDistance(getDistanceKm(position, locale), usesMetricSystem)};
}

export function describeMatch({locale, service}: ServiceMatch, context: AssistantContext): ServiceMatchText {
  return {
    ...describeLocale(locale, context),
    start: describeOccurrence(service, context.timeContext, context.languageCode),
  };
}

export function describeConstraints(constraints: ServiceConstraints, context: AssistantContext): string {
  return getMessages(context).describeService(constraints, context.timeContext.uses24HourClock);
}

export function describeCountry({country}: Locale, {directory}: AssistantContext): string {
  return directory.summary.countryNames[country] ?? country;
}

/** Returns the region of locale, or its country when it has none. */
export function describeRegion(locale: Locale, context: AssistantContext): string {
  return locale.region ?? describeCountry(locale, context);
}

/** Follows sentence, which names locale, with the locale's next service when it has one. */
export function appendNextService(sentence: ReplySegment[], locale: Locale, context: AssistantContext): ReplySegment[] {
  const {timeContext, languageCode} = context;
  const service = findNextService(locale, timeContext.nowMs, timeContext.timezoneRules);
  if (!service) {
    return sentence;
  }
  return joinSegments([
    sentence,
    ' ',
    getMessages(context).localeNextService(describeOccurrence(service, timeContext, languageCode)),
  ]);
}
