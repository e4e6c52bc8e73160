import {z} from 'zod';
import {localeSchema, type Locale} from '../../src/domain/dataset/datasetSchema';
import type {BuildLog} from './BuildLog';
import {countrySchema} from './cells/countrySchema';
import {createCoordinateSchema} from './cells/createCoordinateSchema';
import {createDateSchema} from './cells/createDateSchema';
import {textSchema} from './cells/textSchema';
import {timezoneSchema} from './cells/timezoneSchema';
import {formatCellMessage, listColumnValues, type CsvRow} from './csv/CsvRow';
import {parseRow} from './csv/parseRow';
import type {TableFormat} from './csv/TableFormat';
import {checkOffsetYearRange, type DatedRow} from './offsetYearRange';
import {resolveTimezone} from './resolveTimezone';

export const LOCALES_FORMAT: TableFormat = {
  fileName: 'locales.csv',
  requiredColumns: ['id', 'name', 'address', 'city', 'country', 'lat', 'lon', 'updatedAt'],
  optionalColumns: ['region', 'sourceUrl', 'timezone'],
  aliases: {latitude: 'lat', longitude: 'lon', lng: 'lon', tz: 'timezone'},
};

const CLOCK_TIME_PATTERN = /\d\s?[ap]m\b/i;

const descriptionSchema = z.object({
  id: textSchema,
  name: textSchema,
  address: textSchema,
  city: textSchema,
  region: textSchema.optional(),
  sourceUrl: z
    .string()
    .refine(url => localeSchema.shape.sourceUrl.safeParse(url).success, 'expected an https:// URL with no spaces')
    .optional(),
});

const locationSchema = z.object({
  country: countrySchema,
  lat: createCoordinateSchema(90),
  lon: createCoordinateSchema(180),
  timezone: timezoneSchema.optional(),
});

function checkUniqueIds(rows: readonly CsvRow[], log: BuildLog): void {
  const lineNumbersById = new Map<string | undefined, number>();
  for (const row of rows.filter(({cells}) => cells.id !== undefined)) {
    const firstLineNumber = lineNumbersById.get(row.cells.id);
    if (firstLineNumber === undefined) {
      lineNumbersById.set(row.cells.id, row.lineNumber);
    } else {
      log.errors.push(formatCellMessage(row, 'id', `duplicate of the id on line ${firstLineNumber}`));
    }
  }
}

/** A city that was cut from an address can be a note about service times, which rows would show as a schedule. */
function resolveCity(row: CsvRow, {name, city, region}: z.infer<typeof descriptionSchema>, log: BuildLog): string {
  if (!CLOCK_TIME_PATTERN.test(city)) {
    return city;
  }
  const replacement = region ?? name;
  log.warnings.push(formatCellMessage(row, 'city', `contains a clock time; using "${replacement}"`));
  return replacement;
}

/** Returns the valid rows of locales.csv and logs the others. */
export function parseLocales(rows: readonly CsvRow[], nowMs: number, log: BuildLog): Omit<Locale, 'schedules'>[] {
  const dateSchema = z.object({updatedAt: createDateSchema(listColumnValues(rows, 'updatedAt'))});
  const locales: Omit<Locale, 'schedules'>[] = [];
  const datedRows: DatedRow[] = [];

  for (const row of rows) {
    // Parsed separately, so that an error in one group of cells does not hide the checks on another.
    const description = parseRow(row, descriptionSchema, log);
    const location = parseRow(row, locationSchema, log);
    const timezone = location && resolveTimezone(row, location, log);
    const updatedAt = parseRow(row, dateSchema, log)?.updatedAt;
    if (updatedAt) {
      datedRows.push({row, updatedAt});
    }
    if (description && location && timezone && updatedAt) {
      locales.push({...description, ...location, city: resolveCity(row, description, log), timezone, updatedAt});
    }
  }

  checkUniqueIds(rows, log);
  checkOffsetYearRange(datedRows, nowMs, log);
  return locales;
}
