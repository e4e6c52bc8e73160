import {DESIGNATOR_TERMS} from './nameVocabulary';
import {tokenizeText, type Token} from './tokenizeText';

/** Starts the qualifier in "Leeds, England", "Anoling (Saging)" and "San Juan - Moncada", but not in "Lapu-Lapu". */
const QUALIFIER_PATTERN = /[,(]|\s-|-\s/;

/** Returns the search key of tokens: their terms without spaces, so that "Hong Kong" equals "hongkong". */
export function joinTerms(tokens: readonly Token[]): string {
  return tokens.reduce((key, {term}) => key + term, '');
}

/** Returns the search key of tokens and, when it differs, the key with abbreviations left as written. */
export function listSpellingKeys(tokens: readonly Token[]): string[] {
  const expandedKey = joinTerms(tokens);
  const literalKey = tokens.reduce((key, {text}) => key + text, '');
  return expandedKey === literalKey ? [expandedKey] : [expandedKey, literalKey];
}

/** Removes words such as "City" and "GWS", unless tokens has no others. */
export function removeDesignators(tokens: readonly Token[]): readonly Token[] {
  const remainingTokens = tokens.filter(({term}) => !DESIGNATOR_TERMS.has(term));
  return remainingTokens.length > 0 ? remainingTokens : tokens;
}

/** Returns the tokens of name that precede its qualifier. */
export function removeQualifier(name: string, tokens: readonly Token[]): readonly Token[] {
  const qualifierIndex = name.search(QUALIFIER_PATTERN);
  return qualifierIndex > 0 ? tokens.filter(({startIndex}) => startIndex < qualifierIndex) : tokens;
}

/** Returns a key that is equal for "Sta Rosa City" and "Santa Rosa". */
export function getBaseKey(name: string): string {
  return joinTerms(removeDesignators(tokenizeText(name)));
}
