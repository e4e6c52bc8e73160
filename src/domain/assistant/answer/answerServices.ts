import type {AssistantContext} from '../AssistantContext';
import {isTimeOrder, type AssistantQuery} from '../AssistantQuery';
import {getMessages} from '../messages/getMessages';
import type {Answer} from './Answer';
import {answerNoMatch} from './answerNoMatch';
import {describeConstraints, describeMatch} from './describeMatch';
import {createCards, findServices} from './findServices';
import type {SearchScope} from './SearchScope';

/** Answers with the services of scope that match query. */
export function answerServices(query: AssistantQuery, scope: SearchScope, context: AssistantContext): Answer {
  const {intent, time} = query;
  const matches = findServices(scope, query, intent, context.timeContext);
  if (!matches[0]) {
    // Someone who asks for 7:00 is also served by 7:30. The reply then says "around 7:00".
    return time?.kind === 'clock' && time.relation === 'at'
      ? answerServices({...query, time: {...time, relation: 'around'}}, scope, context)
      : answerNoMatch(query, scope, context);
  }

  const messages = getMessages(context);
  const service = describeConstraints(query, context);
  const match = describeMatch(matches[0], context);
  const cards = createCards(matches);
  if (isTimeOrder(intent)) {
    return {segments: messages.orderedService(intent, service, scope.text, match), cards};
  }
  if (scope.text.kind === 'device') {
    return {segments: messages.nearestService(service, match), cards};
  }
  if (scope.text.kind === 'locale') {
    return {segments: messages.orderedService('next', service, scope.text, match), cards};
  }
  return {segments: messages.scopedService(service, scope.text, match), cards};
}
