import type {AssistantContext} from '../AssistantContext';
import type {AssistantQuery, Intent} from '../AssistantQuery';
import {isAboutDirectory} from './isAboutDirectory';
import {parseConstraints} from './parseConstraints';
import {parseLocation} from './parseLocation';
import {findNeighbor, hasType, isType, NOUN_TYPES, type Phrase} from './Phrase';
import {tagNames} from './tagNames';
import {tagPhrases} from './tagPhrases';
import {tagUnlistedNames} from './tagUnlistedNames';
import {tokenizeQuestion} from './tokenizeQuestion';

export type ParsedQuestion = {kind: 'query'; query: AssistantQuery} | {kind: 'thanks'} | {kind: 'unrelated'};

export type ParseContext = Pick<AssistantContext, 'directory' | 'position' | 'previousQuery'>;

/** Returns the intent that phrases state outright. "next" and "last" before a day only qualify that day. */
function parseStatedIntent(phrases: readonly Phrase[]): Intent | undefined {
  const orderPhrases = phrases.filter((phrase, index) => {
    const next = findNeighbor(phrases, index, 1, 'filler');
    return (
      phrase.type === 'earliest' || !next?.day || isType(findNeighbor(phrases, index, 1, 'constraint'), ...NOUN_TYPES)
    );
  });
  const orderIntent = (['earliest', 'next', 'latest'] as const).find(intent => hasType(orderPhrases, intent));
  if (orderIntent) {
    return orderIntent;
  }
  if (hasType(phrases, 'schedule')) {
    return 'schedule';
  }
  if (hasType(phrases, 'now') && hasType(phrases, 'worship', 'service')) {
    return 'next';
  }
  if (hasType(phrases, 'when')) {
    return hasType(phrases, 'name', 'locale', 'there', 'constraint') ? 'schedule' : 'next';
  }
  const asksForLocale = hasType(phrases, 'where', 'locale') && !hasType(phrases, 'worship', 'service');
  return hasType(phrases, 'nearest') || asksForLocale ? 'nearest' : undefined;
}

/** A follow-up is a fragment, refers back, or is marked as one without being a complete question. */
function isFollowUp(phrases: readonly Phrase[]): boolean {
  if (!hasType(phrases, 'locale', 'worship', 'service', 'schedule')) {
    return !(hasType(phrases, 'children') && hasType(phrases, 'nearest', 'next', 'where', 'here', 'name'));
  }
  if (hasType(phrases, 'there') && !hasType(phrases, 'name', 'here')) {
    return true;
  }
  const firstPhrase = phrases.find(phrase => !isType(phrase, 'filler', 'thanks'));
  const isMarked = hasType(phrases, 'followUp') || isType(firstPhrase, 'conjunction');
  return isType(firstPhrase, 'followUp') || (isMarked && !hasType(phrases, 'nearest', 'here'));
}

/** Parses a question in English, Filipino or a mix of both. A follow-up refines context.previousQuery. */
export function parseQuestion(question: string, context: ParseContext): ParsedQuestion {
  const index = context.directory.getSearchIndex();
  const expectsLocation = !context.position && context.previousQuery?.location.kind === 'device';
  const words = tokenizeQuestion(question, index.names);
  const phrases = tagUnlistedNames(tagNames(tagPhrases(words), index), expectsLocation);
  if (!isAboutDirectory(phrases, context.previousQuery !== undefined)) {
    const isThanks = hasType(phrases, 'thanks') && !hasType(phrases, 'otherSubject', 'unsupported', 'unknown');
    return {kind: isThanks ? 'thanks' : 'unrelated'};
  }

  const inherited = isFollowUp(phrases) ? context.previousQuery : undefined;
  const intent = parseStatedIntent(phrases) ?? inherited?.intent ?? 'services';
  const asksForNearest = hasType(phrases, 'nearest') || (expectsLocation && inherited?.intent === 'nearest');
  const location = parseLocation(phrases, {asksForNearest, asksForSchedule: intent === 'schedule'}, context) ??
    inherited?.location ?? {kind: 'device'};
  return {kind: 'query', query: {intent, location, ...parseConstraints(phrases, inherited)}};
}
