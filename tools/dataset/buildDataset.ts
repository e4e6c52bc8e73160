import type {Dataset} from '../../src/domain/dataset/datasetSchema';
import {assembleDataset} from './assembleDataset';
import type {BuildLog} from './BuildLog';
import {formatCellMessage, listColumnValues} from './csv/CsvRow';
import {readTable, type CsvTable} from './csv/readTable';
import {mergeSchedules} from './mergeSchedules';
import {LOCALES_FORMAT, parseLocales} from './parseLocales';
import {parseServices, SERVICES_FORMAT} from './parseServices';

function checkTables(localeTable: CsvTable, serviceTable: CsvTable, log: BuildLog): void {
  const localeRows = [...localeTable.rows, ...localeTable.misalignedRows];
  if (localeRows.length === 0) {
    log.errors.push(`${LOCALES_FORMAT.fileName}: no rows after the header`);
  }
  if (serviceTable.rows.length === 0) {
    log.warnings.push(`${SERVICES_FORMAT.fileName}: no rows after the header, so no locale has a schedule`);
  }

  const localeIds = new Set(listColumnValues(localeRows, 'id'));
  for (const row of serviceTable.rows) {
    if (row.cells.localeId !== undefined && !localeIds.has(row.cells.localeId)) {
      const message = `no such id in ${LOCALES_FORMAT.fileName}; case and leading zeros must match`;
      log.errors.push(formatCellMessage(row, 'localeId', message));
    }
  }
}

/**
 * Builds a dataset from locales.csv and services.csv in inputDirectory. Throws one Error that lists every input error.
 * nowMs only validates updatedAt and never affects the dataset.
 */
export function buildDataset(inputDirectory: string, nowMs = Date.now()): {dataset: Dataset; warnings: string[]} {
  const log: BuildLog = {errors: [], warnings: []};
  const localeTable = readTable(inputDirectory, LOCALES_FORMAT, log);
  const locales = parseLocales(localeTable?.rows ?? [], nowMs, log);
  const serviceTable = readTable(inputDirectory, SERVICES_FORMAT, log);
  const schedulesByLocaleId = mergeSchedules(parseServices(serviceTable?.rows ?? [], log), log);
  if (localeTable && serviceTable) {
    checkTables(localeTable, serviceTable, log);
  }

  const {errors, warnings} = log;
  if (errors.length > 0) {
    const heading = `${errors.length} ${errors.length === 1 ? 'error' : 'errors'} in ${inputDirectory}:`;
    throw new Error([heading, ...errors].join('\n'));
  }
  const dataset = assembleDataset(
    locales.map(locale => ({...locale, schedules: schedulesByLocaleId.get(locale.id) ?? []})),
  );
  return {dataset, warnings};
}
