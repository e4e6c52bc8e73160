// The stages, in order:
// 1. extractDates takes out the dates in digits, and tokenizeQuestion splits the rest into corrected words.
// 2. tagPhrases looks the words up in the vocabulary. tagNames and tagUnlistedNames then mark the names.
// 3. isAboutDirectory rejects other subjects.
// 4. parseIntent, parseLocation and parseConstraints build the query, on top of the previous one for a follow-up.

import type {AssistantContext} from '../AssistantContext';
import type {AssistantQuery} from '../AssistantQuery';
import {extractDates} from './extractDates';
import {isAboutDirectory} from './isAboutDirectory';
import {isFollowUp} from './isFollowUp';
import {parseConstraints} from './parseConstraints';
import {parseIntent} from './parseIntent';
import {parseLocation} from './parseLocation';
import {hasType, isType, type Phrase} from './Phrase';
import {tagNames} from './tagNames';
import {tagPhrases} from './tagPhrases';
import {tagUnlistedNames} from './tagUnlistedNames';
import {tokenizeQuestion} from './tokenizeQuestion';

const MAX_QUESTION_LENGTH = 300;

export type NonQueryKind = 'greeting' | 'thanks' | 'unrelated';

export type ParsedQuestion = {kind: 'query'; query: AssistantQuery} | {kind: NonQueryKind};

export type ParseContext = Pick<AssistantContext, 'directory' | 'position' | 'previousQuery'>;

function getNonQueryKind(phrases: readonly Phrase[]): NonQueryKind {
  if (hasType(phrases, 'thanks') && !hasType(phrases, 'otherSubject', 'unsupported', 'unknown')) {
    return 'thanks';
  }
  const hasNoSubject = phrases.every(phrase => isType(phrase, 'filler', 'common', 'person', 'in', 'to'));
  return hasNoSubject && phrases.some(({isGreeting}) => isGreeting) ? 'greeting' : 'unrelated';
}

/** Parses a question in English, Filipino or a mix of both. A follow-up refines context.previousQuery. */
export function parseQuestion(question: string, context: ParseContext): ParsedQuestion {
  const {directory, position, previousQuery} = context;
  const index = directory.getSearchIndex();
  const expectsLocation = !position && previousQuery?.location.kind === 'device';
  const {text, dates} = extractDates(question.slice(0, MAX_QUESTION_LENGTH));
  const words = tokenizeQuestion(text, index.names);
  const phrases = tagUnlistedNames(tagNames(tagPhrases(words), index), expectsLocation);
  if (!isAboutDirectory(phrases, previousQuery !== undefined)) {
    return {kind: getNonQueryKind(phrases)};
  }

  const inherited = isFollowUp(phrases) ? previousQuery : undefined;
  const intent = parseIntent(phrases) ?? inherited?.intent ?? 'services';
  const asksForNearest = hasType(phrases, 'nearest') || (expectsLocation && inherited?.intent === 'nearest');
  const statedLocation = parseLocation(phrases, {asksForNearest, asksForSchedule: intent === 'schedule'}, context);
  const location = statedLocation ?? inherited?.location ?? {kind: 'device'};
  return {kind: 'query', query: {intent, location, ...parseConstraints(phrases, dates, inherited)}};
}
