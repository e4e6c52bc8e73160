import {MS_PER_DAY} from '../time/timeUnits';

/** A language in which the app words text. Only the assistant uses Filipino. */
export type LanguageCode = 'en' | 'fil';

export interface ScheduleLabels {
  /** Indexed by dayOfWeek. */
  weekdays: readonly string[];
  shortWeekdays: readonly string[];
  shortMonths: readonly string[];
  today: string;
  tomorrow: string;
  children: string;
  noSchedule: string;
  childrenOnly: string;
  /** Display names of the dataset's language labels, where they differ. */
  languageNames: ReadonlyMap<string, string>;
  formatDeviceTime(time: string): string;
  formatDayCountdown(dayCount: number): string;
  formatHourCountdown(hourCount: number, minuteCount: number): string;
}

function joinDurationParts(hourCount: number, hourUnit: string, minuteCount: number): string {
  const hourText = hourCount > 0 ? `${hourCount} ${hourUnit}` : '';
  const minuteText = minuteCount > 0 ? `${minuteCount} min` : '';
  return `${hourText} ${minuteText}`.trim();
}

export const SCHEDULE_LABELS: Record<LanguageCode, ScheduleLabels> = {
  en: {
    weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    shortWeekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    shortMonths: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
    today: 'Today',
    tomorrow: 'Tomorrow',
    children: 'Children',
    noSchedule: 'No schedule listed',
    childrenOnly: 'Only children’s services listed',
    languageNames: new Map([['Unspecified', 'Language not listed']]),
    formatDeviceTime: time => `(${time} your time)`,
    formatDayCountdown: dayCount => `in ${dayCount} days`,
    formatHourCountdown: (hourCount, minuteCount) => `in ${joinDurationParts(hourCount, 'h', minuteCount)}`,
  },
  fil: {
    weekdays: ['Linggo', 'Lunes', 'Martes', 'Miyerkules', 'Huwebes', 'Biyernes', 'Sabado'],
    shortWeekdays: ['Linggo', 'Lunes', 'Martes', 'Miyerkules', 'Huwebes', 'Biyernes', 'Sabado'],
    shortMonths: ['Ene', 'Peb', 'Mar', 'Abr', 'Mayo', 'Hun', 'Hul', 'Ago', 'Set', 'Okt', 'Nob', 'Dis'],
    today: 'Ngayon',
    tomorrow: 'Bukas',
    children: 'PNK',
    noSchedule: 'Walang nakalistang iskedyul',
    childrenOnly: 'PNK lamang ang nakalista',
    languageNames: new Map([
      ['English', 'Ingles'],
      ['French', 'Pranses'],
      ['German', 'Aleman'],
      ['Italian', 'Italyano'],
      ['Japanese', 'Hapones'],
      ['Korean', 'Koreano'],
      ['Portuguese', 'Portuges'],
      ['Spanish', 'Espanyol'],
      ['Unspecified', 'Hindi nakalista ang wika'],
    ]),
    formatDeviceTime: time => `(${time} sa oras mo)`,
    formatDayCountdown: dayCount => `${dayCount} araw mula ngayon`,
    formatHourCountdown: (hourCount, minuteCount) => `${joinDurationParts(hourCount, 'oras', minuteCount)} mula ngayon`,
  },
};

export function getWeekdayName(dayOfWeek: number, languageCode: LanguageCode = 'en'): string {
  return getLabelAt(SCHEDULE_LABELS[languageCode].weekdays, dayOfWeek);
}

export function getShortWeekdayName(dayOfWeek: number, languageCode: LanguageCode = 'en'): string {
  return getLabelAt(SCHEDULE_LABELS[languageCode].shortWeekdays, dayOfWeek);
}

/** Returns for example "Jan 17". */
export function formatMonthAndDay(epochDay: number, languageCode: LanguageCode): string {
  const date = new Date(epochDay * MS_PER_DAY);
  return `${getLabelAt(SCHEDULE_LABELS[languageCode].shortMonths, date.getUTCMonth())} ${date.getUTCDate()}`;
}

function getLabelAt(labels: readonly string[], index: number): string {
  const label = labels[index];
  if (label === undefined) {
    throw new RangeError(`index must be 0 to ${labels.length - 1}, received ${index}`);
  }
  return label;
}
