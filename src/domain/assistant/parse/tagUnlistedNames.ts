import {DESIGNATOR_TERMS} from '../../search/nameVocabulary';
import {BENEFICIARY_PREPOSITIONS, INFLECTED_WORD_PATTERN} from '../vocabulary/contextWords';
import {
  createPhrase,
  findNext,
  findPrevious,
  hasType,
  isCapitalized,
  isText,
  isType,
  NOUN_TYPES,
  type Phrase,
} from './Phrase';

const MIN_NAME_LENGTH = 3;

function isNameWord(phrase: Phrase | undefined): boolean {
  return (
    phrase?.type === 'unknown' &&
    phrase.words.every(({sourceText, term}) => !INFLECTED_WORD_PATTERN.test(sourceText) && !DESIGNATOR_TERMS.has(term))
  );
}

/** Tests for "near the airport", which is not the user's position, unlike "near my hotel". */
function isLandmark(phrases: readonly Phrase[], index: number): boolean {
  if (!isType(phrases[index], 'otherSubject') || isType(phrases[index + 1], 'possessive')) {
    return false;
  }
  const previous = findPrevious(phrases, index, 'filler');
  const head = findPrevious(phrases, index, 'filler', 'to');
  return isType(previous, 'near') || (isType(previous, 'to') && isType(head, 'locale'));
}

/** Tests whether the phrases from start to end, exclusive, stand where only a location can. */
function isInLocationSlot(phrases: readonly Phrase[], start: number, end: number): boolean {
  const previous = findPrevious(phrases, start, 'filler', 'common', 'where', 'unknown');
  const head = previous && findPrevious(phrases, phrases.indexOf(previous), 'filler', 'constraint');
  const next = findNext(phrases, end - 1);
  if (isType(next, 'possessive')) {
    return false;
  }
  if (isType(previous, 'in', 'near') || phrases[start - 1]?.text === 'on') {
    return true;
  }
  if (isType(previous, 'from')) {
    return isType(head, ...NOUN_TYPES);
  }
  // A service is for a kind of person, but a schedule is for a locale.
  if (isText(previous, BENEFICIARY_PREPOSITIONS)) {
    return isType(head, 'schedule');
  }
  if (isType(previous, 'of', 'to')) {
    return isType(head, ...NOUN_TYPES) || isCapitalized(phrases[start]);
  }
  // Without a preposition: "Narnia locale", "worship service Narnia", "how about Narnia".
  const isBesideNoun =
    isType(next, 'locale', 'worship') ||
    (next === undefined && isType(findPrevious(phrases, start), 'locale', 'worship', 'schedule', 'followUp'));
  return isBesideNoun && !hasType(phrases, 'here', 'nearest', 'next');
}

/**
 * Returns phrases with the unknown words that stand for a location merged into a name that has no records.
 * expectsLocation is true when the assistant has just asked for a city, so that bare words are a location too.
 */
export function tagUnlistedNames(phrases: readonly Phrase[], expectsLocation: boolean): Phrase[] {
  const isBareLocation = expectsLocation && phrases.every(phrase => isType(phrase, 'unknown', 'filler'));
  const taggedPhrases = [...phrases];
  for (let start = 0; start < taggedPhrases.length; start += 1) {
    const startsWithLandmark = isLandmark(taggedPhrases, start);
    let end = startsWithLandmark ? start + 1 : start;
    while (isNameWord(taggedPhrases[end]) && taggedPhrases[end]?.clauseIndex === taggedPhrases[start]?.clauseIndex) {
      end += 1;
    }

    const words = taggedPhrases.slice(start, end).flatMap(phrase => phrase.words);
    const name = {...createPhrase(words, {type: 'name'}), recordIndexes: []};
    const isLongEnough = name.text.length >= MIN_NAME_LENGTH;
    const isLocation = isLongEnough && (isBareLocation || isInLocationSlot(taggedPhrases, start, end));
    if (startsWithLandmark || isLocation) {
      taggedPhrases.splice(start, end - start, name);
    }
  }
  return taggedPhrases;
}
