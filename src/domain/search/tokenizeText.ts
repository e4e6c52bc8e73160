import {ABBREVIATIONS, ROMAN_NUMERALS} from './nameVocabulary';

export interface Token {
  /** The word in lowercase, without accents or apostrophes. */
  text: string;
  /** text with an abbreviation or a roman numeral expanded: "santa" for "sta". */
  term: string;
  /** Offsets in the source text. endIndex is exclusive. */
  startIndex: number;
  endIndex: number;
}

/** Digits, letters of any script and combining marks, with inner apostrophes. Excludes symbols and emoji. */
const WORD_PATTERN = /[0-9A-Za-z\u00c0-\u1fff\u3040-\ud7ff]+(?:['‘’][A-Za-z]+)*/g;
const ASCII_WORD_PATTERN = /^[0-9a-z]*$/;
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f]|['‘’ʻ]/g;
/** Letters that Unicode normalization does not decompose. */
const BASE_LETTERS = new Map(Object.entries({ß: 'ss', æ: 'ae', đ: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o'}));

/** Returns word in lowercase, without accents or apostrophes. */
export function normalizeWord(word: string): string {
  const lowercaseWord = word.toLowerCase();
  // String.normalize calls into the platform on Hermes, so ASCII words skip it.
  if (ASCII_WORD_PATTERN.test(lowercaseWord)) {
    return lowercaseWord;
  }
  const letters = [...lowercaseWord.normalize('NFD').replace(IGNORED_CHARACTER_PATTERN, '')];
  return letters.map(letter => BASE_LETTERS.get(letter) ?? letter).join('');
}

export function tokenizeText(sourceText: string): Token[] {
  const tokens: Token[] = [];
  for (const match of sourceText.matchAll(WORD_PATTERN)) {
    const text = normalizeWord(match[0]);
    // A leading "V" or "I" is an initial, not a numeral.
    const numeral = tokens.length > 0 ? ROMAN_NUMERALS.get(text) : undefined;
    if (text !== '') {
      const term = numeral ?? ABBREVIATIONS.get(text) ?? text;
      tokens.push({text, term, startIndex: match.index, endIndex: match.index + match[0].length});
    }
  }
  return tokens;
}
