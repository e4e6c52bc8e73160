import {SELECTING_ARTICLES} from '../vocabulary/contextWords';
import {hasType, isType, type Phrase} from './Phrase';

/** A follow-up is a fragment, refers back, or is marked as one without being a complete question. */
export function isFollowUp(phrases: readonly Phrase[]): boolean {
  if (!hasType(phrases, 'locale', 'worship', 'service', 'schedule')) {
    // "PNK?" is a fragment, but "nearest PNK" is complete.
    return !(hasType(phrases, 'children') && hasType(phrases, 'nearest', 'next', 'where', 'here', 'name'));
  }
  const firstPhrase = phrases.find(phrase => !isType(phrase, 'filler', 'thanks'));
  const refersBack = hasType(phrases, 'there') && !hasType(phrases, 'name', 'here');
  if (refersBack || isType(firstPhrase, 'followUp')) {
    return true;
  }
  const isSelection = SELECTING_ARTICLES.includes(phrases[0]?.text ?? '');
  const isMarked = isSelection || hasType(phrases, 'followUp') || isType(firstPhrase, 'conjunction');
  return isMarked && !hasType(phrases, 'nearest', 'here');
}
