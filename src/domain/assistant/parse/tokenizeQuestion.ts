import type {NameIndex} from '../../search/buildNameIndex';
import {tokenizeText, type Token} from '../../search/tokenizeText';
import {applyRewrites, QUESTION_REWRITES} from '../vocabulary/rewriteRules';
import {correctSpelling} from './correctSpelling';
import type {Word} from './Phrase';

const CLAUSE_SEPARATOR_PATTERN = /[,;?!\n]/;
const INITIAL_PATTERN = /^[a-z]$/;

/** Tests whether separator, which follows token, ends a clause. The period of "Sta." or of an initial does not. */
function endsClause(token: Token, separator: string): boolean {
  const isAbbreviation = token.term !== token.text || INITIAL_PATTERN.test(token.text);
  return CLAUSE_SEPARATOR_PATTERN.test(separator) || (separator.includes('.') && !isAbbreviation);
}

export function tokenizeQuestion(question: string, names: NameIndex): Word[] {
  const text = applyRewrites(question, QUESTION_REWRITES);
  const tokens = tokenizeText(text);

  let clauseIndex = 0;
  return tokens.map((token, index) => {
    const previousToken = tokens[index - 1];
    if (previousToken && endsClause(previousToken, text.slice(previousToken.endIndex, token.startIndex))) {
      clauseIndex += 1;
    }
    const spelling = correctSpelling(token.text, previousToken?.text, names);
    return {...token, sourceText: text.slice(token.startIndex, token.endIndex), spelling, clauseIndex};
  });
}
