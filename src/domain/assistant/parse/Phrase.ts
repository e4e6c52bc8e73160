import type {Token} from '../../search/tokenizeText';
import {capitalizeText} from '../capitalizeText';
import type {Meaning, PhraseType} from '../vocabulary/Meaning';

export interface Word extends Token {
  /** The word as the user typed it. */
  sourceText: string;
  /** The vocabulary word that text stands for, or text itself. */
  spelling: string;
  /** Increases at each comma and at the end of each sentence. */
  clauseIndex: number;
}

/** Consecutive words of a question that have one meaning. */
export interface Phrase extends Meaning {
  words: Word[];
  /** The spellings of words, separated by spaces. */
  text: string;
  clauseIndex: number;
  /** For a name, the records of the search index that have it. Empty when the name is not listed. */
  recordIndexes?: number[];
}

export const PREPOSITION_TYPES: readonly PhraseType[] = ['in', 'near', 'of', 'to', 'from'];
export const NOUN_TYPES: readonly PhraseType[] = ['locale', 'worship', 'service', 'schedule', 'children'];

export function createPhrase(words: Word[], meaning: Meaning): Phrase {
  return {
    ...meaning,
    words,
    text: words.map(({spelling}) => spelling).join(' '),
    clauseIndex: words[0]?.clauseIndex ?? 0,
  };
}

export function isType(phrase: Phrase | undefined, ...types: PhraseType[]): boolean {
  return phrase !== undefined && types.includes(phrase.type);
}

export function isText(phrase: Pick<Phrase, 'text'> | undefined, texts: readonly string[]): boolean {
  return phrase !== undefined && texts.includes(phrase.text);
}

export function isCapitalized(phrase: Phrase | undefined): boolean {
  return /^[A-Z][a-z]/.test(phrase?.words[0]?.sourceText ?? '');
}

export function hasType(phrases: readonly Phrase[], ...types: PhraseType[]): boolean {
  return phrases.some(({type}) => types.includes(type));
}

function findNeighbor(phrases: readonly Phrase[], index: number, step: -1 | 1, skippedTypes: PhraseType[]) {
  let neighborIndex = index + step;
  while (isType(phrases[neighborIndex], ...skippedTypes)) {
    neighborIndex += step;
  }
  const neighbor = phrases[neighborIndex];
  return neighbor?.clauseIndex === phrases[index]?.clauseIndex ? neighbor : undefined;
}

/** Returns the closest phrase of the same clause before index that has none of skippedTypes. */
export function findPrevious(phrases: readonly Phrase[], index: number, ...skippedTypes: PhraseType[]) {
  return findNeighbor(phrases, index, -1, skippedTypes);
}

/** Returns the closest phrase of the same clause after index that has none of skippedTypes. */
export function findNext(phrases: readonly Phrase[], index: number, ...skippedTypes: PhraseType[]) {
  return findNeighbor(phrases, index, 1, skippedTypes);
}

/** Returns the phrases of the clause that contains phrase. */
export function getClause(phrases: readonly Phrase[], phrase: Phrase): Phrase[] {
  return phrases.filter(({clauseIndex}) => clauseIndex === phrase.clauseIndex);
}

/** Returns phrases as the user typed them, with each word capitalized. */
export function formatName(phrases: readonly Phrase[]): string {
  const words = phrases.flatMap(phrase => phrase.words);
  return words.map(({sourceText}) => capitalizeText(sourceText)).join(' ');
}
