import {GENERAL_QUESTION_WORDS, ORGANIZATION_PATTERN} from '../vocabulary/contextWords';
import type {PhraseType} from '../vocabulary/Meaning';
import {findClockTimes} from './findClockTimes';
import {
  findNext,
  findPrevious,
  getClause,
  hasType,
  isCapitalized,
  isText,
  isType,
  NOUN_TYPES,
  type Phrase,
} from './Phrase';
import {isNegated} from './selectRequestedPhrases';

/** An unknown word this short is a particle in text abbreviation, not a subject. */
const MAX_PARTICLE_LENGTH = 2;
const CHURCH_NOUN_TYPES: PhraseType[] = ['locale', 'worship', 'children'];
const QUESTION_TYPES: PhraseType[] = ['nearest', 'next', 'earliest', 'latest', 'when', 'where'];
const DETAIL_TYPES: PhraseType[] = ['nearest', 'earliest', 'constraint', 'name', 'wideArea'];
const FOLLOW_UP_DETAIL_TYPES: PhraseType[] = [
  ...DETAIL_TYPES,
  ...QUESTION_TYPES,
  'child',
  'adult',
  'here',
  'anyDay',
  'anyTime',
  'anyLanguage',
];

/** Tests for "at the mall" or "after my flight", where the other subject is not what the question asks for. */
function isBackground(phrases: readonly Phrase[], index: number): boolean {
  const previous = findPrevious(phrases, index, 'filler', 'possessive', 'otherSubject', 'name', 'of');
  return isType(previous, 'in', 'near', 'from', 'to') || (previous?.relation ?? 'around') !== 'around';
}

/** Tests for "nearest pharmacy to the chapel" and "food near the chapel". */
function isRequestedSubject(phrases: readonly Phrase[], index: number): boolean {
  const next = findNext(phrases, index, 'filler');
  const locatesByChurch =
    isType(next, 'near', 'in', 'to') && isType(findNext(phrases, index, 'filler', 'near', 'in', 'to'), 'locale');
  return (
    isType(findPrevious(phrases, index, 'filler'), 'nearest', 'next', 'where') ||
    (locatesByChurch && !isBackground(phrases, index))
  );
}

/** Tests for "local delicacies" and "lokal na produkto". */
function isLocalAdjective(phrases: readonly Phrase[], index: number): boolean {
  const hasLinker = phrases[index]?.text === 'lokal' && phrases[index + 1]?.text === 'na';
  const noun = findNext(phrases, hasLinker ? index + 1 : index);
  return (hasLinker || phrases[index]?.text === 'local') && isType(noun, 'unknown', 'otherSubject');
}

/** Tests for "upholstery service", "tide schedule" and "schedule ng ayuda sa Pasig". */
function isUnknownSubject(phrases: readonly Phrase[], index: number): boolean {
  const next = findNext(phrases, index);
  if (phrases[index]?.recordIndexes?.length === 0) {
    return isType(findPrevious(phrases, index, 'filler'), 'of') && isType(next, 'in') && !isCapitalized(phrases[index]);
  }
  const isOnlySubject = !hasType(phrases, 'service', 'name', 'constraint');
  return (
    isType(phrases[index], 'unknown') &&
    !isType(phrases[index - 1], 'name') &&
    (isOnlySubject || isType(next, 'service', 'schedule'))
  );
}

/** An unsupported topic is ignored when a later clause asks: "Bad weather today, where is the nearest chapel?" */
function isUnsupportedRequest(phrases: readonly Phrase[], {type, clauseIndex}: Phrase): boolean {
  return (
    type === 'unsupported' && !phrases.some(phrase => phrase.clauseIndex > clauseIndex && isType(phrase, ...NOUN_TYPES))
  );
}

/** Tests for "What is INC?" and "How do I join the church?", which have no place, time or service in them. */
function isAboutOrganization(phrases: readonly Phrase[]): boolean {
  const keywords = phrases.filter(
    phrase => !isType(phrase, 'filler', 'common', 'unknown', 'in', 'of', 'to', 'relation'),
  );
  return isText(phrases[0], GENERAL_QUESTION_WORDS) && keywords.every(({text}) => ORGANIZATION_PATTERN.test(text));
}

/** Tests for "time in London", in a question with no noun. */
function asksForCurrentTime(phrases: readonly Phrase[]): boolean {
  return (
    !hasType(phrases, 'constraint', 'next', 'earliest', 'latest') &&
    phrases.some(({text}, index) => text === 'time' && findNext(phrases, index, 'filler', 'now')?.text === 'in')
  );
}

/** Tests a question with no noun, such as "English on Sunday?". Its request may have no words about anything else. */
function isBareRequest(phrases: readonly Phrase[], hasPreviousQuery: boolean): boolean {
  // A date alone, as in "When is Christmas?", only refines a previous question.
  const details = hasPreviousQuery
    ? phrases.filter(phrase => isType(phrase, ...FOLLOW_UP_DETAIL_TYPES))
    : phrases.filter(phrase => isType(phrase, ...DETAIL_TYPES) && !phrase.date && !isNegated(phrases, phrase));
  const lastDetail = details.at(-1) ?? findClockTimes(phrases).at(-1)?.phrase;
  if (!lastDetail || asksForCurrentTime(phrases)) {
    return false;
  }
  const requestClause = getClause(phrases, lastDetail);
  const allowsCommonWords = hasPreviousQuery && hasType(phrases, 'followUp', 'negation');
  return !hasType(requestClause, 'otherSubject', 'unknown') && (allowsCommonWords || !hasType(requestClause, 'common'));
}

/** Tests whether a question asks about locales or their services. The fewer church words it has, the stricter. */
export function isAboutDirectory(allPhrases: readonly Phrase[], hasPreviousQuery: boolean): boolean {
  const phrases = allPhrases.filter(({type, text}) => type !== 'unknown' || text.length > MAX_PARTICLE_LENGTH);
  const subjectIndexes = [...phrases.keys()].filter(index => isType(phrases[index], 'otherSubject'));
  if (
    isAboutOrganization(phrases) ||
    phrases.some(phrase => isUnsupportedRequest(phrases, phrase)) ||
    subjectIndexes.some(index => isRequestedSubject(phrases, index))
  ) {
    return false;
  }
  if (phrases.some((phrase, index) => isType(phrase, ...CHURCH_NOUN_TYPES) && !isLocalAdjective(phrases, index))) {
    return true;
  }

  const subjectClauseIndexes = subjectIndexes
    .filter(index => !isBackground(phrases, index))
    .map(index => phrases[index]?.clauseIndex);
  const generalNouns = phrases.filter(phrase => isType(phrase, 'service', 'schedule'));
  if (generalNouns.length === 0) {
    return subjectClauseIndexes.length === 0 && isBareRequest(phrases, hasPreviousQuery);
  }
  return (
    !generalNouns.some(({clauseIndex}) => subjectClauseIndexes.includes(clauseIndex)) &&
    !phrases.some((_, index) => isUnknownSubject(phrases, index))
  );
}
