import type {ServiceFilter} from '../../../domain/schedule/serviceFilter';

/** The state of Nearby's filter chips. */
export interface FilterSelection {
  /** Undefined for any language. */
  language: string | undefined;
  period: 'today' | 'week';
}

export const DEFAULT_SELECTION: FilterSelection = {language: undefined, period: 'week'};

/** Every weekly service occurs within the next seven days, so "week" adds no constraint. */
export function createServiceFilter({language, period}: FilterSelection): ServiceFilter {
  return {languages: language === undefined ? undefined : [language], dayOffset: period === 'today' ? 0 : undefined};
}
