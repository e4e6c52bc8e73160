import type {StatedDate} from '../AssistantQuery';
import {DATE_PLACEHOLDER, PAST_DATE_MARKERS} from '../vocabulary/datePhrases';
import {findPrevious, isText, isType, type Phrase} from './Phrase';
import {isNegated} from './selectRequestedPhrases';

/** Tests for "after Jan 17" and "from the 17th". */
function isRangeBound(phrases: readonly Phrase[], phrase: Phrase): boolean {
  const previous = findPrevious(phrases, phrases.indexOf(phrase), 'filler', 'in', 'of', 'constraint');
  return isType(previous, 'relation', 'from');
}

/** Returns the date that phrases state. extractedDates are those that DATE_PLACEHOLDER stands for, in order. */
export function parseDate(phrases: readonly Phrase[], extractedDates: readonly StatedDate[]): StatedDate | undefined {
  const [phrase, ...otherPhrases] = phrases.filter(
    ({date}, index) => date && !isText(phrases[index - 1], PAST_DATE_MARKERS),
  );
  if (!phrase) {
    return undefined;
  }
  if (otherPhrases.length > 0 || isNegated(phrases, phrase) || isRangeBound(phrases, phrase)) {
    return {kind: 'unspecific'};
  }
  const placeholders = phrases.filter(({text}) => text === DATE_PLACEHOLDER);
  return extractedDates[placeholders.indexOf(phrase)] ?? phrase.date;
}
