import {formatMonthAndDay, type LanguageCode} from '../../schedule/scheduleLabels';
import {WEEKEND_DAYS} from '../../schedule/weeklyOrder';
import {getDayOfWeek} from '../../time/localTime';
import {formatClockTime} from '../../time/timeFormats';
import type {DayConstraint, DayOffset, DayPeriod, ServiceConstraints, TimeRelation} from '../AssistantQuery';
import {MIDWEEK_DAYS} from '../vocabulary/constraintPhrases';

/** The wording of day and time constraints in one language. */
export interface DayAndTimeWording {
  languageCode: LanguageCode;
  relativeDays: Record<DayOffset, string>;
  /** A period on its own: "in the morning". */
  periods: Record<DayPeriod, string>;
  /** A period of today: "tonight". */
  todayPeriods: Record<DayPeriod, string>;
  /** A period after a day: "morning" in "on Sunday morning". */
  dayPeriods: Record<DayPeriod, string>;
  relations: Record<TimeRelation, string>;
  /** The word between alternatives. */
  conjunction: string;
  formatWeekdays(daysOfWeek: readonly number[]): string;
  formatRange(startTime: string, endTime: string): string;
}

/** Returns for example "Monday, Tuesday or Friday". */
export function joinAlternatives(alternatives: readonly string[], conjunction: string): string {
  return alternatives.join(', ').replace(/, ([^,]*)$/, ` ${conjunction} $1`);
}

/** Returns the adjective for a group of days, which is the same in both languages. */
export function findDayGroup(day: DayConstraint | undefined): 'weekend' | 'midweek' | undefined {
  const daysOfWeek = day?.kind === 'weekly' ? day.daysOfWeek : [];
  const isGroup = (group: number[]) =>
    daysOfWeek.length === group.length && group.every(member => daysOfWeek.includes(member));
  if (isGroup(WEEKEND_DAYS)) {
    return 'weekend';
  }
  return isGroup(MIDWEEK_DAYS) ? 'midweek' : undefined;
}

function describeDay(day: DayConstraint, period: DayPeriod | undefined, wording: DayAndTimeWording): string {
  if (day.kind === 'date') {
    const date = `${wording.formatWeekdays([getDayOfWeek(day.epochDay)])} (${formatMonthAndDay(day.epochDay, wording.languageCode)})`;
    return period ? `${date} ${wording.periods[period]}` : date;
  }
  const appendPeriod = (dayName: string) => (period ? `${dayName} ${wording.dayPeriods[period]}` : dayName);
  if (day.kind === 'weekly') {
    return appendPeriod(wording.formatWeekdays(day.daysOfWeek));
  }
  const dayNames = day.dayOffsets.map(offset =>
    offset === 0 && period ? wording.todayPeriods[period] : appendPeriod(wording.relativeDays[offset]),
  );
  return joinAlternatives(dayNames, wording.conjunction);
}

/** Returns the phrases that follow the noun, such as ["on Thursday", "after 6:00 PM"]. Omits a day group. */
export function describeDayAndTime(
  {day, time}: ServiceConstraints,
  uses24HourClock: boolean,
  wording: DayAndTimeWording,
): string[] {
  const formatTime = (minuteOfDay: number) => formatClockTime(minuteOfDay, uses24HourClock);
  const period = time?.kind === 'period' ? time.period : undefined;
  const dayPhrases = day && !findDayGroup(day) ? [describeDay(day, period, wording)] : [];
  switch (time?.kind) {
    case undefined:
      return dayPhrases;
    case 'period':
      return dayPhrases.length > 0 ? dayPhrases : [wording.periods[time.period]];
    case 'clock':
      return [...dayPhrases, `${wording.relations[time.relation]} ${formatTime(time.minuteOfDay)}`];
    case 'range':
      return [...dayPhrases, wording.formatRange(formatTime(time.min), formatTime(time.max))];
  }
}
