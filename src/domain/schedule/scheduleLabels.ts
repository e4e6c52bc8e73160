import type {ServiceSchedule} from '../dataset/datasetSchema';

/** A language in which the app words text. Only the assistant uses Filipino. */
export type LanguageCode = 'en' | 'fil';

export interface ScheduleLabels {
  /** Indexed by dayOfWeek. */
  weekdays: readonly string[];
  shortWeekdays: readonly string[];
  today: string;
  tomorrow: string;
  children: string;
  noSchedule: string;
  childrenOnly: string;
  serviceTypes: Record<ServiceSchedule['type'], string>;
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
    today: 'Today',
    tomorrow: 'Tomorrow',
    children: 'Children',
    noSchedule: 'No schedule listed',
    childrenOnly: 'Only children’s services listed',
    serviceTypes: {midweek: 'Midweek', weekend: 'Weekend', special: 'Special'},
    languageNames: new Map([['Unspecified', 'Language not listed']]),
    formatDeviceTime: time => `(${time} your time)`,
    formatDayCountdown: dayCount => (dayCount === 1 ? 'in 1 day' : `in ${dayCount} days`),
    formatHourCountdown: (hourCount, minuteCount) => `in ${joinDurationParts(hourCount, 'h', minuteCount)}`,
  },
  fil: {
    weekdays: ['Linggo', 'Lunes', 'Martes', 'Miyerkules', 'Huwebes', 'Biyernes', 'Sabado'],
    shortWeekdays: ['Linggo', 'Lunes', 'Martes', 'Miyerkules', 'Huwebes', 'Biyernes', 'Sabado'],
    today: 'Ngayon',
    tomorrow: 'Bukas',
    children: 'PNK',
    noSchedule: 'Walang nakalistang iskedyul',
    childrenOnly: 'PNK lamang ang nakalista',
    serviceTypes: {midweek: 'Midweek', weekend: 'Weekend', special: 'Tanging pagtitipon'},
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
  return getWeekdayLabel(SCHEDULE_LABELS[languageCode].weekdays, dayOfWeek);
}

export function getShortWeekdayName(dayOfWeek: number, languageCode: LanguageCode = 'en'): string {
  return getWeekdayLabel(SCHEDULE_LABELS[languageCode].shortWeekdays, dayOfWeek);
}

function getWeekdayLabel(labels: readonly string[], dayOfWeek: number): string {
  const label = labels[dayOfWeek];
  if (label === undefined) {
    throw new RangeError(`dayOfWeek must be 0 to 6, received ${dayOfWeek}`);
  }
  return label;
}
