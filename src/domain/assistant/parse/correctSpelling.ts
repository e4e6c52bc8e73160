import type {NameIndex} from '../../search/buildNameIndex';
import {findEqualKeys} from '../../search/findKeys';
import {groupItems} from '../../search/groupItems';
import {isWithinOneEdit} from '../../search/isWithinOneEdit';
import {getWorldPlaceNames} from '../../search/worldPlaceNames';
import {getVocabulary} from '../vocabulary/getVocabulary';
import type {PhraseType} from '../vocabulary/Meaning';
import {PREPOSITION_TYPES} from './Phrase';

const MIN_CORRECTED_LENGTH = 3;
const MIN_TYPO_LENGTH = 5;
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

/** Filipino roots that take too many affixes to list, with the vocabulary word for all their forms. */
const ROOT_PATTERNS: readonly [pattern: RegExp, word: string][] = [
  [/s(um)?[ai]mba(ng)?$/, 'samba'],
  [/s[ai]mbahan/, 'sambahan'],
  [/lapit$/, 'malapit'],
];
/** The plural or possessive s, the Filipino linker, and the prefix of "panghapon". */
const AFFIX_PATTERNS = [/s$/, /ng$/, /g$/, /^pang|g$/g];

let wordsByInitial: ReadonlyMap<string, string[]> | undefined;

function listWordsWithInitial(initial: string): string[] {
  wordsByInitial ??= groupItems(
    [...getVocabulary().keys()].filter(phrase => !phrase.includes(' ')),
    word => word.charAt(0),
  );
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
  return isWithinOneEdit(text, word) && (word.length >= MIN_TYPO_LENGTH || sortLetters(text) === sortLetters(word));
}

/** Returns the vocabulary word that text inflects, abbreviates or misspells, or else text. */
export function correctSpelling(text: string, previousText: string | undefined, names: NameIndex): string {
  const vocabulary = getVocabulary();
  const isName = getWorldPlaceNames().has(text) || findEqualKeys(names.keys, text).length > 0;
  if (vocabulary.has(text) || isName || text.length < MIN_CORRECTED_LENGTH || /^\d+$/.test(text)) {
    return text;
  }

  const collapsedText = text.replace(/(.)\1+/g, '$1');
  const stems = AFFIX_PATTERNS.map(pattern => text.replace(pattern, '')).filter(
    stem => stem.length >= MIN_CORRECTED_LENGTH,
  );
  const baseWord =
    [...stems, collapsedText].find(stem => vocabulary.has(stem)) ??
    ROOT_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
  if (baseWord !== undefined) {
    return baseWord;
  }

  const similarWords = listWordsWithInitial(text.charAt(0)).filter(
    word =>
      isTextAbbreviation(text, word) || isTypo(text, word) || (collapsedText !== text && isTypo(collapsedText, word)),
  );
  const keyword = similarWords.find(word => !hasWordType(word, ORDINARY_TYPES));
  // After a preposition, text is more likely the name of a place than a misspelled ordinary word.
  return keyword ?? (hasWordType(previousText, PREPOSITION_TYPES) ? undefined : similarWords[0]) ?? text;
}
