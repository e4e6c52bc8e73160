import {getVocabulary} from '../vocabulary/getVocabulary';
import type {Meaning} from '../vocabulary/Meaning';
import {createPhrase, type Phrase, type Word} from './Phrase';

const MAX_PHRASE_WORD_COUNT = 4;
/** "pinaka malapit" and "week end" are one word each. Shorter words would join by accident, as in "do on". */
const MIN_JOINED_LENGTH = 7;

function findMeaning(words: Word[]): Meaning | undefined {
  if (words[0]?.clauseIndex !== words.at(-1)?.clauseIndex) {
    return undefined;
  }
  const spellings = words.map(({spelling}) => spelling);
  const joinedText = spellings.join('');
  if (words.length === 1 && /^\d{1,4}$/.test(joinedText)) {
    return {type: 'number', digits: joinedText};
  }
  const vocabulary = getVocabulary();
  // A preposition does not join the name after it: "sa Kayan" is not "sakayan".
  const canJoin = joinedText.length >= MIN_JOINED_LENGTH && vocabulary.get(spellings[0] ?? '')?.type !== 'in';
  return (
    vocabulary.get(words.map(({text}) => text).join(' ')) ??
    vocabulary.get(spellings.join(' ')) ??
    (canJoin ? vocabulary.get(joinedText) : undefined)
  );
}

function readPhrase(words: Word[]): Phrase {
  const meaning = findMeaning(words);
  if (meaning || words.length === 1) {
    return createPhrase(words, meaning ?? {type: 'unknown'});
  }
  return readPhrase(words.slice(0, -1));
}

/** Splits words into the longest vocabulary phrases. Any other word is a phrase of type unknown. */
export function tagPhrases(words: Word[]): Phrase[] {
  const phrases: Phrase[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const phrase = readPhrase(words.slice(wordIndex, wordIndex + MAX_PHRASE_WORD_COUNT));
    phrases.push(phrase);
    wordIndex += phrase.words.length;
  }
  return phrases;
}
