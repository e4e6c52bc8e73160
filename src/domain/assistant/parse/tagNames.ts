import type {SearchIndex} from '../../search/buildSearchIndex';
import {joinTerms} from '../../search/searchKeys';
import {getWorldPlaceNames} from '../../search/worldPlaceNames';
import {findExactRecords, findInexactRecords} from './findNamedRecords';
import {getNameEvidence} from './getNameEvidence';
import {createPhrase, isType, type Phrase} from './Phrase';

const MAX_NAME_PHRASE_COUNT = 9;

/** Returns the phrases from start to end, exclusive, as one name, or undefined when they are not one. */
function readName(phrases: readonly Phrase[], start: number, end: number, index: SearchIndex): Phrase | undefined {
  const evidence = getNameEvidence(phrases, start, end);
  if (evidence === 'none') {
    return undefined;
  }

  const words = phrases.slice(start, end).flatMap(phrase => phrase.words);
  const exactRecords = findExactRecords(index, words);
  if (exactRecords.length > 0 || getWorldPlaceNames().has(joinTerms(words))) {
    return {...createPhrase(words, {type: 'name'}), recordIndexes: exactRecords};
  }

  // A particle beside a name would otherwise pass for a typo of a longer name.
  const hasNameEdges = [phrases[start], phrases[end - 1]].every(
    edge => isType(edge, 'unknown') || (edge?.text.length ?? 0) > 2,
  );
  const recordIndexes = evidence === 'probable' && hasNameEdges ? findInexactRecords(index, words) : [];
  return recordIndexes.length > 0 ? {...createPhrase(words, {type: 'name'}), recordIndexes} : undefined;
}

/** Returns phrases with each longest name of a locale or a place merged into one phrase of type name. */
export function tagNames(phrases: readonly Phrase[], index: SearchIndex): Phrase[] {
  const taggedPhrases = [...phrases];
  for (let start = 0; start < taggedPhrases.length; start += 1) {
    for (let end = Math.min(taggedPhrases.length, start + MAX_NAME_PHRASE_COUNT); end > start; end -= 1) {
      const name = readName(taggedPhrases, start, end, index);
      if (name) {
        taggedPhrases.splice(start, end - start, name);
        break;
      }
    }
  }
  return taggedPhrases;
}
