import type {AssistantReply} from '../AssistantReply';

export const MAX_CARD_COUNT = 5;

/** The part of a reply that depends on the kind of question. answerQuestion supplies the defaults. */
export type Answer = Pick<AssistantReply, 'segments'> &
  Partial<Pick<AssistantReply, 'cards' | 'suggestions' | 'needsPosition'>>;
