import {groupItems} from '../../collection/groupItems';
import type {NameIndex} from '../../search/buildNameIndex';
import {isWithinEditDistance} from '../../search/isWithinEditDistance';
import {findEqualKeys, listCorrections} from '../../search/keyLookups';
import {getWorldPlaceNames} from '../../search/worldPlaceNames';
import {getVocabulary} from '../vocabulary/getVocabulary';
import type {PhraseType} from '../vocabulary/Meaning';
import {AFFIX_PATTERNS, applyRewrites, PHONETIC_REWRITES, ROOT_PATTERNS} from '../vocabulary/rewriteRules';
import {NOUN_TYPES, PREPOSITION_TYPES} from './Phrase';

const MIN_CORRECTED_LENGTH = 3;
const MIN_TYPO_LENGTH = 5;
const MIN_PHONETIC_LENGTH = 6;
const MIN_TWO_TYPO_LENGTH = 8;
const LETTERS_PER_PHONETIC_EDIT = 2.5;
/** A shorter month is too close to other words: "Mario" is not "Marso". */
const MIN_CORRECTED_DATE_LENGTH = 7;
/** The types of words that do not affect the query. Every other word is a keyword. */
const ORDINARY_TYPES: readonly PhraseType[] = [
  'filler',
  'common',
  'otherSubject',
  'unsupported',
  'person',
  'unit',
  'wideArea',
];

/** The types of words that are recognized even when badly misspelled. */
const CORE_TYPES: readonly PhraseType[] = [...NOUN_TYPES, 'nearest', 'constraint'];

function isCorrectionTarget(phrase: string): boolean {
  const isShortDate = phrase.length < MIN_CORRECTED_DATE_LENGTH && getVocabulary().get(phrase)?.date !== undefined;
  return !phrase.includes(' ') && !isShortDate;
}

let wordsByInitial: ReadonlyMap<string, string[]> | undefined;

function listWordsWithInitial(initial: string): string[] {
  wordsByInitial ??= groupItems([...getVocabulary().keys()].filter(isCorrectionTarget), word => word.charAt(0));
  return wordsByInitial.get(initial) ?? [];
}

function hasWordType(word: string | undefined, types: readonly PhraseType[]): boolean {
  return types.includes(getVocabulary().get(word ?? '')?.type ?? 'unknown');
}

/** Tests whether text is word with some vowels left out, as in "pnkmlapit". */
function isTextAbbreviation(text: string, word: string): boolean {
  let textIndex = 0;
  for (const letter of word) {
    if (letter === text[textIndex]) {
      textIndex += 1;
    } else if (!'aeiou'.includes(letter)) {
      return false;
    }
  }
  return textIndex === text.length;
}

/** Most short words are one edit from another word, so in a short word only swapped letters count as a typo. */
function isTypo(text: string, word: string): boolean {
  const sortLetters = (letters: string) => [...letters].sort().join('');
  return (
    isWithinEditDistance(text, word, 1) && (word.length >= MIN_TYPO_LENGTH || sortLetters(text) === sortLetters(word))
  );
}

function hasTwoTypos(text: string, word: string): boolean {
  return (
    word.length >= MIN_TWO_TYPO_LENGTH &&
    Math.abs(text.length - word.length) <= 1 &&
    isWithinEditDistance(text, word, 2)
  );
}

function isPhoneticSpelling(text: string, word: string): boolean {
  return (
    word.length >= MIN_PHONETIC_LENGTH &&
    applyRewrites(text, PHONETIC_REWRITES) === applyRewrites(word, PHONETIC_REWRITES) &&
    isWithinEditDistance(text, word, Math.floor(word.length / LETTERS_PER_PHONETIC_EDIT))
  );
}

function collapseRepeatedLetters(text: string): string {
  return text.replace(/(.)\1+/g, '$1');
}

/** Returns the vocabulary word that text inflects or stretches, as in "sundays" and "pleeease". */
function findBaseWord(text: string): string | undefined {
  const stems = AFFIX_PATTERNS.map(pattern => text.replace(pattern, '')).filter(
    stem => stem.length >= MIN_CORRECTED_LENGTH,
  );
  return (
    [...stems, collapseRepeatedLetters(text)].find(stem => getVocabulary().has(stem)) ??
    ROOT_PATTERNS.find(([pattern]) => pattern.test(text))?.[1]
  );
}

/** Returns the vocabulary word that text abbreviates or misspells by one edit, a keyword if there is one. */
function findSimilarWord(text: string, previousText: string | undefined): string | undefined {
  const spellings = [...new Set([text, collapseRepeatedLetters(text)])];
  const similarWords = listWordsWithInitial(text.charAt(0)).filter(
    word => isTextAbbreviation(text, word) || spellings.some(spelling => isTypo(spelling, word)),
  );
  const keyword = similarWords.find(word => !hasWordType(word, ORDINARY_TYPES));
  // After a preposition, text is more likely the name of a place than a misspelled ordinary word.
  return keyword ?? (hasWordType(previousText, PREPOSITION_TYPES) ? undefined : similarWords[0]);
}

function isListedName(text: string, names: NameIndex): boolean {
  return findEqualKeys(names.keys, text).length > 0;
}

function isMisspelledName(text: string, names: NameIndex): boolean {
  return listCorrections(names.keys, text).some(correction => isListedName(correction, names));
}

/** Returns the core word that text spells by sound or with two typos, unless a listed name is only one typo away. */
function findMisspelledCoreWord(text: string, names: NameIndex): string | undefined {
  if (text.length < MIN_PHONETIC_LENGTH || isMisspelledName(text, names)) {
    return undefined;
  }
  const coreWords = listWordsWithInitial(text.charAt(0)).filter(word => hasWordType(word, CORE_TYPES));
  return coreWords.find(word => isPhoneticSpelling(text, word)) ?? coreWords.find(word => hasTwoTypos(text, word));
}

function isKnownWord(text: string, names: NameIndex): boolean {
  return getVocabulary().has(text) || getWorldPlaceNames().has(text) || isListedName(text, names);
}

/** Returns the vocabulary word that text inflects, abbreviates or misspells, or else text. */
export function correctSpelling(text: string, previousText: string | undefined, names: NameIndex): string {
  if (text.length < MIN_CORRECTED_LENGTH || /^\d+$/.test(text) || isKnownWord(text, names)) {
    return text;
  }
  return findBaseWord(text) ?? findSimilarWord(text, previousText) ?? findMisspelledCoreWord(text, names) ?? text;
}
