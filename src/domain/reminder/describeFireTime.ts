import {describeOccurrence} from '../schedule/describeOccurrence';
import {getWeekdayName} from '../schedule/scheduleLabels';
import {joinDefined} from '../text/joinDefined';
import type {TimeContext} from '../time/TimeContext';
import {formatClockTime} from '../time/timeFormats';
import {getFireTime} from './getFireTime';
import type {ReminderTarget} from './reminderRules';

/** Formats when a reminder rings each week, and when it rings next, with the phone's time where that differs. */
export function describeFireTime(target: ReminderTarget, leadMinutes: number, context: TimeContext) {
  const {dayOfWeek, minuteOfDay, timezone, firstFireMs} = getFireTime(
    target,
    leadMinutes,
    context.nowMs,
    context.timezoneRules,
  );
  const {day, time, deviceTime} = describeOccurrence({startMs: firstFireMs, timezone}, context);

  return {
    weeklyText: `Rings ${getWeekdayName(dayOfWeek)}s at ${formatClockTime(minuteOfDay, context.uses24HourClock)}`,
    firstText: joinDefined([`Next: ${day}, ${time}`, deviceTime], ' '),
  };
}
