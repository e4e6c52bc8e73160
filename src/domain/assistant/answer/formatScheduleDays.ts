import type {ServiceSchedule} from '../../dataset/datasetSchema';
import {formatLanguages} from '../../schedule/formatLanguages';
import {formatStartTime} from '../../schedule/scheduleFormats';
import {getWeekdayName, SCHEDULE_LABELS, type LanguageCode} from '../../schedule/scheduleLabels';
import {groupSchedulesByDay} from '../../schedule/weeklyOrder';
import type {AssistantContext} from '../AssistantContext';
import type {ReplySegment} from '../AssistantReply';
import {emphasizeText, joinSegments} from '../messages/createSegments';

/** A third time would wrap in a 300 dp bubble. */
const MAX_TIMES_PER_LINE = 2;

type FormatContext = Pick<AssistantContext, 'timeContext' | 'languageCode'>;

function formatLabel(schedule: ServiceSchedule, languageCode: LanguageCode): string {
  const languages = formatLanguages(schedule, languageCode);
  return schedule.audience === 'children' ? `${SCHEDULE_LABELS[languageCode].children} · ${languages}` : languages;
}

/** Returns lines such as "5:30 AM, 7:30 PM · Filipino". Only consecutive services share one, so times stay in order. */
function listServiceLines(schedules: ServiceSchedule[], {timeContext, languageCode}: FormatContext): string[] {
  const lines: {times: string[]; label: string}[] = [];
  for (const schedule of schedules) {
    const time = formatStartTime(schedule, timeContext.uses24HourClock);
    const label = formatLabel(schedule, languageCode);
    const lastLine = lines.at(-1);
    if (lastLine?.label === label && lastLine.times.length < MAX_TIMES_PER_LINE) {
      lastLine.times.push(time);
    } else {
      lines.push({times: [time], label});
    }
  }
  return lines.map(({times, label}) => `${times.join(', ')} · ${label}`);
}

/** Returns a paragraph for each day of schedules, to follow a heading: the weekday in bold, then its services. */
export function formatScheduleDays(schedules: readonly ServiceSchedule[], context: FormatContext): ReplySegment[] {
  return joinSegments(
    groupSchedulesByDay(schedules).flatMap(day => [
      '\n\n',
      emphasizeText(getWeekdayName(day.dayOfWeek, context.languageCode)),
      ...listServiceLines(day.schedules, context).map(line => `\n${line}`),
    ]),
  );
}
