import {getWeekdayName} from '../../schedule/scheduleLabels';
import {joinDefined} from '../../text/joinDefined';
import type {ServiceConstraints} from '../AssistantQuery';
import {describeDayAndTime, findDayGroup, joinAlternatives, type DayAndTimeWording} from './describeDayAndTime';

const CONJUNCTION = 'or';

const WORDING: DayAndTimeWording = {
  languageCode: 'en',
  relativeDays: {0: 'today', 1: 'tomorrow', 2: 'the day after tomorrow'},
  periods: {
    dawn: 'early in the morning',
    morning: 'in the morning',
    noon: 'around noon',
    afternoon: 'in the afternoon',
    evening: 'in the evening',
  },
  todayPeriods: {
    dawn: 'early this morning',
    morning: 'this morning',
    noon: 'around noon today',
    afternoon: 'this afternoon',
    evening: 'tonight',
  },
  dayPeriods: {
    dawn: 'early in the morning',
    morning: 'morning',
    noon: 'around noon',
    afternoon: 'afternoon',
    evening: 'evening',
  },
  relations: {at: 'at', around: 'around', after: 'after', from: 'from', before: 'before', until: 'by'},
  conjunction: CONJUNCTION,
  formatWeekdays: daysOfWeek =>
    `on ${joinAlternatives(
      daysOfWeek.map(day => getWeekdayName(day, 'en')),
      CONJUNCTION,
    )}`,
  formatRange: (startTime, endTime) => `between ${startTime} and ${endTime}`,
};

/** Returns for example "English children’s service on Sunday morning". */
export function describeServiceInEnglish(constraints: ServiceConstraints, uses24HourClock: boolean): string {
  const languageNames = constraints.languages?.map(language => language.replace(/Sign$/, 'sign language'));
  const parts = [
    languageNames && joinAlternatives(languageNames, CONJUNCTION),
    findDayGroup(constraints.day),
    constraints.audience === 'children' ? 'children’s service' : 'service',
    ...describeDayAndTime(constraints, uses24HourClock, WORDING),
  ];
  return joinDefined(parts, ' ');
}
