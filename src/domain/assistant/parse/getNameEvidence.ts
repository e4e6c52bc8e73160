import {findNeighbor, hasType, isType, NOUN_TYPES, PREPOSITION_TYPES, type Phrase} from './Phrase';

/**
 * How strongly a question suggests that some of its words are a name.
 * possible words are a name when they match one exactly. probable words may also be incomplete or misspelled.
 */
export type NameEvidence = 'none' | 'possible' | 'probable';

const CAPITALIZED_PATTERN = /^[A-Z][a-z]/;

/** Many locales are named with ordinary words, such as Parang or Better Living, which need a cue to count as names. */
function isOrdinaryWordName(phrases: readonly Phrase[], start: number, end: number): boolean {
  const span = phrases.slice(start, end);
  const words = span.flatMap(phrase => phrase.words);
  const previous = findNeighbor(phrases, start, -1);
  const next = findNeighbor(phrases, end - 1, 1);
  const head = findNeighbor(phrases, start - 1, -1, 'filler');
  const isComplete = !isType(next, 'possessive', 'common', 'unknown', 'otherSubject', 'number', 'clockPrefix');
  const followsNoun = isType(previous, 'of') && isType(head, 'locale', 'schedule') && isComplete;
  const followsPreposition = isType(previous, 'in', 'near') && isComplete;

  if (span.length > 1) {
    const isContentPhrase = span.every(phrase => phrase.text.length > 2 || isType(phrase, 'number'));
    return (
      isContentPhrase && (followsNoun || followsPreposition || hasType(span, 'common', 'otherSubject', 'wideArea'))
    );
  }
  if (hasType(span, 'common')) {
    return followsNoun || followsPreposition || (previous === undefined && isType(next, 'locale', 'schedule'));
  }
  const isCapitalized = words.every(({sourceText}) => CAPITALIZED_PATTERN.test(sourceText));
  return (
    hasType(span, 'filler', 'otherSubject', 'unsupported', 'relation', 'thanks', 'person') &&
    ((followsNoun && isType(head, 'locale') && next === undefined) ||
      ((followsNoun || followsPreposition) && isCapitalized))
  );
}

/** Weighs the phrases from start to end, exclusive, as a name. */
export function getNameEvidence(phrases: readonly Phrase[], start: number, end: number): NameEvidence {
  const span = phrases.slice(start, end);
  if (
    isType(span[0], ...PREPOSITION_TYPES) ||
    (isType(span.at(-1), 'number') && /^[ap]m$/.test(phrases[end]?.text ?? ''))
  ) {
    return 'none';
  }
  if (!hasType(span, 'unknown')) {
    return isOrdinaryWordName(phrases, start, end) ? 'possible' : 'none';
  }

  const previous = findNeighbor(phrases, start, -1, 'filler');
  if (isType(phrases[start - 1], 'person')) {
    return 'none';
  }
  const hasCue =
    isType(previous, ...PREPOSITION_TYPES, ...NOUN_TYPES, 'where', 'followUp') ||
    isType(findNeighbor(phrases, end - 1, 1, 'constraint'), ...NOUN_TYPES) ||
    isType(phrases[start - 1], 'name');
  const otherPhrases = [...phrases.slice(0, start), ...phrases.slice(end)];
  if (hasCue || !hasType(otherPhrases, 'common', 'unknown')) {
    return 'probable';
  }
  const clause = otherPhrases.filter(({clauseIndex}) => clauseIndex === span[0]?.clauseIndex);
  return span.length > 1 || !hasType(clause, 'common') ? 'possible' : 'none';
}
