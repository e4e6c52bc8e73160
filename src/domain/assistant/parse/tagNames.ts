import type {NameIndex} from '../../search/buildNameIndex';
import {MATCH_TIER, matchCompleteWords, matchNames, type RecordScores} from '../../search/matchNames';
import {joinTerms, removeDesignators} from '../../search/searchKeys';
import {getWorldPlaceNames} from '../../search/worldPlaceNames';
import {getNameEvidence} from './getNameEvidence';
import {createPhrase, isType, type Phrase, type Word} from './Phrase';

const MAX_NAME_PHRASE_COUNT = 10;
const MAX_INEXACT_WORD_COUNT = 4;
const MIN_INEXACT_LENGTH = 4;

function listRecordsInTier(tiers: RecordScores, tier: number): number[] | undefined {
  const recordIndexes = [...tiers.keys()].filter(recordIndex => tiers.get(recordIndex) === tier);
  return recordIndexes.length > 0 ? recordIndexes : undefined;
}

/** Returns the records that words name, an empty list for a well-known place that is not listed, or undefined. */
function findExactRecords(names: NameIndex, words: Word[]): number[] | undefined {
  const hasCitySuffix = words.length > 1 && words.at(-1)?.term === 'city';
  return (
    listRecordsInTier(matchCompleteWords(names, words), MATCH_TIER.exact) ??
    (hasCitySuffix ? findExactRecords(names, words.slice(0, -1)) : undefined) ??
    (getWorldPlaceNames().has(joinTerms(words)) ? [] : undefined)
  );
}

/** Returns the records whose name contains span ("Templo" for Templo Central) or is one typo away from it. */
function findInexactRecords(names: NameIndex, span: Phrase[]): number[] | undefined {
  const words = span.flatMap(phrase => phrase.words);
  const hasShortEdge = [span[0], span.at(-1)].some(edge => !isType(edge, 'unknown') && (edge?.text.length ?? 0) <= 2);
  if (
    hasShortEdge ||
    words.length > MAX_INEXACT_WORD_COUNT ||
    joinTerms(removeDesignators(words)).length < MIN_INEXACT_LENGTH
  ) {
    return undefined;
  }
  return (
    listRecordsInTier(matchCompleteWords(names, words), MATCH_TIER.word) ??
    listRecordsInTier(matchNames(names, words, true), MATCH_TIER.typo)
  );
}

/** Replaces the longest name that begins at start, if there is one, with a single phrase. */
function tagNameAt(phrases: Phrase[], start: number, names: NameIndex): void {
  for (let end = Math.min(phrases.length, start + MAX_NAME_PHRASE_COUNT); end > start; end -= 1) {
    const evidence = getNameEvidence(phrases, start, end);
    if (evidence !== 'none') {
      const span = phrases.slice(start, end);
      const words = span.flatMap(phrase => phrase.words);
      const recordIndexes =
        findExactRecords(names, words) ?? (evidence === 'probable' ? findInexactRecords(names, span) : undefined);
      if (recordIndexes) {
        phrases.splice(start, span.length, {...createPhrase(words, {type: 'name'}), recordIndexes});
        return;
      }
    }
  }
}

/** Returns phrases with each name of a locale or a place merged into one phrase of type name. */
export function tagNames(phrases: readonly Phrase[], names: NameIndex): Phrase[] {
  const taggedPhrases = [...phrases];
  for (let start = 0; start < taggedPhrases.length; start += 1) {
    tagNameAt(taggedPhrases, start, names);
  }
  return taggedPhrases;
}
