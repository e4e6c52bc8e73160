import {NEARBY_RADIUS_KM} from '../../geo/findNearbyLocales';
import {formatRadius} from '../../geo/formatDistance';
import {MINUTES_PER_HOUR} from '../../time/timeUnits';
import type {AssistantContext} from '../AssistantContext';
import type {AssistantQuery, Intent, ServiceConstraints} from '../AssistantQuery';
import type {ReplySegment} from '../AssistantReply';
import {joinSegments} from '../messages/createSegments';
import {getMessages} from '../messages/getMessages';
import type {Answer} from './Answer';
import {getStartMinuteRange} from './createServiceFilters';
import {describeConstraints, describeMatch} from './describeMatch';
import {createCards, findServices} from './findServices';
import {createRadiusScope, type SearchScope} from './SearchScope';

/** A request from this time on is offered the last service of its day, and an earlier one the first. */
const LATE_REQUEST_MINUTE = 9 * MINUTES_PER_HOUR;

/** Returns a sentence, with a leading space, that offers the best service of scope that meets constraints. */
function offerService(
  scope: SearchScope,
  constraints: ServiceConstraints,
  intent: Intent,
  context: AssistantContext,
): ReplySegment[] | undefined {
  const [match] = findServices(scope, constraints, intent, context.timeContext);
  const service = describeConstraints({languages: constraints.languages, audience: constraints.audience}, context);
  return match && joinSegments([' ', getMessages(context).alternativeService(service, describeMatch(match, context))]);
}

/** Offers the same kind of service in scope at another time of the requested day, or else on any day. */
function offerOtherTime(
  {languages, audience, day, time}: AssistantQuery,
  scope: SearchScope,
  context: AssistantContext,
) {
  const order = time && getStartMinuteRange(time).min >= LATE_REQUEST_MINUTE ? 'latest' : 'earliest';
  const sameDayOffer = day && time && offerService(scope, {languages, audience, day}, order, context);
  return sameDayOffer ?? ((day ?? time) && offerService(scope, {languages, audience}, 'next', context));
}

/** Says that scope has no matching service, and offers the closest alternative. */
export function answerNoMatch(query: AssistantQuery, scope: SearchScope, context: AssistantContext): Answer {
  const messages = getMessages(context);
  const service = describeConstraints(query, context);
  const worldScope = createRadiusScope(scope.text, scope.origin, context, Infinity);
  const otherTimeOffer = offerOtherTime(query, scope, context);

  const distantMatches =
    scope.text.kind === 'device' ? findServices(worldScope, query, 'nearest', context.timeContext) : [];
  if (distantMatches[0]) {
    const radius = formatRadius(NEARBY_RADIUS_KM, context.usesMetricSystem);
    const sentence = messages.distantService(service, radius, describeMatch(distantMatches[0], context));
    return {segments: joinSegments([sentence, otherTimeOffer ?? '']), cards: createCards(distantMatches)};
  }

  const offer =
    otherTimeOffer ??
    offerService(worldScope, query, 'nearest', context) ??
    offerService(worldScope, {}, 'nearest', context);
  return {segments: joinSegments([messages.noService(service, scope.text), offer ?? ''])};
}
