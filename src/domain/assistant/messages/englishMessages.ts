import type {OccurrenceText} from '../../schedule/describeOccurrence';
import {SCHEDULE_LABELS} from '../../schedule/scheduleLabels';
import {formatNumber} from '../../text/formatNumber';
import {capitalizeText} from '../capitalizeText';
import type {AssistantMessages, MatchText, ScopeText} from './AssistantMessages';
import {createSegments, emphasizeText} from './createSegments';
import {describeServiceInEnglish} from './describeServiceInEnglish';

const LABELS = SCHEDULE_LABELS.en;
const SCOPE_PREPOSITIONS = {inside: 'in', around: 'around', locale: 'at'};

const addArticle = (noun: string) => `${/^[AEIOU]/.test(noun) ? 'an' : 'a'} ${noun}`;

const formatTimezone = (city: string | undefined) => (city ? `, in ${city} time` : '');

function formatScope(scope: ScopeText): string {
  return scope.kind === 'device' ? 'near you' : `${SCOPE_PREPOSITIONS[scope.kind]} ${scope.name}`;
}

function formatMatch({name, distance}: MatchText) {
  return createSegments`${emphasizeText(name)}${distance ? `, ${distance} from you` : ''}`;
}

function formatStart({day, time, deviceTime}: OccurrenceText): string {
  const weekday = LABELS.weekdays[LABELS.shortWeekdays.indexOf(day)] ?? day;
  const dayText = day === LABELS.today || day === LABELS.tomorrow ? day.toLowerCase() : `on ${weekday}`;
  return `${dayText} at ${time}${deviceTime ? ` ${deviceTime}` : ''}`;
}

export const ENGLISH_MESSAGES: AssistantMessages = {
  describeService: describeServiceInEnglish,

  nearestLocale: match => createSegments`The nearest locale is ${formatMatch(match)}.`,
  distantLocale: (radius, match) =>
    createSegments`No locale is listed within ${radius}. The closest listed one is ${formatMatch(match)}.`,
  localesInside: (placeName, localeCount, match) =>
    localeCount === 1
      ? createSegments`The only listed locale in ${placeName} is ${formatMatch(match)}.`
      : createSegments`There are ${formatNumber(localeCount)} listed locales in ${placeName}, including ${formatMatch(match)}.`,
  localesAround: (placeName, match) =>
    createSegments`Here are the locales around ${placeName}, starting with ${formatMatch(match)}.`,
  localeAddress: ({name, distance}, address) =>
    createSegments`${emphasizeText(name)} is ${distance ? `${distance} from you, ` : ''}at ${address}.`,
  localeNextService: start => createSegments`Its next service is ${formatStart(start)}.`,

  nearestService: (service, match) =>
    createSegments`The nearest ${service} is at ${formatMatch(match)}. It starts ${formatStart(match.start)}.`,
  distantService: (service, radius, match) =>
    createSegments`No ${service} is listed within ${radius}, but there is one at ${formatMatch(match)}, ${formatStart(match.start)}.`,
  scopedService: (service, scope, match) =>
    createSegments`${capitalizeText(formatScope(scope))}, you can attend ${addArticle(service)} at ${formatMatch(match)}. It starts ${formatStart(match.start)}.`,
  orderedService: (order, service, scope, match) =>
    scope.kind === 'locale'
      ? createSegments`The ${order} ${service} at ${emphasizeText(match.name)} starts ${formatStart(match.start)}, ${match.start.countdown}.`
      : createSegments`The ${order} ${service} ${formatScope(scope)} is at ${formatMatch(match)}. It starts ${formatStart(match.start)}, ${match.start.countdown}.`,
  noService: (service, scope) => createSegments`I couldn’t find ${addArticle(service)} ${formatScope(scope)}.`,
  alternativeService: (service, match) =>
    createSegments`The closest alternative is ${addArticle(service)} ${formatStart(match.start)} at ${formatMatch(match)}.`,

  scheduleHeading: (name, area, service, timezoneCity) =>
    createSegments`Here is ${service ? `every ${service} at` : 'the weekly schedule for'} ${emphasizeText(name)} (${area})${formatTimezone(timezoneCity)}:`,
  localeScheduleHeading: timezoneCity => createSegments`Here is its weekly schedule${formatTimezone(timezoneCity)}:`,
  noSchedule: name =>
    createSegments`No schedule is listed for ${emphasizeText(name)}. Please confirm the times with the locale.`,
  sharedName: (name, localeCount, service) =>
    createSegments`There are ${formatNumber(localeCount)} locales named ${emphasizeText(name)}. You can find ${service ? addArticle(service) : 'one'} in:`,

  unlisted: name =>
    createSegments`${emphasizeText(name)} is not listed in the public directory, which leaves out some places. Try another city, or ask your locale.`,
  wideArea: name =>
    createSegments`${emphasizeText(name)} is too wide an area to search. Which city, province or country do you mean?`,
  needsPosition: 'I need to know where to look. Use your location, or tell me a city.',
  needsWeekday: 'Schedules repeat weekly, so which day of the week should I check?',
  thanks: 'You’re welcome! Ask me anytime about locales and service times.',
  greeting: 'Hello! I’m happy to help you find a locale or a worship service. Try asking:',
  unrelated: 'I can only help with locales and worship service times. Try asking:',
  sampleQuestions: [
    'Where is the nearest locale?',
    'When is the next service?',
    'Is there an English service on Sunday?',
  ],

  followUps: {
    sunday: 'How about Sunday?',
    midweek: 'How about midweek?',
    morning: 'In the morning',
    evening: 'In the evening',
    english: 'In English',
  },
  askWeekday: weekdayName => `On ${weekdayName}s`,
  askSchedule: localeName => `Schedule of ${localeName}`,
};
