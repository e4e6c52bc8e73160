import type {Intent, TimeOrder} from '../AssistantQuery';
import {findNext, hasType, isType, NOUN_TYPES, type Phrase} from './Phrase';

const TIME_ORDERS: readonly TimeOrder[] = ['earliest', 'next', 'latest'];

/** Tests for "next" in "next Sunday", unlike in "next Sunday service". */
function qualifiesDay(phrases: readonly Phrase[], index: number): boolean {
  const next = findNext(phrases, index, 'filler');
  return (
    isType(phrases[index], 'next', 'latest') &&
    (next?.day ?? next?.date) !== undefined &&
    !isType(findNext(phrases, index, 'constraint'), ...NOUN_TYPES)
  );
}

/** Returns the intent that phrases state outright. */
export function parseIntent(phrases: readonly Phrase[]): Intent | undefined {
  const orderPhrases = phrases.filter((_, index) => !qualifiesDay(phrases, index));
  const timeOrder = TIME_ORDERS.find(order => hasType(orderPhrases, order));
  if (timeOrder) {
    return timeOrder;
  }
  if (hasType(phrases, 'schedule')) {
    return 'schedule';
  }
  if (hasType(phrases, 'now') && hasType(phrases, 'worship', 'service')) {
    return 'next';
  }
  if (hasType(phrases, 'when')) {
    return hasType(phrases, 'name', 'locale', 'there', 'constraint') ? 'schedule' : 'next';
  }
  const asksForLocale = hasType(phrases, 'where', 'locale') && !hasType(phrases, 'worship', 'service');
  return hasType(phrases, 'nearest') || asksForLocale ? 'nearest' : undefined;
}
