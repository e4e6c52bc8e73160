import {AMBIGUOUS_NAMES, GENERIC_NAMES, MODIFIER_LINKERS, NAME_SUFFIXES} from '../vocabulary/contextWords';
import {findNext, findPrevious, hasType, isCapitalized, isText, isType, NOUN_TYPES, type Phrase} from './Phrase';

const MIN_CONTENT_WORD_LENGTH = 3;

/** The positions in a question that suggest a name X. */
interface NameCues {
  /** "lokal ng X". */
  isLocaleTitle: boolean;
  /** "sa X", "near X" or "schedule of X". */
  followsPreposition: boolean;
  /** "pagsamba sa X" or "services in X", with no word between. */
  locatesNoun: boolean;
  /** "X locale" or "X schedule" at the start of a clause. */
  precedesNoun: boolean;
  /** "X schedule" as the whole question. */
  isScheduleTitle: boolean;
}

/** Tests for "pagsamba sa X". With another subject as X, a general noun needs "in": "oras sa bangko" is a bank's. */
function followsLocatedNoun(phrases: readonly Phrase[], start: number): boolean {
  const noun = phrases[start - 2];
  const needsChurchNoun = isType(phrases[start], 'otherSubject') && phrases[start - 1]?.text !== 'in';
  return needsChurchNoun ? isType(noun, 'locale', 'worship') : isType(noun, ...NOUN_TYPES);
}

function findNameCues(phrases: readonly Phrase[], start: number, end: number): NameCues {
  const previous = findPrevious(phrases, start);
  const next = findNext(phrases, end - 1);
  const owner = isType(previous, 'of') ? findPrevious(phrases, start - 1, 'filler') : undefined;
  const isComplete = !isType(next, 'possessive', 'common', 'unknown', 'otherSubject', 'number', 'clockPrefix');
  const followsPreposition = isComplete && (isType(owner, 'locale', 'schedule') || isType(previous, 'in', 'near'));
  const precedesNoun = previous === undefined && isType(next, 'locale', 'schedule');
  const endsAfterNoun = () => phrases.slice(end + 1).every(phrase => isType(phrase, 'filler', 'constraint'));
  return {
    isLocaleTitle: isComplete && isType(owner, 'locale'),
    followsPreposition,
    locatesNoun: followsPreposition && followsLocatedNoun(phrases, start) && !isText(next, MODIFIER_LINKERS),
    precedesNoun,
    isScheduleTitle: start === 0 && isType(next, 'schedule') && endsAfterNoun(),
  };
}

function isMultiPhraseName(span: readonly Phrase[], cues: NameCues): boolean {
  const lastWord = span.at(-1)?.words.at(-1);
  if (isText(lastWord, NAME_SUFFIXES) || cues.followsPreposition || cues.isScheduleTitle) {
    return true;
  }
  const hasOnlyContentWords = span.every(({text, type}) => text.length >= MIN_CONTENT_WORD_LENGTH || type === 'number');
  return hasOnlyContentWords && (cues.precedesNoun || hasType(span, 'common', 'otherSubject', 'wideArea'));
}

function isSinglePhraseName(phrase: Phrase, cues: NameCues): boolean {
  if (cues.isLocaleTitle) {
    return phrase.type !== 'child';
  }
  if (isType(phrase, 'constraint', 'child', 'number')) {
    return false;
  }
  if (cues.followsPreposition && isCapitalized(phrase)) {
    return true;
  }
  if (isText(phrase, GENERIC_NAMES)) {
    return false;
  }
  if (isText(phrase, AMBIGUOUS_NAMES)) {
    return cues.locatesNoun || (cues.isScheduleTitle && phrase.type !== 'schedule');
  }
  if (isType(phrase, 'otherSubject')) {
    return cues.locatesNoun;
  }
  if (isType(phrase, 'common')) {
    return cues.followsPreposition || cues.precedesNoun;
  }
  return cues.followsPreposition || (cues.isScheduleTitle && isType(phrase, 'filler', 'there', 'relation'));
}

/**
 * Tests whether the vocabulary phrases from start to end, exclusive, may be a name.
 * Many locales are named with ordinary words, such as Parang or Better Living, which need a cue to count as names.
 */
export function isOrdinaryWordName(phrases: readonly Phrase[], start: number, end: number): boolean {
  const span = phrases.slice(start, end);
  const cues = findNameCues(phrases, start, end);
  return span.length === 1 && span[0] ? isSinglePhraseName(span[0], cues) : isMultiPhraseName(span, cues);
}
