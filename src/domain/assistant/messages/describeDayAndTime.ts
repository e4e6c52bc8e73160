import {formatClockTime} from '../../time/formatTime';
import type {DayConstraint, DayOffset, DayPeriod, ServiceConstraints, TimeRelation} from '../AssistantQuery';
import {MIDWEEK_DAYS, WEEKEND_DAYS} from '../vocabulary/constraintPhrases';

/** The wording of day and time constraints in one language. */
export interface DayAndTimeWording {
  weekend: string;
  midweek: string;
  relativeDays: Record<DayOffset, string>;
  /** A period on its own: "in the morning". */
  periods: Record<DayPeriod, string>;
  /** A period of today: "tonight". */
  todayPeriods: Record<DayPeriod, string>;
  /** A period after a day: "morning" in "on Sunday morning". */
  dayPeriods: Record<DayPeriod, string>;
  relations: Record<TimeRelation, string>;
  joinAlternatives(alternatives: string[]): string;
  formatWeekdays(daysOfWeek: readonly number[]): string;
  formatRange(startTime: string, endTime: string): string;
}

function findGroupName(day: DayConstraint, wording: DayAndTimeWording): string | undefined {
  const isGroup = (group: number[]) =>
    day.kind === 'weekly' &&
    day.daysOfWeek.length === group.length &&
    group.every(member => day.daysOfWeek.includes(member));
  if (isGroup(WEEKEND_DAYS)) {
    return wording.weekend;
  }
  return isGroup(MIDWEEK_DAYS) ? wording.midweek : undefined;
}

function describeDay(day: DayConstraint, period: DayPeriod | undefined, wording: DayAndTimeWording): string {
  const groupName = findGroupName(day, wording);
  if (groupName !== undefined) {
    return period ? `${groupName} ${wording.periods[period]}` : groupName;
  }
  const appendPeriod = (dayName: string) => (period ? `${dayName} ${wording.dayPeriods[period]}` : dayName);
  if (day.kind === 'weekly') {
    return appendPeriod(wording.formatWeekdays(day.daysOfWeek));
  }
  return wording.joinAlternatives(
    day.dayOffsets.map(offset =>
      offset === 0 && period ? wording.todayPeriods[period] : appendPeriod(wording.relativeDays[offset]),
    ),
  );
}

/** Returns the phrases that restate the day and the time, such as ["on Thursday", "after 6:00 PM"]. */
export function describeDayAndTime(
  {day, time}: ServiceConstraints,
  uses24HourClock: boolean,
  wording: DayAndTimeWording,
): string[] {
  const formatTime = (minuteOfDay: number) => formatClockTime(minuteOfDay, uses24HourClock);
  const dayPhrases = day ? [describeDay(day, time?.kind === 'period' ? time.period : undefined, wording)] : [];
  switch (time?.kind) {
    case undefined:
      return dayPhrases;
    case 'period':
      return day ? dayPhrases : [wording.periods[time.period]];
    case 'clock':
      return [...dayPhrases, `${wording.relations[time.relation]} ${formatTime(time.minuteOfDay)}`];
    case 'range':
      return [...dayPhrases, wording.formatRange(formatTime(time.min), formatTime(time.max))];
  }
}
