import type {Locale} from '../../dataset/datasetSchema';
import {createSchedulePredicate} from '../../schedule/findNextService';
import {getTimezoneCity} from '../../time/timeFormats';
import type {AssistantContext} from '../AssistantContext';
import type {AssistantQuery} from '../AssistantQuery';
import {joinSegments} from '../messages/createSegments';
import {getMessages} from '../messages/getMessages';
import {createLocaleCards, type Answer} from './Answer';
import {answerServices} from './answerServices';
import {createServiceFilters, isConstrained} from './createServiceFilters';
import {describeConstraints, describeCountry, describeLocale, describeRegion} from './describeMatch';
import {createCards, findServices} from './findServices';
import {formatScheduleDays} from './formatScheduleDays';
import {createNamedScope} from './SearchScope';

function getForeignTimezoneCity({timezone}: Locale, {timeContext}: AssistantContext): string | undefined {
  return timezone === timeContext.deviceTimezone ? undefined : getTimezoneCity(timezone);
}

function createHeading(locale: Locale, service: string | undefined, context: AssistantContext) {
  const area = locale.region === locale.name ? describeCountry(locale, context) : describeRegion(locale, context);
  return getMessages(context).scheduleHeading(locale.name, area, service, getForeignTimezoneCity(locale, context));
}

/** Lists the week of a locale that the question did not name, and says that it is the nearest one. */
export function answerNearestSchedule(locale: Locale, context: AssistantContext): Answer {
  const messages = getMessages(context);
  const introduction = messages.nearestLocale(describeLocale(locale, context));
  const heading =
    locale.schedules.length > 0
      ? messages.localeScheduleHeading(getForeignTimezoneCity(locale, context))
      : messages.noSchedule(locale.name);
  return {
    segments: joinSegments([introduction, ' ', heading, formatScheduleDays(locale.schedules, context)]),
    cards: createLocaleCards([locale]),
  };
}

/** Lists the services of locale by day: those that match query, or the whole week with its children's services. */
export function answerSchedule(query: AssistantQuery, locale: Locale, context: AssistantContext): Answer {
  if (locale.schedules.length === 0) {
    return {segments: getMessages(context).noSchedule(locale.name), cards: createLocaleCards([locale])};
  }
  if (!isConstrained(query)) {
    return {
      segments: joinSegments([
        createHeading(locale, undefined, context),
        formatScheduleDays(locale.schedules, context),
      ]),
      cards: createLocaleCards([locale]),
    };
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
  const heading = createHeading(locale, describeConstraints(query, context), context);
  return {
    segments: joinSegments([heading, formatScheduleDays(schedules, context)]),
    cards: createCards(findServices(scope, query, 'next', timeContext)),
  };
}
