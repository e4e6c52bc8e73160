import {forEachInBatches, yieldToEventLoop} from '../collection/forEachInBatches';
import {groupItems} from '../collection/groupItems';
import {listSpellingKeys, removeDesignators, removeQualifier} from './searchKeys';
import {tokenizeText, type Token} from './tokenizeText';

const RECORD_BATCH_SIZE = 200;
const SORT_BATCH_SIZE = 3;
const MAX_PHRASE_WORD_COUNT = 3;

/** The part of a name that a key spells. A name without its qualifier or designators still counts as whole. */
export const NAME_PART = {whole: 0, start: 1, inner: 2};
export const NAME_PART_COUNT = 3;

export interface NameIndex {
  /** Sorted search keys: each name, and each run of up to MAX_PHRASE_WORD_COUNT of its words. */
  keys: string[];
  /**
   * The occurrences of all keys in order, each encoded as recordIndex * NAME_PART_COUNT + NAME_PART.
   * One flat array parses faster than an array per key.
   */
  postings: number[];
  /** The offset in postings of each key's first occurrence. */
  postingOffsets: number[];
}

export function listPostings({postings, postingOffsets}: NameIndex, keyIndex: number): number[] {
  return postings.slice(postingOffsets[keyIndex], postingOffsets[keyIndex + 1]);
}

function forEachPhrase(name: string, processPhrase: (tokens: readonly Token[], namePart: number) => void): void {
  const tokens = tokenizeText(name);
  processPhrase(tokens, NAME_PART.whole);
  if (tokens.length === 1) {
    return;
  }

  const unqualifiedTokens = removeQualifier(name, tokens);
  processPhrase(removeDesignators(tokens), NAME_PART.whole);
  processPhrase(unqualifiedTokens, NAME_PART.whole);
  processPhrase(removeDesignators(unqualifiedTokens), NAME_PART.whole);
  for (let start = 0; start < tokens.length; start += 1) {
    for (let end = start + 1; end <= Math.min(tokens.length, start + MAX_PHRASE_WORD_COUNT); end += 1) {
      processPhrase(tokens.slice(start, end), start === 0 ? NAME_PART.start : NAME_PART.inner);
    }
  }
}

/** Indexes the names of each record. The position in namesByRecord is the recordIndex. */
export async function buildNameIndex(namesByRecord: readonly string[][]): Promise<NameIndex> {
  const postingsByKey = new Map<string, number[]>();
  const addRecord = (names: string[], recordIndex: number) => {
    const partsByKey = new Map<string, number>();
    const addPhrase = (tokens: readonly Token[], namePart: number) => {
      listSpellingKeys(tokens).forEach(key => partsByKey.set(key, Math.min(namePart, partsByKey.get(key) ?? namePart)));
    };
    names.forEach(name => forEachPhrase(name, addPhrase));
    partsByKey.forEach((namePart, key) => {
      const postings = postingsByKey.get(key) ?? [];
      postings.push(recordIndex * NAME_PART_COUNT + namePart);
      postingsByKey.set(key, postings);
    });
  };
  await forEachInBatches(namesByRecord, addRecord, RECORD_BATCH_SIZE);
  await yieldToEventLoop();

  // Sorting the keys of each initial separately keeps every synchronous step short.
  const index: NameIndex = {keys: [], postings: [], postingOffsets: []};
  const keysByInitial = groupItems(postingsByKey.keys(), key => key.charAt(0));
  const appendKeys = (initial: string) => {
    for (const key of keysByInitial.get(initial)?.sort() ?? []) {
      index.keys.push(key);
      index.postingOffsets.push(index.postings.length);
      postingsByKey.get(key)?.forEach(posting => index.postings.push(posting));
    }
  };
  await forEachInBatches([...keysByInitial.keys()].sort(), appendKeys, SORT_BATCH_SIZE);
  await yieldToEventLoop();
  return index;
}
