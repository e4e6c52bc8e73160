import {DAYS_PER_WEEK} from '../../time/timeUnits';
import type {DayConstraint} from '../AssistantQuery';
import {findPrevious, getClause, hasType, isType, type Phrase} from './Phrase';
import {isNegated, selectRequestedPhrases} from './selectRequestedPhrases';

const ALL_DAYS = Array.from({length: DAYS_PER_WEEK}, (_, dayOfWeek) => dayOfWeek);

function listDaysOfWeek(dayPhrases: readonly Phrase[]): number[] {
  const dayLists = dayPhrases.flatMap(({day}) => (day?.kind === 'weekly' ? [day.daysOfWeek] : []));
  // In "midweek service on Thursday", the named day narrows the group that contains it.
  const namedDays = dayLists.filter(days => days.length === 1).flat();
  const otherGroups = dayLists.filter(days => !days.some(day => namedDays.includes(day)));
  return [...new Set([...namedDays, ...otherGroups.flat()])];
}

/** "ngayon" means "at present", not "today", in "nasa Cebu ngayon, saan ang kapilya?" */
function meansAtPresent(phrases: readonly Phrase[], phrase: Phrase): boolean {
  const previous = findPrevious(phrases, phrases.indexOf(phrase), 'filler', 'possessive');
  const asksAboutTime = hasType(getClause(phrases, phrase), 'worship', 'service', 'schedule', 'children', 'when');
  return phrase.text === 'ngayon' && isType(previous, 'name', 'here', 'otherSubject') && !asksAboutTime;
}

export function parseDay(phrases: readonly Phrase[]): DayConstraint | undefined {
  const dayPhrases = selectRequestedPhrases(
    phrases,
    phrase => phrase.day !== undefined && !meansAtPresent(phrases, phrase),
  );
  // A weekday takes precedence over "today", because "ngayong Huwebes" means "this Thursday".
  const daysOfWeek = listDaysOfWeek(dayPhrases);
  if (daysOfWeek.length > 0) {
    return {kind: 'weekly', daysOfWeek};
  }

  const dayOffsets = new Set(dayPhrases.flatMap(({day}) => (day?.kind === 'relative' ? day.dayOffsets : [])));
  if (dayOffsets.size > 0) {
    return {kind: 'relative', dayOffsets: [...dayOffsets].sort()};
  }

  const excludedDays = listDaysOfWeek(phrases.filter(phrase => phrase.day && isNegated(phrases, phrase)));
  const remainingDays = ALL_DAYS.filter(day => !excludedDays.includes(day));
  return excludedDays.length > 0 && remainingDays.length > 0 ? {kind: 'weekly', daysOfWeek: remainingDays} : undefined;
}
