import type {Locale, ServiceSchedule} from '../../dataset/datasetSchema';
import {createSchedulePredicate} from '../../schedule/findNextService';
import {formatLanguages} from '../../schedule/formatLanguages';
import {getWeekdayName, SCHEDULE_LABELS} from '../../schedule/scheduleLabels';
import {groupItems} from '../../search/groupItems';
import {sortByNumber} from '../../search/sortByNumber';
import {formatClockTime, getTimezoneCity} from '../../time/formatTime';
import {parseMinuteOfDay} from '../../time/localTime';
import {DAYS_PER_WEEK, MINUTES_PER_DAY} from '../../time/timeUnits';
import type {AssistantContext} from '../AssistantContext';
import type {AssistantQuery} from '../AssistantQuery';
import {emphasizeText, joinSegments} from '../messages/createSegments';
import {getMessages} from '../messages/getMessages';
import type {Answer} from './Answer';
import {answerServices} from './answerServices';
import {createServiceFilters, isConstrained} from './createServiceFilters';
import {describeConstraints, describeRegion} from './describeMatch';
import {createCards, findServices} from './findServices';
import {createNamedScope} from './SearchScope';

/** Orders the week from Monday, which keeps Saturday and Sunday together. */
function getMinuteOfWeek({dayOfWeek, startTime}: ServiceSchedule): number {
  return ((dayOfWeek + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK) * MINUTES_PER_DAY + parseMinuteOfDay(startTime);
}

function formatService(schedule: ServiceSchedule, {timeContext, languageCode}: AssistantContext): string {
  const time = formatClockTime(parseMinuteOfDay(schedule.startTime), timeContext.uses24HourClock);
  const audience = schedule.audience === 'children' ? `${SCHEDULE_LABELS[languageCode].children}, ` : '';
  return `${time} (${audience}${formatLanguages(schedule, languageCode)})`;
}

function listByDay(
  locale: Locale,
  schedules: ServiceSchedule[],
  service: string | undefined,
  context: AssistantContext,
) {
  const timezoneCity =
    locale.timezone === context.timeContext.deviceTimezone ? undefined : getTimezoneCity(locale.timezone);
  const schedulesByDay = groupItems(sortByNumber(schedules, getMinuteOfWeek), ({dayOfWeek}) => dayOfWeek);
  return joinSegments([
    getMessages(context).scheduleHeading(locale.name, describeRegion(locale, context), service, timezoneCity),
    ...[...schedulesByDay].flatMap(([dayOfWeek, daySchedules]) => [
      '\n',
      emphasizeText(getWeekdayName(dayOfWeek, context.languageCode)),
      `: ${daySchedules.map(schedule => formatService(schedule, context)).join(', ')}`,
    ]),
  ]);
}

/** Lists the services of locale by day: those that match query, or the whole week with its children's services. */
export function answerSchedule(query: AssistantQuery, locale: Locale, context: AssistantContext): Answer {
  if (locale.schedules.length === 0) {
    return {segments: getMessages(context).noSchedule(locale.name), cards: [{locale, filter: {}}]};
  }
  if (!isConstrained(query)) {
    return {segments: listByDay(locale, locale.schedules, undefined, context), cards: [{locale, filter: {}}]};
  }

  const {timeContext} = context;
  const scope = createNamedScope(locale.name, [locale], context.position);
  const predicates = createServiceFilters(query).map(filter =>
    createSchedulePredicate(filter, locale.timezone, timeContext.nowMs, timeContext.timezoneRules),
  );
  const schedules = locale.schedules.filter(schedule => predicates.some(isMatch => isMatch(schedule)));
  if (schedules.length === 0) {
    return answerServices(query, scope, context);
  }
  return {
    segments: listByDay(locale, schedules, describeConstraints(query, context), context),
    cards: createCards(findServices(scope, query, 'next', timeContext)),
  };
}
