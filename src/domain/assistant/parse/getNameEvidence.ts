import {PREPOSITION_OBJECTS} from '../vocabulary/commonWords';
import {findNeighbor, hasType, isCapitalized, isType, NOUN_TYPES, PREPOSITION_TYPES, type Phrase} from './Phrase';

/**
 * How strongly a question suggests that some of its words are a name.
 * possible words are a name when they match one exactly. probable words may also be incomplete or misspelled.
 */
export type NameEvidence = 'none' | 'possible' | 'probable';

const NAME_SUFFIX_PATTERN = /^(city|gws)$/;
/** Articles, Filipino linkers and pronouns, which mark the word beside them as an ordinary word. */
const PRECEDING_LINKER_PATTERN = /^(an?|na|mas|medyo|mag|(a?ko|kami|ba|po|pu?wede|sana|sobra)ng)$/;
const FOLLOWING_PRONOUN_PATTERN = /^(a?ko|kami|tayo|mo|namin)(ng)?$/;

/** Many locales are named with ordinary words, such as Parang or Better Living, which need a cue to count as names. */
function isOrdinaryWordName(phrases: readonly Phrase[], start: number, end: number): boolean {
  const span = phrases.slice(start, end);
  const previous = findNeighbor(phrases, start, -1);
  const next = findNeighbor(phrases, end - 1, 1);
  const head = findNeighbor(phrases, start - 1, -1, 'filler');
  const isComplete = !isType(next, 'possessive', 'common', 'unknown', 'otherSubject', 'number', 'clockPrefix');
  const followsNoun = isType(previous, 'of') && isType(head, 'locale', 'schedule');
  const hasPreposition = isComplete && (followsNoun || isType(previous, 'in', 'near'));
  const precedesNoun = previous === undefined && isType(next, 'locale', 'schedule');

  if (span.length > 1) {
    const words = span.flatMap(phrase => phrase.words);
    const hasContentWords = span.every(phrase => phrase.text.length > 2 || isType(phrase, 'number'));
    return (
      NAME_SUFFIX_PATTERN.test(words.at(-1)?.text ?? '') ||
      hasPreposition ||
      (hasContentWords && (precedesNoun || hasType(span, 'common', 'otherSubject', 'wideArea')))
    );
  }
  if (followsNoun && isType(head, 'locale') && isComplete && !hasType(span, 'child')) {
    return true;
  }
  if (hasType(span, 'otherSubject') || PREPOSITION_OBJECTS.includes(span[0]?.text ?? '')) {
    return hasPreposition && isCapitalized(span[0]);
  }
  return hasType(span, 'common')
    ? hasPreposition || precedesNoun
    : hasPreposition && !hasType(span, 'constraint', 'child', 'number');
}

/** Weighs the phrases from start to end, exclusive, as a name. */
export function getNameEvidence(phrases: readonly Phrase[], start: number, end: number): NameEvidence {
  const span = phrases.slice(start, end);
  const endsWithClockTime = isType(span.at(-1), 'number') && /^[ap]m$/.test(phrases[end]?.text ?? '');
  if (isType(span[0], ...PREPOSITION_TYPES) || endsWithClockTime) {
    return 'none';
  }
  if (!hasType(span, 'unknown')) {
    return isOrdinaryWordName(phrases, start, end) ? 'possible' : 'none';
  }

  const previous = findNeighbor(phrases, start, -1);
  const hasCue =
    isType(findNeighbor(phrases, start, -1, 'filler'), ...PREPOSITION_TYPES, 'where', 'followUp') ||
    isType(previous, ...NOUN_TYPES) ||
    isType(findNeighbor(phrases, end - 1, 1, 'constraint'), ...NOUN_TYPES) ||
    isType(phrases[start - 1], 'name');
  if (hasCue || (start === 0 && phrases.slice(end).every(phrase => isType(phrase, 'constraint')))) {
    return 'probable';
  }
  const isOtherPartOfSpeech =
    isType(previous, 'person', 'possessive') ||
    PRECEDING_LINKER_PATTERN.test(previous?.text ?? '') ||
    FOLLOWING_PRONOUN_PATTERN.test(phrases[end]?.text ?? '');
  return isOtherPartOfSpeech ? 'none' : 'possible';
}
