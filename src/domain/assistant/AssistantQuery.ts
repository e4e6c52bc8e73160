import type {Audience} from '../dataset/datasetSchema';

/** next orders services by their start from now; earliest and latest by their time of day. */
export type TimeOrder = 'next' | 'earliest' | 'latest';

/** nearest and services order locales by distance. schedule lists a week. */
export type Intent = 'nearest' | 'services' | 'schedule' | TimeOrder;

export function isTimeOrder(intent: Intent): intent is TimeOrder {
  return intent === 'next' || intent === 'earliest' || intent === 'latest';
}

export type DayPeriod = 'dawn' | 'morning' | 'noon' | 'afternoon' | 'evening';

/** Days after today. */
export type DayOffset = 0 | 1 | 2;

export type DayConstraint =
  | {kind: 'relative'; dayOffsets: readonly DayOffset[]}
  | {kind: 'weekly'; daysOfWeek: readonly number[]}
  /** A StatedDate that falls in the coming week, dayOffset days after today. */
  | {kind: 'date'; epochDay: number; dayOffset: number};

export interface CalendarDay {
  kind: 'day';
  dayOfMonth: number;
  /** 1 is January. */
  month?: number;
  year?: number;
}

/** A calendar date as a question words it. A month, a range, a movable holiday and "2/3" are unspecific. */
export type StatedDate = CalendarDay | {kind: 'nextWeek'} | {kind: 'unspecific'};

/** after and before exclude the stated time. from and until include it. */
export type TimeRelation = 'at' | 'around' | 'after' | 'from' | 'before' | 'until';

export type TimeConstraint =
  | {kind: 'period'; period: DayPeriod}
  | {kind: 'clock'; relation: TimeRelation; minuteOfDay: number}
  | {kind: 'range'; min: number; max: number};

export type QueryLocation =
  | {kind: 'device'}
  /** isVicinity is true for "near X", which also covers locales outside X. */
  | {kind: 'place'; name: string; placeId: string; isVicinity: boolean}
  /** One locale, or all that share a name. */
  | {kind: 'locales'; name: string; localeIds: readonly string[]; isVicinity: boolean}
  | {kind: 'unlisted'; name: string}
  /** An island group or a continent, for which the directory has no place. */
  | {kind: 'wideArea'; name: string};

export interface ServiceConstraints {
  /** Keys of LANGUAGE_PHRASES. A service matches when it has any of them. */
  languages?: readonly string[];
  audience?: Audience;
  day?: DayConstraint;
  /** answerQuery resolves it to a day, or asks for one. */
  date?: StatedDate;
  time?: TimeConstraint;
}

/** A parsed question. Plain JSON that stays valid across a dataset refresh. */
export interface AssistantQuery extends ServiceConstraints {
  intent: Intent;
  location: QueryLocation;
}
