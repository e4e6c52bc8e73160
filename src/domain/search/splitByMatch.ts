import {isWithinEditDistance} from './isWithinEditDistance';
import {listSpellingKeys} from './searchKeys';
import {normalizeWord, tokenizeText, type Token} from './tokenizeText';

const MIN_TYPO_LENGTH = 4;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

type TextRange = Pick<Token, 'startIndex' | 'endIndex'>;
type KeyPredicate = (textKey: string, queryKey: string) => boolean;

const isWholeMatch: KeyPredicate = (textKey, queryKey) => textKey === queryKey;
const isPrefixMatch: KeyPredicate = (textKey, queryKey) => textKey.startsWith(queryKey);
const isTypoMatch: KeyPredicate = (textKey, queryKey) =>
  queryKey.length >= MIN_TYPO_LENGTH && isWithinEditDistance(textKey, queryKey, 1);

/** Returns the offset in text at which token ends once its last untypedCount letters are left out. */
function getTypedEndIndex(text: string, token: Token, untypedCount: number): number {
  const isAbbreviation = token.text !== token.term;
  const typedLength = isAbbreviation ? token.text.length : Math.max(1, token.text.length - untypedCount);
  let endIndex = token.endIndex;
  while (normalizeWord(text.slice(token.startIndex, endIndex)).length > typedLength) {
    endIndex -= 1;
  }
  return endIndex;
}

/** Returns the range of the shortest run at the start of tokens that matches one of queryKeys. */
function matchLeadingTokens(text: string, tokens: Token[], queryKeys: string[], isMatch: KeyPredicate): TextRange[] {
  const startIndex = tokens[0]?.startIndex ?? 0;
  for (const [index, lastToken] of tokens.entries()) {
    for (const textKey of listSpellingKeys(tokens.slice(0, index + 1))) {
      const queryKey = queryKeys.find(key => isMatch(textKey, key));
      if (queryKey !== undefined) {
        return [{startIndex, endIndex: getTypedEndIndex(text, lastToken, textKey.length - queryKey.length)}];
      }
    }
  }
  return [];
}

/** Returns the ranges of text that match phrase by isLiteralMatch, or else with one typo. */
function findPhraseRanges(text: string, phrase: Token[], isLiteralMatch: KeyPredicate): TextRange[] {
  const textTokens = tokenizeText(text);
  const queryKeys = listSpellingKeys(phrase);
  const findRanges = (isMatch: KeyPredicate) =>
    textTokens.flatMap((_, index) => matchLeadingTokens(text, textTokens.slice(index), queryKeys, isMatch));
  const literalRanges = findRanges(isLiteralMatch);
  return literalRanges.length > 0 ? literalRanges : findRanges(isTypoMatch);
}

function findMatchRanges(text: string, queryTokens: Token[]): TextRange[] {
  const phraseRanges = queryTokens.length > 1 ? findPhraseRanges(text, queryTokens, isPrefixMatch) : [];
  if (phraseRanges.length > 0) {
    return phraseRanges;
  }
  // Only the last word of a query can be incomplete.
  return queryTokens.flatMap(token =>
    findPhraseRanges(text, [token], token === queryTokens.at(-1) ? isPrefixMatch : isWholeMatch),
  );
}

/** Splits text into consecutive segments and marks those that query matches, as a phrase or else word by word. */
export function splitByMatch(text: string, query: string): TextSegment[] {
  const ranges = findMatchRanges(text, tokenizeText(query));
  const segments: TextSegment[] = [];
  text.split('').forEach((character, index) => {
    const isMatch = ranges.some(({startIndex, endIndex}) => index >= startIndex && index < endIndex);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({text: character, isMatch});
    }
  });
  return segments;
}
