import type {Audience} from '../../dataset/datasetSchema';
import type {ServiceConstraints, StatedDate} from '../AssistantQuery';
import {parseDate} from './parseDate';
import {parseDay} from './parseDay';
import {parseTime} from './parseTime';
import {hasType, isType, type Phrase} from './Phrase';
import {selectRequestedPhrases} from './selectRequestedPhrases';

function parseLanguages(phrases: readonly Phrase[]): string[] | undefined {
  const languagePhrases = selectRequestedPhrases(phrases, ({language}) => language !== undefined);
  const languages = [...new Set(languagePhrases.flatMap(({language}) => language ?? []))];
  return languages.length > 0 ? languages : undefined;
}

function parseAudience(phrases: readonly Phrase[]): Audience | undefined {
  if (selectRequestedPhrases(phrases, phrase => isType(phrase, 'children', 'child')).length > 0) {
    return 'children';
  }
  return hasType(phrases, 'adult', 'children', 'child') ? 'general' : undefined;
}

/** Returns the constraints that phrases state, and those of inherited that they neither replace nor lift. */
export function parseConstraints(
  phrases: readonly Phrase[],
  extractedDates: readonly StatedDate[],
  inherited: ServiceConstraints = {},
): ServiceConstraints {
  const audience = parseAudience(phrases) ?? inherited.audience;
  const stated = {day: parseDay(phrases), date: parseDate(phrases, extractedDates)};
  // A day and a date are two ways to say when, so either replaces both.
  const {day, date} = stated.day || stated.date || hasType(phrases, 'anyDay') ? stated : inherited;
  return {
    languages: parseLanguages(phrases) ?? (hasType(phrases, 'anyLanguage') ? undefined : inherited.languages),
    audience: audience === 'children' ? audience : undefined,
    day,
    date,
    time: parseTime(phrases, {day, time: inherited.time}) ?? (hasType(phrases, 'anyTime') ? undefined : inherited.time),
  };
}
