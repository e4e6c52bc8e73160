import type {Locale} from '../../dataset/datasetSchema';
import {NEARBY_RADIUS_KM} from '../../geo/findNearbyLocales';
import {formatRadius} from '../../geo/formatDistance';
import {getDistanceKm} from '../../geo/getDistanceKm';
import type {AssistantContext} from '../AssistantContext';
import {isTimeOrder, type AssistantQuery} from '../AssistantQuery';
import type {ReplySegment} from '../AssistantReply';
import {getMessages} from '../messages/getMessages';
import {createLocaleCards, type Answer} from './Answer';
import {answerNoMatch} from './answerNoMatch';
import {answerNearestSchedule, answerSchedule} from './answerSchedule';
import {answerServices} from './answerServices';
import {isConstrained} from './createServiceFilters';
import {appendNextService, describeLocale} from './describeMatch';
import {createRadiusScope, type SearchScope} from './SearchScope';

function introduceLocale(locale: Locale, scope: SearchScope, context: AssistantContext): ReplySegment[] {
  const messages = getMessages(context);
  const match = describeLocale(locale, context);
  if (scope.text.kind !== 'device') {
    return scope.localeCount === undefined
      ? messages.localesAround(scope.text.name, match)
      : messages.localesInside(scope.text.name, scope.localeCount, match);
  }
  return getDistanceKm(scope.origin, locale) <= NEARBY_RADIUS_KM
    ? messages.nearestLocale(match)
    : messages.distantLocale(formatRadius(NEARBY_RADIUS_KM, context.usesMetricSystem), match);
}

/** Answers a question about the locales around a position or inside a place. */
export function answerArea(query: AssistantQuery, scope: SearchScope, context: AssistantContext): Answer {
  if (isConstrained(query) || isTimeOrder(query.intent)) {
    return answerServices(query, scope, context);
  }

  const scopeLocales = scope.listNearestLocales({});
  if (query.intent === 'schedule' && scopeLocales[0]) {
    if (scope.text.kind === 'device') {
      return answerNearestSchedule(scopeLocales[0], context);
    }
    if (scopeLocales.length === 1) {
      return answerSchedule(query, scopeLocales[0], context);
    }
  }

  const locales =
    scopeLocales.length > 0
      ? scopeLocales
      : createRadiusScope(scope.text, scope.origin, context, Infinity).listNearestLocales({});
  if (!locales[0]) {
    return answerNoMatch(query, scope, context);
  }
  return {
    segments: appendNextService(introduceLocale(locales[0], scope, context), locales[0], context),
    cards: createLocaleCards(locales),
  };
}
