import type {Locale} from '../dataset/datasetSchema';
import type {ServiceFilter} from '../schedule/serviceFilter';
import type {AssistantQuery} from './AssistantQuery';

export interface ReplySegment {
  text: string;
  isEmphasized: boolean;
}

export interface ReplyCard {
  locale: Locale;
  /** Selects the service that the card shows, through findNextService. */
  filter: ServiceFilter;
}

export interface AssistantReply {
  segments: ReplySegment[];
  cards: ReplyCard[];
  /** Questions to offer next, in the language of the reply. */
  suggestions: string[];
  /** True when the question needs the device's position or the name of a place. */
  needsPosition: boolean;
  /** The query that a follow-up refines. Undefined when the question was not understood. */
  query: AssistantQuery | undefined;
}
