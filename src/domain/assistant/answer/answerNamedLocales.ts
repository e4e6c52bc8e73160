import type {Locale} from '../../dataset/datasetSchema';
import type {AssistantContext} from '../AssistantContext';
import type {AssistantQuery} from '../AssistantQuery';
import {getMessages} from '../messages/getMessages';
import {MAX_CARD_COUNT, type Answer} from './Answer';
import {answerSchedule} from './answerSchedule';
import {answerServices, isTimeOrder} from './answerServices';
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
    return {segments: appendNextService(sentence, locale, context), cards: [{locale, filter: {}}]};
  }
  return answerSchedule(query, locale, context);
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
    : scope
        .listLocales({})
        .slice(0, MAX_CARD_COUNT)
        .map(locale => ({locale, filter: {}}));
  if (cards.length === 0) {
    return answerServices(query, scope, context);
  }

  const service = isConstrained(query) ? describeConstraints(query, context) : undefined;
  const areas = new Set(cards.map(({locale}) => `${locale.city}, ${describeRegion(locale, context)}`));
  return {
    segments: getMessages(context).sharedName(name, locales.length, service, [...areas]),
    cards,
    suggestions: cards.slice(0, MAX_SUGGESTION_COUNT).flatMap(({locale}) => suggestSchedule(locale, context) ?? []),
  };
}
