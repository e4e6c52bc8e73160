import {findPrevious, isType, NOUN_TYPES, type Phrase} from './Phrase';

/** Tests for "not on Sunday" and "hindi ako marunong mag-Tagalog". */
export function isNegated(phrases: readonly Phrase[], phrase: Phrase): boolean {
  const previous = findPrevious(
    phrases,
    phrases.indexOf(phrase),
    'filler',
    'common',
    'possessive',
    'in',
    'of',
    'latest',
  );
  return isType(previous, 'negation');
}

/**
 * Returns the candidates that belong to the request, not to its background:
 * "tonight" in "I was away this morning, is there a service tonight?"
 */
export function keepRequestClause(phrases: readonly Phrase[], candidates: readonly Phrase[]): Phrase[] {
  const requestClauseIndex = phrases
    .filter(phrase => isType(phrase, ...NOUN_TYPES, 'followUp', 'nearest', 'where', 'when'))
    .map(({clauseIndex}) => clauseIndex)
    .filter(clauseIndex => candidates.some(candidate => candidate.clauseIndex === clauseIndex))
    .at(-1);
  return candidates.filter(({clauseIndex}) => clauseIndex === (requestClauseIndex ?? candidates.at(-1)?.clauseIndex));
}

/** Returns the phrases of the request that pass isCandidate and are not negated. */
export function selectRequestedPhrases(phrases: readonly Phrase[], isCandidate: (phrase: Phrase) => boolean): Phrase[] {
  const candidates = phrases.filter(phrase => isCandidate(phrase) && !isNegated(phrases, phrase));
  return keepRequestClause(phrases, candidates);
}
