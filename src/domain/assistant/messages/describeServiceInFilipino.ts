import {getLanguageName} from '../../schedule/formatLanguages';
import {getWeekdayName} from '../../schedule/scheduleLabels';
import type {ServiceConstraints} from '../AssistantQuery';
import {describeDayAndTime, type DayAndTimeWording} from './describeDayAndTime';

const joinAlternatives = (alternatives: string[]) => alternatives.join(', ').replace(/, ([^,]*)$/, ' o $1');

const WORDING: DayAndTimeWording = {
  weekend: 'sa Sabado o Linggo',
  midweek: 'sa gitna ng linggo',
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
  joinAlternatives,
  formatWeekdays: daysOfWeek => `sa ${joinAlternatives(daysOfWeek.map(day => getWeekdayName(day, 'fil')))}`,
  formatRange: (startTime, endTime) => `mula ${startTime} hanggang ${endTime}`,
};

/** Returns for example "pagsamba sa Ingles sa Linggo ng umaga". */
export function describeServiceInFilipino(constraints: ServiceConstraints, uses24HourClock: boolean): string {
  const languageNames = constraints.languages?.map(language =>
    getLanguageName(language, 'fil').replace(/Sign$/, 'sign language'),
  );
  return [
    constraints.audience === 'children' ? 'pagsamba ng kabataan (PNK)' : 'pagsamba',
    ...(languageNames ? [`sa ${joinAlternatives(languageNames)}`] : []),
    ...describeDayAndTime(constraints, uses24HourClock, WORDING),
  ].join(' ');
}
