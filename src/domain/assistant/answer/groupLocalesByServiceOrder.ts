import {groupItems} from '../../collection/groupItems';
import {sortByNumber} from '../../collection/sortByNumber';
import {getNextServiceOccurrence, type ServiceOccurrence} from '../../schedule/findNextService';
import {filterScheduleIndex} from '../../schedule/scheduleIndex';
import type {ServiceFilter} from '../../schedule/serviceFilter';
import type {AssistantContext} from '../AssistantContext';

/** Returns a service's sort value. Lower is better. */
export type ServiceOrder = (service: ServiceOccurrence) => number;

/**
 * Groups localeIndexes by the sort values of their matching services, best group first.
 * It reads only the schedule index, so it can cover a whole country.
 */
export function groupLocalesByServiceOrder(
  localeIndexes: readonly number[],
  filter: ServiceFilter,
  getSortValue: ServiceOrder,
  {directory, timeContext: {nowMs, timezoneRules}}: AssistantContext,
): Set<number>[] {
  const members = new Set(localeIndexes);
  const services = filterScheduleIndex(directory, filter, nowMs).flatMap(({timezone, groups}) =>
    groups
      .map(group => ({
        schedule: group.schedule,
        memberIndexes: group.localeIndexes.filter(index => members.has(index)),
      }))
      .filter(({memberIndexes}) => memberIndexes.length > 0)
      .map(({schedule, memberIndexes}) => ({
        memberIndexes,
        sortValue: getSortValue(getNextServiceOccurrence(schedule, timezone, nowMs, timezoneRules)),
      })),
  );

  const servicesBySortValue = groupItems(services, ({sortValue}) => sortValue);
  return sortByNumber([...servicesBySortValue], ([sortValue]) => sortValue).map(
    ([, tiedServices]) => new Set(tiedServices.flatMap(({memberIndexes}) => memberIndexes)),
  );
}
