import {splitList} from '../../search/splitList';
import {COMMON_WORDS} from './commonWords';
import {DAY_PHRASES, HOUR_PHRASES, LANGUAGE_PHRASES, PERIOD_PHRASES, RELATION_PHRASES} from './constraintPhrases';
import {DATE_PHRASES} from './datePhrases';
import {FILLER_PHRASES} from './fillerPhrases';
import {GRAMMAR_PHRASES} from './grammarPhrases';
import {GREETING_PHRASES} from './greetingPhrases';
import type {Meaning} from './Meaning';
import {TOPIC_PHRASES} from './topicPhrases';
import {UNRELATED_PHRASES} from './unrelatedPhrases';

type VocabularyEntry = [phrase: string, meaning: Meaning];

function listEntries(phrases: string, meaning: Meaning): VocabularyEntry[] {
  return splitList(phrases).map(phrase => [phrase, meaning]);
}

function listTableEntries<Key extends string>(table: Record<Key, string>, getMeaning: (key: Key) => Meaning) {
  const entries: VocabularyEntry[] = [];
  for (const key in table) {
    entries.push(...listEntries(table[key], getMeaning(key)));
  }
  return entries;
}

export function listVocabularyEntries(): VocabularyEntry[] {
  return [
    ...listTableEntries(COMMON_WORDS, () => ({type: 'common'})),
    ...listTableEntries(FILLER_PHRASES, () => ({type: 'filler'})),
    ...listEntries(GREETING_PHRASES, {type: 'filler', isGreeting: true}),
    ...listTableEntries({...UNRELATED_PHRASES, ...GRAMMAR_PHRASES, ...TOPIC_PHRASES}, type => ({type})),
    ...listTableEntries(LANGUAGE_PHRASES, language => ({type: 'constraint', language})),
    ...listTableEntries(PERIOD_PHRASES, period => ({type: 'constraint', period})),
    ...listTableEntries(RELATION_PHRASES, relation => ({type: 'relation', relation})),
    ...DAY_PHRASES.flatMap(({phrases, day, period}) => listEntries(phrases, {type: 'constraint', day, period})),
    ...DATE_PHRASES.flatMap(({phrases, date}) => listEntries(phrases, {type: 'constraint', date})),
    ...HOUR_PHRASES.flatMap((phrases, index) => listEntries(phrases, {type: 'number', digits: String(index + 1)})),
  ];
}

let vocabulary: ReadonlyMap<string, Meaning> | undefined;

/** Returns the meaning of each known phrase. Built on first use, to keep it out of the app's start-up. */
export function getVocabulary(): ReadonlyMap<string, Meaning> {
  vocabulary ??= new Map(listVocabularyEntries());
  return vocabulary;
}
