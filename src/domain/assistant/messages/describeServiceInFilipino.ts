import {getLanguageName} from '../../schedule/formatLanguages';
import {getWeekdayName} from '../../schedule/scheduleLabels';
import {joinDefined} from '../../text/joinDefined';
import type {ServiceConstraints} from '../AssistantQuery';
import {describeDayAndTime, findDayGroup, joinAlternatives, type DayAndTimeWording} from './describeDayAndTime';

const CONJUNCTION = 'o';

const WORDING: DayAndTimeWording = {
  languageCode: 'fil',
  relativeDays: {0: 'ngayong araw', 1: 'bukas', 2: 'sa makalawa'},
  periods: {
    dawn: 'sa madaling-araw',
    morning: 'sa umaga',
    noon: 'sa tanghali',
    afternoon: 'sa hapon',
    evening: 'sa gabi',
  },
  todayPeriods: {
    dawn: 'ngayong madaling-araw',
    morning: 'ngayong umaga',
    noon: 'ngayong tanghali',
    afternoon: 'ngayong hapon',
    evening: 'ngayong gabi',
  },
  dayPeriods: {
    dawn: 'ng madaling-araw',
    morning: 'ng umaga',
    noon: 'ng tanghali',
    afternoon: 'ng hapon',
    evening: 'ng gabi',
  },
  relations: {
    at: 'nang',
    around: 'bandang',
    after: 'pagkalipas ng',
    from: 'mula',
    before: 'bago ang',
    until: 'hanggang',
  },
  conjunction: CONJUNCTION,
  formatWeekdays: daysOfWeek =>
    `sa ${joinAlternatives(
      daysOfWeek.map(day => getWeekdayName(day, 'fil')),
      CONJUNCTION,
    )}`,
  formatRange: (startTime, endTime) => `mula ${startTime} hanggang ${endTime}`,
};

/** Returns for example "pagsamba sa Ingles sa Linggo ng umaga". */
export function describeServiceInFilipino(constraints: ServiceConstraints, uses24HourClock: boolean): string {
  const languageNames = constraints.languages?.map(language =>
    getLanguageName(language, 'fil').replace(/Sign$/, 'sign language'),
  );
  const dayGroup = findDayGroup(constraints.day);
  const parts = [
    dayGroup && `${dayGroup} na`,
    constraints.audience === 'children' ? 'pagsamba ng kabataan (PNK)' : 'pagsamba',
    languageNames && `sa ${joinAlternatives(languageNames, CONJUNCTION)}`,
    ...describeDayAndTime(constraints, uses24HourClock, WORDING),
  ];
  return joinDefined(parts, ' ');
}
