import type {DayConstraint, DayPeriod, StatedDate, TimeRelation} from '../AssistantQuery';
import type {GRAMMAR_PHRASES} from './grammarPhrases';
import type {TOPIC_PHRASES} from './topicPhrases';
import type {UNRELATED_PHRASES} from './unrelatedPhrases';

export type PhraseType =
  | keyof typeof TOPIC_PHRASES
  | keyof typeof GRAMMAR_PHRASES
  | keyof typeof UNRELATED_PHRASES
  | 'filler'
  | 'common'
  | 'constraint'
  | 'relation'
  | 'number'
  | 'name'
  | 'unknown';

/** What a phrase of a question stands for. One phrase can carry several values: "tonight" has a day and a period. */
export interface Meaning {
  type: PhraseType;
  language?: string;
  day?: DayConstraint;
  date?: StatedDate;
  period?: DayPeriod;
  relation?: TimeRelation;
  /** The value of a number in digits. "730" stands for 7:30. */
  digits?: string;
  isGreeting?: boolean;
}
