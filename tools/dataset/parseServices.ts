import {z} from 'zod';
import {
  DEFAULT_AUDIENCE,
  DEFAULT_DURATION_MIN,
  scheduleSchema,
  UNSPECIFIED_LANGUAGE,
  type ServiceSchedule,
} from '../../src/domain/dataset/datasetSchema';
import {WEEKEND_DAYS} from '../../src/domain/schedule/weeklyOrder';
import type {BuildLog} from './BuildLog';
import {createLabelSchema} from './cells/createLabelSchema';
import {createStartTimeSchema} from './cells/createStartTimeSchema';
import {daySchema} from './cells/daySchema';
import {decimalSchema} from './cells/decimalSchema';
import {languageSchema} from './cells/languageSchema';
import {formatCellMessage, listColumnValues, type CsvRow} from './csv/CsvRow';
import {parseRow} from './csv/parseRow';
import type {TableFormat} from './csv/TableFormat';

export const SERVICES_FORMAT: TableFormat = {
  fileName: 'services.csv',
  requiredColumns: ['localeId', 'day', 'startTime', 'language'],
  optionalColumns: ['secondLanguage', 'audience', 'durationMin', 'type'],
  aliases: {dayOfWeek: 'day', duration: 'durationMin', language2: 'secondLanguage'},
};

/** A smaller value is probably a number of hours. */
const MIN_DURATION_MIN = 10;
const USUAL_START_TIMES = {min: '04:00', max: '22:00'};

export interface ServiceRow {
  row: CsvRow;
  localeId: string;
  schedule: ServiceSchedule;
}

function createServiceSchema(rows: readonly CsvRow[]) {
  return z.object({
    localeId: z.string(),
    day: daySchema,
    startTime: createStartTimeSchema(listColumnValues(rows, 'startTime')),
    language: languageSchema,
    secondLanguage: languageSchema.optional(),
    audience: createLabelSchema(
      {general: 'general', children: 'children', CWS: 'children', PNK: 'children'},
      'expected general or children',
    ).default(DEFAULT_AUDIENCE),
    durationMin: decimalSchema
      .pipe(
        scheduleSchema.shape.durationMin
          .unwrap()
          .min(MIN_DURATION_MIN, `expected at least ${MIN_DURATION_MIN} minutes`),
      )
      .default(DEFAULT_DURATION_MIN),
    type: createLabelSchema(scheduleSchema.shape.type.enum, 'expected midweek, weekend or special').optional(),
  });
}

/** Returns the valid rows of services.csv and logs the others. */
export function parseServices(rows: readonly CsvRow[], log: BuildLog): ServiceRow[] {
  const serviceSchema = createServiceSchema(rows);

  return rows.flatMap(row => {
    const service = parseRow(row, serviceSchema, log);
    if (!service) {
      return [];
    }

    const {localeId, day, startTime, durationMin, language, secondLanguage, audience} = service;
    if (startTime < USUAL_START_TIMES.min || startTime > USUAL_START_TIMES.max) {
      const message = `outside ${USUAL_START_TIMES.min} to ${USUAL_START_TIMES.max}; check for swapped AM and PM`;
      log.warnings.push(formatCellMessage(row, 'startTime', message));
    }

    const type = service.type ?? (WEEKEND_DAYS.includes(day) ? 'weekend' : 'midweek');
    const schedule: ServiceSchedule = {dayOfWeek: day, startTime, durationMin, language, audience, type};
    if (secondLanguage && secondLanguage !== language && secondLanguage !== UNSPECIFIED_LANGUAGE) {
      schedule.secondLanguage = secondLanguage;
    }
    return {row, localeId, schedule};
  });
}
