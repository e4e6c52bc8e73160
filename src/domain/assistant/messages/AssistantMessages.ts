import type {OccurrenceText} from '../../schedule/describeOccurrence';
import type {ServiceConstraints, TimeOrder} from '../AssistantQuery';
import type {ReplySegment} from '../AssistantReply';

type Message = ReplySegment[];

/** Where the assistant looked. */
export type ScopeText = {kind: 'device'} | {kind: 'inside' | 'around' | 'locale'; name: string};

/** One locale of an answer. */
export interface MatchText {
  name: string;
  /** From the device. Undefined without a position. */
  distance: string | undefined;
}

/** A locale and the start of its matching service. */
export interface ServiceMatchText extends MatchText {
  start: OccurrenceText;
}

/** Every sentence of the assistant in one language. A service parameter is a result of describeService. */
export interface AssistantMessages {
  /** Returns a noun phrase such as "English service on Sunday morning". */
  describeService: (constraints: ServiceConstraints, uses24HourClock: boolean) => string;

  nearestLocale(match: MatchText): Message;
  distantLocale(radius: string, match: MatchText): Message;
  localesInside(placeName: string, localeCount: number, match: MatchText): Message;
  localesAround(placeName: string, match: MatchText): Message;
  localeAddress(match: MatchText, address: string): Message;
  /** Follows a sentence that names a locale. */
  localeNextService(start: OccurrenceText): Message;

  nearestService(service: string, match: ServiceMatchText): Message;
  distantService(service: string, radius: string, match: ServiceMatchText): Message;
  scopedService(service: string, scope: ScopeText, match: ServiceMatchText): Message;
  orderedService(order: TimeOrder, service: string, scope: ScopeText, match: ServiceMatchText): Message;
  noService(service: string, scope: ScopeText): Message;
  alternativeService(service: string, match: ServiceMatchText): Message;

  /** service is undefined for the whole week. timezoneCity is undefined when the locale is on the phone's time. */
  scheduleHeading(name: string, area: string, service: string | undefined, timezoneCity: string | undefined): Message;
  /** Follows a sentence that names a locale. */
  localeScheduleHeading(timezoneCity: string | undefined): Message;
  noSchedule(name: string): Message;
  /** Introduces a list of the areas that have such a locale. */
  sharedName(name: string, localeCount: number, service: string | undefined): Message;

  unlisted(name: string): Message;
  wideArea(name: string): Message;
  needsPosition: string;
  needsWeekday: string;
  thanks: string;
  /** greeting and unrelated introduce sampleQuestions. */
  greeting: string;
  unrelated: string;
  sampleQuestions: string[];

  /** Suggestions. parseQuestion must understand each. */
  followUps: Record<'sunday' | 'midweek' | 'morning' | 'evening' | 'english', string>;
  askWeekday(weekdayName: string): string;
  askSchedule(localeName: string): string;
}
