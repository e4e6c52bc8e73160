import {DESIGNATOR_TERMS} from '../../search/nameVocabulary';
import {createPhrase, findNeighbor, hasType, isCapitalized, isType, NOUN_TYPES, type Phrase} from './Phrase';

const MIN_NAME_LENGTH = 3;
/** Affixes of English and Filipino verbs and adverbs. A capitalized word is not matched. */
const INFLECTED_WORD_PATTERN = /^((n|m|p)(ag|aka|aki)[a-z]{4,}|[a-z]{3,}(ing|ed|ly))$/;

function isNameWord(phrase: Phrase | undefined): boolean {
  return (
    phrase?.type === 'unknown' &&
    phrase.words.every(({sourceText, term}) => !INFLECTED_WORD_PATTERN.test(sourceText) && !DESIGNATOR_TERMS.has(term))
  );
}

/** Tests for "near the airport", which is not the user's position, unlike "near my hotel". */
function isLandmark(phrases: readonly Phrase[], index: number): boolean {
  const previous = findNeighbor(phrases, index, -1, 'filler');
  return (
    isType(phrases[index], 'otherSubject') &&
    (isType(previous, 'near') ||
      (isType(previous, 'to') && isType(findNeighbor(phrases, index, -1, 'filler', 'to'), 'locale'))) &&
    !isType(phrases[index + 1], 'possessive')
  );
}

/** Tests whether the phrases from start to end, exclusive, stand where only a location can. */
function isInLocationSlot(phrases: readonly Phrase[], start: number, end: number): boolean {
  const previous = findNeighbor(phrases, start, -1, 'filler', 'common', 'where', 'unknown');
  const head = previous && findNeighbor(phrases, phrases.indexOf(previous), -1, 'filler', 'constraint');
  const next = findNeighbor(phrases, end - 1, 1);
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
  if (previous?.text === 'for' || previous?.text === 'para sa') {
    return isType(head, 'schedule');
  }
  if (isType(previous, 'of', 'to')) {
    return isType(head, ...NOUN_TYPES) || isCapitalized(phrases[start]);
  }
  // Without a preposition: "Narnia locale", "worship service Narnia", "how about Narnia".
  const isBesideNoun =
    isType(next, 'locale', 'worship') ||
    (next === undefined && isType(findNeighbor(phrases, start, -1), 'locale', 'worship', 'schedule', 'followUp'));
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
    if (
      startsWithLandmark ||
      (name.text.length >= MIN_NAME_LENGTH && (isBareLocation || isInLocationSlot(taggedPhrases, start, end)))
    ) {
      taggedPhrases.splice(start, end - start, name);
    }
  }
  return taggedPhrases;
}
