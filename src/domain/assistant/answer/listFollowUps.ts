import type {AssistantContext} from '../AssistantContext';
import type {AssistantQuery} from '../AssistantQuery';
import type {ReplyCard} from '../AssistantReply';
import {ASSISTANT_SCREEN_TEXT} from '../assistantScreenText';
import {getMessages} from '../messages/getMessages';
import {SUNDAY} from '../vocabulary/constraintPhrases';
import {isConstrained} from './createServiceFilters';
import {suggestSchedule} from './suggestSchedule';

/** Returns questions that refine query, or the initial suggestions when its answer has no cards. */
export function listFollowUps(
  query: AssistantQuery,
  [firstCard]: readonly ReplyCard[],
  context: AssistantContext,
): string[] {
  if (!firstCard) {
    return ASSISTANT_SCREEN_TEXT[context.languageCode].suggestions;
  }

  const {followUps} = getMessages(context);
  const includesSunday = query.day?.kind === 'weekly' && query.day.daysOfWeek.includes(SUNDAY);
  const periodFollowUp = includesSunday ? followUps.morning : followUps.evening;
  const listsWeek = query.intent === 'schedule' && query.location.kind !== 'place' && !isConstrained(query);
  return [
    includesSunday ? followUps.midweek : followUps.sunday,
    (query.day ?? query.date) && !query.time ? periodFollowUp : undefined,
    query.languages ? undefined : followUps.english,
    listsWeek ? undefined : suggestSchedule(firstCard.locale, context),
  ].filter(suggestion => suggestion !== undefined);
}
