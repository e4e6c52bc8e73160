import type {NameIndex} from '../../search/buildNameIndex';
import {tokenizeText} from '../../search/tokenizeText';
import {correctSpelling} from './correctSpelling';
import type {Word} from './Phrase';

const MAX_QUESTION_LENGTH = 300;
const CLAUSE_SEPARATOR_PATTERN = /[,;?!\n]/;

const REWRITES: readonly [pattern: RegExp, replacement: string][] = [
  // A store name that would read as a range of hours.
  [/\b7[- /]?(11|eleven)\b(?! ?[ap]m)/gi, 'store'],
  // Each part of a clock time becomes one word: "7:30p.m." is "730 pm".
  [/\b(\d{1,2})[:.h](\d\d)(?!\d)/g, '$1$2'],
  [/(\d) ?([ap])(\.? ?m\b\.?|\b(?! [a-z]))/gi, '$1 $2m '],
  [/(\d)(nn|ish|h|hrs|km|mi|o'?clock)\b/gi, '$1 $2'],
  [/(\d|[ap]m) *[-–] *(\d)/gi, '$1 to $2'],
  [/\balas?(\d|una|dos|tres|ku?watro|singko|sais|si?yete|otso|nu?webe|di?yes|onse)/gi, 'alas $1'],
  [/\b([ap])\.m\b\.?/gi, '$1m'],
  [/@/g, ' at '],
  [/\b(h[ae]){3,}h?\b/gi, 'haha'],
  // The verb without its subject would read as the morning.
  [/(^|\b(?:and|but|so) )am (?!service|ws|samba|worship)/gi, '$1i am '],
  // A contraction that would read as Wednesday.
  [/\bwe['’]d\b/gi, 'we would'],
  // A greeting without its first word.
  [/^(morning|afternoon|evening)( po)?[!,.] /i, 'good $1, '],
];

export function tokenizeQuestion(question: string, names: NameIndex): Word[] {
  const text = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    question.slice(0, MAX_QUESTION_LENGTH),
  );
  const tokens = tokenizeText(text);

  let clauseIndex = 0;
  return tokens.map((token, index) => {
    const previousToken = tokens[index - 1];
    if (previousToken) {
      const separator = text.slice(previousToken.endIndex, token.startIndex);
      const followsAbbreviation = previousToken.term !== previousToken.text || /^[a-z]$/.test(previousToken.text);
      if (CLAUSE_SEPARATOR_PATTERN.test(separator) || (separator.includes('.') && !followsAbbreviation)) {
        clauseIndex += 1;
      }
    }
    const spelling = correctSpelling(token.text, previousToken?.text, names);
    return {...token, sourceText: text.slice(token.startIndex, token.endIndex), spelling, clauseIndex};
  });
}
