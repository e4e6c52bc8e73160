import {forEachInBatches} from '../collection/forEachInBatches';
import type {Locale, ServiceSchedule} from '../dataset/datasetSchema';
import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {createSchedulePredicate} from './findNextService';
import type {ServiceFilter} from './serviceFilter';

const INDEX_BATCH_SIZE = 1000;

interface ScheduleGroup {
  schedule: ServiceSchedule;
  localeIndexes: number[];
}

/**
 * The distinct schedules of each timezone, with the locales that hold them.
 * Most locales share their service times, so a filter is evaluated once per group and loads no locale record.
 */
export type ScheduleIndex = {timezone: string; groups: ScheduleGroup[]}[];

/** Returns a key over the fields that a ServiceFilter can test. */
function getGroupKey({dayOfWeek, startTime, language, secondLanguage = '', audience}: ServiceSchedule): string {
  return `${dayOfWeek}\n${startTime}\n${language}\n${secondLanguage}\n${audience}`;
}

export async function buildScheduleIndex(locales: readonly Locale[]): Promise<ScheduleIndex> {
  const groupsByTimezone = new Map<string, Map<string, ScheduleGroup>>();

  const addLocale = (locale: Locale, localeIndex: number) => {
    const groups = groupsByTimezone.get(locale.timezone) ?? new Map<string, ScheduleGroup>();
    groupsByTimezone.set(locale.timezone, groups);
    for (const schedule of locale.schedules) {
      const key = getGroupKey(schedule);
      const group = groups.get(key) ?? {schedule, localeIndexes: []};
      groups.set(key, group);
      group.localeIndexes.push(localeIndex);
    }
  };
  await forEachInBatches(locales, addLocale, INDEX_BATCH_SIZE);

  return [...groupsByTimezone].map(([timezone, groups]) => ({timezone, groups: [...groups.values()]}));
}

/** Returns the part of the schedule index whose upcoming services match filter. */
export function filterScheduleIndex(directory: LocaleDirectory, filter: ServiceFilter, nowMs: number): ScheduleIndex {
  return directory.getScheduleIndex().map(({timezone, groups}) => {
    const isMatch = createSchedulePredicate(filter, timezone, nowMs, directory.timezoneRules);
    return {timezone, groups: groups.filter(group => isMatch(group.schedule))};
  });
}

/** Returns the indexes of the locales that have an upcoming service that matches filter. */
export function findMatchingIndexes(directory: LocaleDirectory, filter: ServiceFilter, nowMs: number): Set<number> {
  const matchingGroups = filterScheduleIndex(directory, filter, nowMs).flatMap(({groups}) => groups);
  // concat copies whole arrays, where flatMap visits each element.
  return new Set(new Array<number>().concat(...matchingGroups.map(group => group.localeIndexes)));
}
