import type {Locale} from '../../dataset/datasetSchema';
import {NEARBY_RADIUS_KM} from '../../geo/findNearbyLocales';
import {getDistanceKm} from '../../geo/getDistanceKm';
import type {AssistantContext} from '../AssistantContext';
import {isTimeOrder, type AssistantQuery} from '../AssistantQuery';
import type {ReplyCard} from '../AssistantReply';
import {formatBullets, joinSegments} from '../messages/createSegments';
import {getMessages} from '../messages/getMessages';
import {createLocaleCards, type Answer} from './Answer';
import {answerSchedule} from './answerSchedule';
import {answerServices} from './answerServices';
import {isConstrained} from './createServiceFilters';
import {appendNextService, describeConstraints, describeLocale, describeRegion} from './describeMatch';
import {createCards, findServices} from './findServices';
import {createNamedScope} from './SearchScope';
import {suggestSchedule} from './suggestSchedule';

const MAX_SUGGESTION_COUNT = 3;

function answerOneLocale(query: AssistantQuery, locale: Locale, context: AssistantContext): Answer {
  if (isTimeOrder(query.intent) && locale.schedules.length > 0) {
    return answerServices(query, createNamedScope(locale.name, [locale], context.position), context);
  }
  if (query.intent === 'nearest' && !isConstrained(query)) {
    const sentence = getMessages(context).localeAddress(describeLocale(locale, context), locale.address);
    return {segments: appendNextService(sentence, locale, context), cards: createLocaleCards([locale])};
  }
  return answerSchedule(query, locale, context);
}

/** The only namesake near the device is most likely the one that the user means. */
function findOnlyNearbyLocale(cards: readonly ReplyCard[], {position}: AssistantContext): Locale | undefined {
  const nearbyCards = cards.filter(({locale}) => position && getDistanceKm(position, locale) <= NEARBY_RADIUS_KM);
  return nearbyCards.length === 1 ? nearbyCards[0]?.locale : undefined;
}

/** Answers about one locale. For a shared name, lists the nearest matches with their regions. */
export function answerNamedLocales(
  query: AssistantQuery,
  name: string,
  locales: [Locale, ...Locale[]],
  context: AssistantContext,
): Answer {
  if (locales.length === 1) {
    return answerOneLocale(query, locales[0], context);
  }

  const scope = createNamedScope(name, locales, context.position);
  const cards = isConstrained(query)
    ? createCards(findServices(scope, query, 'nearest', context.timeContext))
    : createLocaleCards(scope.listNearestLocales({}));
  if (cards.length === 0) {
    return answerServices(query, scope, context);
  }

  const service = isConstrained(query) ? describeConstraints(query, context) : undefined;
  const areas = new Set(cards.map(({locale}) => `${locale.city}, ${describeRegion(locale, context)}`));
  const sentence = joinSegments([
    getMessages(context).sharedName(name, locales.length, service),
    formatBullets([...areas]),
  ]);
  const nearbyLocale = findOnlyNearbyLocale(cards, context);
  return {
    segments: nearbyLocale
      ? joinSegments([sentence, '\n\n', answerOneLocale(query, nearbyLocale, context).segments])
      : sentence,
    cards,
    suggestions: cards.slice(0, MAX_SUGGESTION_COUNT).flatMap(({locale}) => suggestSchedule(locale, context) ?? []),
  };
}
