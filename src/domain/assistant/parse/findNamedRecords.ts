import {getIndexedPlace, type SearchIndex} from '../../search/buildSearchIndex';
import {listCorrections} from '../../search/keyLookups';
import {MATCH_TIER, matchKeys} from '../../search/matchNames';
import {joinTerms, listSpellingKeys, removeDesignators} from '../../search/searchKeys';
import type {Token} from '../../search/tokenizeText';

const MAX_QUALIFIED_WORD_COUNT = 6;
const MAX_INEXACT_WORD_COUNT = 4;
const MIN_INEXACT_LENGTH = 4;
/** Most short words are one edit from the name of some village, so they are corrected only to a larger place. */
const MIN_VILLAGE_TYPO_LENGTH = 5;
const MIN_LARGE_PLACE_LOCALE_COUNT = 5;

function listRecordsInTier(index: SearchIndex, keys: readonly string[], tier: number): number[] {
  const tiers = matchKeys(index.names, keys);
  return [...tiers.keys()].filter(recordIndex => tiers.get(recordIndex) === tier);
}

function findWholeNameRecords(index: SearchIndex, words: readonly Token[]): number[] {
  const recordIndexes = listRecordsInTier(index, listSpellingKeys(words), MATCH_TIER.exact);
  const suffix = words.at(-1)?.term;
  if (recordIndexes.length > 0 || words.length === 1 || (suffix !== 'city' && suffix !== 'province')) {
    return recordIndexes;
  }
  return findWholeNameRecords(index, words.slice(0, -1)).filter(
    recordIndex => suffix === 'city' || getIndexedPlace(index, recordIndex)?.place.kind === 'region',
  );
}

/** Reads words as a name followed by a place that contains it, as in "London, England". */
function findQualifiedRecords(index: SearchIndex, words: readonly Token[]): number[] {
  return words.slice(1).flatMap((_, lastNameIndex) => {
    const areas = findWholeNameRecords(index, words.slice(lastNameIndex + 1)).flatMap(
      recordIndex => getIndexedPlace(index, recordIndex) ?? [],
    );
    const isInArea = (recordIndex: number) =>
      areas.some(area => area.localeIndexes.includes(recordIndex) || area.descendantIndexes.includes(recordIndex));
    return areas.length > 0 ? findWholeNameRecords(index, words.slice(0, lastNameIndex + 1)).filter(isInArea) : [];
  });
}

/** Returns the locales and places that words name. */
export function findExactRecords(index: SearchIndex, words: readonly Token[]): number[] {
  const qualifiedRecords = words.length <= MAX_QUALIFIED_WORD_COUNT ? findQualifiedRecords(index, words) : [];
  return [...new Set([...findWholeNameRecords(index, words), ...qualifiedRecords])];
}

/** Returns the records whose name contains words ("Templo" for Templo Central), or else is one typo from them. */
export function findInexactRecords(index: SearchIndex, words: readonly Token[]): number[] {
  const baseKey = joinTerms(removeDesignators(words));
  if (words.length > MAX_INEXACT_WORD_COUNT || baseKey.length < MIN_INEXACT_LENGTH) {
    return [];
  }
  const partialRecords = listRecordsInTier(index, listSpellingKeys(words), MATCH_TIER.word);
  if (partialRecords.length > 0) {
    return partialRecords;
  }

  const key = joinTerms(words);
  const corrections = listCorrections(index.names.keys, key).filter(correction => correction[0] === key[0]);
  const isLargePlace = (recordIndex: number) =>
    (getIndexedPlace(index, recordIndex)?.place.localeCount ?? 0) >= MIN_LARGE_PLACE_LOCALE_COUNT;
  const typoRecords = listRecordsInTier(index, corrections, MATCH_TIER.exact);
  return baseKey.length < MIN_VILLAGE_TYPO_LENGTH ? typoRecords.filter(isLargePlace) : typoRecords;
}
