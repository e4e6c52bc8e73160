import type {Locale} from '../../dataset/datasetSchema';
import type {AssistantReply, ReplyCard} from '../AssistantReply';

export const MAX_CARD_COUNT = 5;

/** The part of a reply that depends on the kind of question. answerQuestion supplies the defaults. */
export type Answer = Pick<AssistantReply, 'segments'> &
  Partial<Pick<AssistantReply, 'cards' | 'suggestions' | 'needsPosition'>>;

/** Returns cards that each show the next service of a locale. */
export function createLocaleCards(locales: readonly Locale[]): ReplyCard[] {
  return locales.slice(0, MAX_CARD_COUNT).map(locale => ({locale, filter: {}}));
}
