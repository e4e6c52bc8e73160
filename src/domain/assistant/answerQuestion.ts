import {answerQuery} from './answer/answerQuery';
import {listFollowUps} from './answer/listFollowUps';
import type {AssistantContext} from './AssistantContext';
import type {AssistantReply} from './AssistantReply';
import {ASSISTANT_SCREEN_TEXT} from './assistantScreenText';
import {formatBullets, joinSegments} from './messages/createSegments';
import {getMessages} from './messages/getMessages';
import {parseQuestion, type NonQueryKind} from './parse/parseQuestion';

function getNonQueryText(kind: NonQueryKind, context: AssistantContext): string {
  const messages = getMessages(context);
  return kind === 'thanks' ? messages.thanks : messages[kind] + formatBullets(messages.sampleQuestions);
}

/** Answers a question in English, Filipino or a mix of both, in the language of context.languageCode. */
export function answerQuestion(question: string, context: AssistantContext): AssistantReply {
  const parsed = parseQuestion(question, context);
  if (parsed.kind !== 'query') {
    return {
      segments: joinSegments([getNonQueryText(parsed.kind, context)]),
      cards: [],
      suggestions: ASSISTANT_SCREEN_TEXT[context.languageCode].suggestions,
      needsPosition: false,
      query: undefined,
    };
  }

  const {query} = parsed;
  const {segments, cards = [], needsPosition = false, suggestions} = answerQuery(query, context);
  return {segments, cards, suggestions: suggestions ?? listFollowUps(query, cards, context), needsPosition, query};
}
