import type {OccurrenceText} from '../../schedule/describeOccurrence';
import {SCHEDULE_LABELS} from '../../schedule/scheduleLabels';
import {formatNumber} from '../../text/formatNumber';
import type {AssistantMessages, MatchText, ScopeText} from './AssistantMessages';
import {createSegments, emphasizeText} from './createSegments';
import {describeServiceInFilipino} from './describeServiceInFilipino';

const LABELS = SCHEDULE_LABELS.fil;
const SCOPE_PREPOSITIONS = {inside: 'sa', around: 'sa paligid ng', locale: 'sa lokal ng'};
const ORDER_ADJECTIVES = {next: 'susunod na', earliest: 'pinakamaagang', latest: 'pinakahuling'};

const formatTimezone = (city: string | undefined) => (city ? `, sa oras ng ${city}` : '');

function formatScope(scope: ScopeText): string {
  return scope.kind === 'device' ? 'malapit sa iyo' : `${SCOPE_PREPOSITIONS[scope.kind]} ${scope.name}`;
}

function formatMatch({name, distance}: MatchText) {
  return createSegments`${emphasizeText(name)}${distance ? `, ${distance} mula sa iyo` : ''}`;
}

function formatStart({day, time, deviceTime}: OccurrenceText): string {
  const dayText = day === LABELS.tomorrow ? 'bukas' : `sa ${day}`;
  return `${day === LABELS.today ? 'ngayong araw' : dayText} nang ${time}${deviceTime ? ` ${deviceTime}` : ''}`;
}

export const FILIPINO_MESSAGES: AssistantMessages = {
  describeService: describeServiceInFilipino,

  nearestLocale: match => createSegments`Ang pinakamalapit na lokal ay ang ${formatMatch(match)}.`,
  distantLocale: (radius, match) =>
    createSegments`Walang nakalistang lokal sa loob ng ${radius}. Ang pinakamalapit na nakalista ay ang ${formatMatch(match)}.`,
  localesInside: (placeName, localeCount, match) =>
    localeCount === 1
      ? createSegments`Ang tanging nakalistang lokal sa ${placeName} ay ang ${formatMatch(match)}.`
      : createSegments`May ${formatNumber(localeCount)} nakalistang lokal sa ${placeName}, kabilang ang ${formatMatch(match)}.`,
  localesAround: (placeName, match) =>
    createSegments`Narito ang mga lokal sa paligid ng ${placeName}, kabilang ang ${formatMatch(match)}.`,
  localeAddress: ({name, distance}, address) =>
    createSegments`Ang lokal ng ${emphasizeText(name)} ay nasa ${address}${distance ? `, ${distance} mula sa iyo` : ''}.`,
  localeNextService: start => createSegments`Ang susunod na pagsamba roon ay ${formatStart(start)}.`,

  nearestService: (service, match) =>
    createSegments`Ang pinakamalapit na may ${service} ay ang ${formatMatch(match)}. Magsisimula ito ${formatStart(match.start)}.`,
  distantService: (service, radius, match) =>
    createSegments`Walang nakalistang ${service} sa loob ng ${radius}, pero mayroon sa ${formatMatch(match)}, ${formatStart(match.start)}.`,
  scopedService: (service, scope, match) =>
    createSegments`May ${service} ${formatScope(scope)}. Puwede kang dumalo sa ${formatMatch(match)}, ${formatStart(match.start)}.`,
  orderedService: (order, service, scope, match) =>
    scope.kind === 'locale'
      ? createSegments`Ang ${ORDER_ADJECTIVES[order]} ${service} sa lokal ng ${emphasizeText(match.name)} ay ${formatStart(match.start)}, ${match.start.countdown}.`
      : createSegments`Ang ${ORDER_ADJECTIVES[order]} ${service} ${formatScope(scope)} ay sa ${formatMatch(match)}. Magsisimula ito ${formatStart(match.start)}, ${match.start.countdown}.`,
  noService: (service, scope) => createSegments`Wala akong nakitang ${service} ${formatScope(scope)}.`,
  alternativeService: (service, match) =>
    createSegments`Sa halip, may ${service} ${formatStart(match.start)} sa ${formatMatch(match)}.`,

  scheduleHeading: (name, area, service, timezoneCity) =>
    createSegments`Narito ang ${service ? `mga ${service} sa` : 'lingguhang iskedyul ng'} lokal ng ${emphasizeText(name)} (${area})${formatTimezone(timezoneCity)}:`,
  localeScheduleHeading: timezoneCity =>
    createSegments`Narito ang lingguhang iskedyul nito${formatTimezone(timezoneCity)}:`,
  noSchedule: name =>
    createSegments`Walang nakalistang iskedyul ang ${emphasizeText(name)}. Pakikumpirma ang oras sa lokal.`,
  sharedName: (name, localeCount, service) =>
    createSegments`May ${formatNumber(localeCount)} lokal na ${emphasizeText(name)} ang pangalan. ${service ? `May ${service}` : 'Mayroon'} sa mga lugar na ito:`,

  unlisted: name =>
    createSegments`Hindi nakalista ang ${emphasizeText(name)} sa pampublikong direktoryo; may mga lugar na hindi kasama rito. Sumubok ng ibang lungsod, o magtanong sa inyong lokal.`,
  wideArea: name =>
    createSegments`Masyadong malawak ang ${emphasizeText(name)}. Aling lungsod, lalawigan o bansa ang tinutukoy mo?`,
  needsPosition: 'Kailangan kong malaman kung saan maghahanap. Gamitin ang lokasyon mo, o magbigay ng lungsod.',
  needsWeekday: 'Lingguhan ang iskedyul ng pagsamba, kaya anong araw ang gusto mong tingnan ko?',
  thanks: 'Walang anuman! Magtanong lang ulit tungkol sa mga lokal at oras ng pagsamba.',
  greeting: 'Kumusta! Matutulungan kitang maghanap ng lokal o oras ng pagsamba. Subukang itanong:',
  unrelated: 'Tungkol lang sa mga lokal at oras ng pagsamba ang kaya kong sagutin. Subukang itanong:',
  sampleQuestions: [
    'Saan ang pinakamalapit na lokal?',
    'Kailan ang susunod na pagsamba?',
    'May pagsamba ba sa Ingles sa Linggo?',
  ],

  followUps: {
    sunday: 'E sa Linggo?',
    midweek: 'E sa midweek?',
    morning: 'Sa umaga',
    evening: 'Sa gabi',
    english: 'Sa Ingles',
  },
  askWeekday: weekdayName => `Tuwing ${weekdayName}`,
  askSchedule: localeName => `Iskedyul ng ${localeName}`,
};
