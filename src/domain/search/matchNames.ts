import {listPostings, NAME_PART, NAME_PART_COUNT, type NameIndex} from './buildNameIndex';
import {findEqualKeys, findKeysByPrefix, listCorrections} from './keyLookups';
import {listSpellingKeys} from './searchKeys';
import type {Token} from './tokenizeText';

/** Kinds of match, best first. In a scattered match, the words of the query match separately, in any field. */
export const MATCH_TIER = {exact: 0, prefix: 1, word: 2, scattered: 3, typo: 4, partialTypo: 5, scatteredTypo: 6};

const MIN_TYPO_LENGTH = 5;
/** A key that matches nothing as typed is probably misspelled, so it is corrected from these lengths. */
const MIN_UNMATCHED_TYPO_LENGTH = 4;
const MIN_UNMATCHED_PREFIX_TYPO_LENGTH = 7;

/** A score by recordIndex. Lower is better. */
export type RecordScores = Map<number, number>;

export function keepBestScore(scores: RecordScores, recordIndex: number, score: number): void {
  if (score < (scores.get(recordIndex) ?? Infinity)) {
    scores.set(recordIndex, score);
  }
}

function addMatches(
  tiers: RecordScores,
  index: NameIndex,
  keyIndexes: number[],
  getTier: (namePart: number) => number,
) {
  for (const keyIndex of keyIndexes) {
    listPostings(index, keyIndex).forEach(posting => {
      keepBestScore(tiers, Math.floor(posting / NAME_PART_COUNT), getTier(posting % NAME_PART_COUNT));
    });
  }
}

const getEqualTier = (namePart: number) => (namePart === NAME_PART.whole ? MATCH_TIER.exact : MATCH_TIER.word);
const getPrefixTier = (namePart: number) => (namePart === NAME_PART.inner ? MATCH_TIER.word : MATCH_TIER.prefix);
const getTypoTier = (namePart: number) => (namePart === NAME_PART.whole ? MATCH_TIER.typo : MATCH_TIER.partialTypo);

/** Returns the MATCH_TIER, exact or word, of each record with a name that contains one of keys as complete words. */
export function matchKeys(index: NameIndex, keys: readonly string[]): RecordScores {
  const tiers: RecordScores = new Map();
  keys.forEach(key => addMatches(tiers, index, findEqualKeys(index.keys, key), getEqualTier));
  return tiers;
}

/** Returns the MATCH_TIER of each record with a name that contains tokens as a phrase, which may be incomplete. */
export function matchNames(index: NameIndex, tokens: readonly Token[], allowsTypo: boolean): RecordScores {
  const keys = listSpellingKeys(tokens);
  const tiers = matchKeys(index, keys);
  keys.forEach(key => addMatches(tiers, index, findKeysByPrefix(index.keys, key), getPrefixTier));
  if (!allowsTypo) {
    return tiers;
  }

  const isUnmatched = tiers.size === 0;
  const typedLength = Math.min(...keys.map(key => key.length));
  if (typedLength < (isUnmatched ? MIN_UNMATCHED_TYPO_LENGTH : MIN_TYPO_LENGTH)) {
    return tiers;
  }
  for (const correction of keys.flatMap(key => listCorrections(index.keys, key))) {
    addMatches(tiers, index, findEqualKeys(index.keys, correction), getTypoTier);
    if (isUnmatched && typedLength >= MIN_UNMATCHED_PREFIX_TYPO_LENGTH) {
      addMatches(tiers, index, findKeysByPrefix(index.keys, correction), () => MATCH_TIER.partialTypo);
    }
  }
  return tiers;
}
