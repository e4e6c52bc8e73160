import {LINKER_PATTERN, MERIDIEM_WORDS, PRONOUN_PATTERN} from '../vocabulary/contextWords';
import {isOrdinaryWordName} from './isOrdinaryWordName';
import {findNext, findPrevious, hasType, isText, isType, NOUN_TYPES, PREPOSITION_TYPES, type Phrase} from './Phrase';

/**
 * How strongly a question suggests that some of its words are a name.
 * possible words are a name when they match one exactly. probable words may also be incomplete or misspelled.
 */
export type NameEvidence = 'none' | 'possible' | 'probable';

/** Tests for "in X", "schedule X", "X schedule" and "San Jose X". */
function hasNameCue(phrases: readonly Phrase[], start: number, end: number): boolean {
  return (
    isType(findPrevious(phrases, start, 'filler'), ...PREPOSITION_TYPES, 'where', 'followUp') ||
    isType(findPrevious(phrases, start), ...NOUN_TYPES) ||
    isType(findNext(phrases, end - 1, 'constraint'), ...NOUN_TYPES) ||
    isType(phrases[start - 1], 'name')
  );
}

/** Tests for "X" and "X Sunday" as a whole question. */
function isOnlySubject(phrases: readonly Phrase[], start: number, end: number): boolean {
  return start === 0 && phrases.slice(end).every(phrase => isType(phrase, 'constraint'));
}

/** Tests for "si X", "a X" and "X ako". */
function isOtherPartOfSpeech(phrases: readonly Phrase[], start: number, end: number): boolean {
  const previous = findPrevious(phrases, start);
  return (
    isType(previous, 'person', 'possessive') ||
    LINKER_PATTERN.test(previous?.text ?? '') ||
    PRONOUN_PATTERN.test(phrases[end]?.text ?? '')
  );
}

/** Weighs the phrases from start to end, exclusive, as a name. */
export function getNameEvidence(phrases: readonly Phrase[], start: number, end: number): NameEvidence {
  const span = phrases.slice(start, end);
  const endsWithClockTime = isType(span.at(-1), 'number') && isText(phrases[end], MERIDIEM_WORDS);
  if (isType(span[0], ...PREPOSITION_TYPES) || endsWithClockTime) {
    return 'none';
  }
  if (!hasType(span, 'unknown')) {
    return isOrdinaryWordName(phrases, start, end) ? 'possible' : 'none';
  }
  if (hasNameCue(phrases, start, end) || isOnlySubject(phrases, start, end)) {
    return 'probable';
  }
  return isOtherPartOfSpeech(phrases, start, end) ? 'none' : 'possible';
}
