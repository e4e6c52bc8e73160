import {getIndexedPlace, type SearchIndex} from './buildSearchIndex';
import {keepBestScore, MATCH_TIER, matchKeys, matchNames, type RecordScores} from './matchNames';
import {joinTerms, listSpellingKeys, removeDesignators} from './searchKeys';
import type {Token} from './tokenizeText';
import {getWorldPlaceNames} from './worldPlaceNames';

/** A score is a MATCH_TIER plus a fraction that orders the matches within the tier. A match by name adds nothing. */
const FIELD_PENALTIES = {city: 0.25, region: 0.5, country: 0.75};
const TIER_COUNT = Object.keys(MATCH_TIER).length;

/** Extends nameTiers to the locales of each matched place and, if includesPlaces, to its regions and cities. */
function addPlaceMembers(index: SearchIndex, nameTiers: RecordScores, includesPlaces: boolean): RecordScores {
  const scores = new Map(nameTiers);
  nameTiers.forEach((tier, recordIndex) => {
    const indexedPlace = getIndexedPlace(index, recordIndex);
    if (indexedPlace) {
      const {place, localeIndexes, descendantIndexes} = indexedPlace;
      const score = tier + FIELD_PENALTIES[place.kind];
      const memberIndexes = includesPlaces ? localeIndexes.concat(descendantIndexes) : localeIndexes;
      memberIndexes.forEach(memberIndex => keepBestScore(scores, memberIndex, score));
    }
  });
  return scores;
}

/** Adds the records for which every token matches some field. A place must match at least one token by name. */
function addScatteredMatches(scores: RecordScores, index: SearchIndex, tokens: readonly Token[], allowsTypo: boolean) {
  const distinctTokens = [...new Map(tokens.map(token => [token.text, token])).values()];
  const nameTiersByToken = distinctTokens.map(token => {
    const nameTiers = matchNames(index.names, [token], false);
    return nameTiers.size > 0 ? nameTiers : matchNames(index.names, [token], allowsTypo);
  });
  const scoresByToken = nameTiersByToken
    .map(nameTiers => addPlaceMembers(index, nameTiers, true))
    .sort((first, second) => first.size - second.size);

  scoresByToken[0]?.forEach((_, recordIndex) => {
    const isMatch =
      scoresByToken.every(tokenScores => tokenScores.has(recordIndex)) &&
      (recordIndex < index.localeCount || nameTiersByToken.some(nameTiers => nameTiers.has(recordIndex)));
    if (isMatch) {
      const wordScores = scoresByToken.map(tokenScores => tokenScores.get(recordIndex) ?? 0);
      const tier = Math.max(...wordScores) >= MATCH_TIER.typo ? MATCH_TIER.scatteredTypo : MATCH_TIER.scattered;
      const meanScore = wordScores.reduce((sum, score) => sum + score) / wordScores.length;
      keepBestScore(scores, recordIndex, tier + meanScore / TIER_COUNT);
    }
  });
}

function hasExactPlace(index: SearchIndex, tokens: readonly Token[]): boolean {
  return [...matchKeys(index.names, listSpellingKeys(tokens))].some(
    ([recordIndex, tier]) => recordIndex >= index.localeCount && tier === MATCH_TIER.exact,
  );
}

function scoreTokens(index: SearchIndex, tokens: readonly Token[], allowsTypo: boolean): RecordScores {
  const scores = addPlaceMembers(index, matchNames(index.names, tokens, allowsTypo), false);
  if (tokens.length > 1 && !hasExactPlace(index, tokens)) {
    addScatteredMatches(scores, index, tokens, allowsTypo);
  }
  return scores;
}

/** Scores every locale and place that matches tokens. The integer part of a score is its MATCH_TIER. */
export function scoreRecords(index: SearchIndex, tokens: readonly Token[]): RecordScores {
  // One letter starts the name of some place around most locales, so it matches names only.
  if (joinTerms(tokens).length === 1) {
    return matchNames(index.names, tokens, false);
  }

  const baseTokens = removeDesignators(tokens);
  const baseKey = joinTerms(baseTokens);
  const allowsTypo = ![...getWorldPlaceNames().keys()].some(key => key.startsWith(baseKey));
  const scores = scoreTokens(index, tokens, allowsTypo);

  // "Taipei City" also finds Taipei, one tier lower. "Quezon City" names a place, so it does not find Quezon.
  if (baseTokens.length < tokens.length && !hasExactPlace(index, tokens)) {
    scoreTokens(index, baseTokens, allowsTypo).forEach((score, recordIndex) =>
      keepBestScore(scores, recordIndex, score + 1),
    );
  }
  return scores;
}
