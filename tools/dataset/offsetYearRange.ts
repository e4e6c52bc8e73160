import {formatIsoDate} from '../../src/domain/time/localTime';
import {MS_PER_DAY} from '../../src/domain/time/timeUnits';
import type {BuildLog} from './BuildLog';
import {formatCellMessage, type CsvRow} from './csv/CsvRow';
import {sortByKey} from './sortByKey';

const FUTURE_YEAR_COUNT = 10;

export interface DatedRow {
  row: CsvRow;
  updatedAt: string;
}

/** Returns the years that the offset tables cover. They derive from the data, so the build date cannot change the hash. */
export function getOffsetYearRange(latestUpdatedAt: string): {firstYear: number; lastYear: number} {
  const year = Number(latestUpdatedAt.slice(0, 4));
  return {firstYear: year - 1, lastYear: year + FUTURE_YEAR_COUNT};
}

/** Logs each updatedAt that moves the offset tables away from nowMs, as an error when they would not cover it. */
export function checkOffsetYearRange(datedRows: readonly DatedRow[], nowMs: number, log: BuildLog): void {
  const currentYear = new Date(nowMs).getUTCFullYear();
  // The curator's date can be one day ahead of UTC.
  const maxDate = formatIsoDate(Math.floor(nowMs / MS_PER_DAY) + 1);

  const logDate = ({row, updatedAt}: DatedRow, cause: string) => {
    const {firstYear, lastYear} = getOffsetYearRange(updatedAt);
    const messages = firstYear <= currentYear && currentYear < lastYear ? log.warnings : log.errors;
    messages.push(
      formatCellMessage(row, 'updatedAt', `${cause}; it gives offset tables for ${firstYear} to ${lastYear}`),
    );
  };

  datedRows.filter(({updatedAt}) => updatedAt > maxDate).forEach(row => logDate(row, 'the date is in the future'));

  const latestRow = sortByKey(datedRows, ({updatedAt}) => updatedAt).at(-1);
  if (latestRow && latestRow.updatedAt < `${currentYear - 1}-01-01`) {
    logDate(latestRow, `the latest date in the file is before ${currentYear - 1}`);
  }
}
