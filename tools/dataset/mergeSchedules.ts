import type {ServiceSchedule} from '../../src/domain/dataset/datasetSchema';
import {getScheduleId} from '../../src/domain/dataset/getScheduleId';
import {MINUTES_PER_DAY} from '../../src/domain/time/timeUnits';
import type {BuildLog} from './BuildLog';
import {formatCellMessage} from './csv/CsvRow';
import type {ServiceRow} from './parseServices';
import {sortByKey} from './sortByKey';

/** The fields in which rows with one schedule id can differ. */
const DETAIL_FIELDS = ['secondLanguage', 'durationMin', 'type'] as const;

/** Orders by schedule id. Within one id, a row with a second language comes first, then the longest. */
function getSortKey({localeId, schedule}: ServiceRow): string {
  const {secondLanguage, durationMin, type} = schedule;
  const durationRank = String(MINUTES_PER_DAY - durationMin).padStart(4, '0');
  return [getScheduleId(localeId, schedule), secondLanguage ? 0 : 1, durationRank, secondLanguage, type].join('\n');
}

function describeMerge(duplicate: ServiceRow, retained: ServiceRow): string {
  const differences = DETAIL_FIELDS.filter(field => duplicate.schedule[field] !== retained.schedule[field]).map(
    field => `, keeping ${field} "${retained.schedule[field]}"`,
  );
  const message = `duplicate service merged into line ${retained.row.lineNumber}${differences.join('')}`;
  return formatCellMessage(duplicate.row, 'localeId', message);
}

/** Returns schedules by locale id, in weekly order and with one per schedule id, whatever the order of services. */
export function mergeSchedules(services: readonly ServiceRow[], log: BuildLog): Map<string, ServiceSchedule[]> {
  const servicesByScheduleId = new Map<string, ServiceRow>();
  const schedulesByLocaleId = new Map<string, ServiceSchedule[]>();

  for (const service of sortByKey(services, getSortKey)) {
    const {localeId, schedule} = service;
    const scheduleId = getScheduleId(localeId, schedule);
    const retainedService = servicesByScheduleId.get(scheduleId);
    if (retainedService) {
      log.warnings.push(describeMerge(service, retainedService));
    } else {
      servicesByScheduleId.set(scheduleId, service);
      schedulesByLocaleId.set(localeId, [...(schedulesByLocaleId.get(localeId) ?? []), schedule]);
    }
  }
  return schedulesByLocaleId;
}
