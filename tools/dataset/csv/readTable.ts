import type {BuildLog} from '../BuildLog';
import {getErrorMessage} from '../getErrorMessage';
import type {CsvRow} from './CsvRow';
import {matchColumns} from './matchColumns';
import {readRecords, type CsvRecord} from './readRecords';
import type {TableFormat} from './TableFormat';

/** A trailing delimiter on only the header, or on every data row, shifts no value. */
function getExpectedFieldCount(header: CsvRecord, records: readonly CsvRecord[]): number {
  const namedFieldCount = header.fields.findLastIndex(field => field !== '') + 1;
  const firstFieldCount = records[0]?.fields.length ?? 0;
  const isUniform = records.every(({fields}) => fields.length === firstFieldCount);
  return isUniform && firstFieldCount >= namedFieldCount ? firstFieldCount : header.fields.length;
}

function findAlignmentError({fields}: CsvRecord, header: CsvRecord, expectedFieldCount: number): string | undefined {
  if (fields.length !== expectedFieldCount) {
    return (
      `values ${JSON.stringify(fields)}: expected ${expectedFieldCount} columns, found ${fields.length}; ` +
      'check for a missing cell or an unquoted separator'
    );
  }
  // An unnamed first column holds the row numbers that some exporters add.
  const unnamedIndex = fields.findIndex((field, index) => index > 0 && field !== '' && !header.fields[index]);
  return unnamedIndex < 0
    ? undefined
    : `column ${unnamedIndex + 1}, value "${fields[unnamedIndex]}": the column has no header`;
}

function getCells({fields}: CsvRecord, columns: readonly (string | undefined)[]): CsvRow['cells'] {
  const cells: CsvRow['cells'] = {};
  columns.forEach((column, index) => {
    if (column !== undefined && fields[index]) {
      cells[column] = fields[index];
    }
  });
  return cells;
}

export interface CsvTable {
  rows: CsvRow[];
  /** Rows that are already logged as errors because their cells may be in the wrong columns. */
  misalignedRows: CsvRow[];
}

/** Reads one CSV file. Logs an error and returns undefined when the file or its header is unusable. */
export function readTable(inputDirectory: string, format: TableFormat, log: BuildLog): CsvTable | undefined {
  const {fileName} = format;
  let records: CsvRecord[];
  try {
    records = readRecords(inputDirectory, format);
  } catch (error) {
    log.errors.push(`${fileName}: cannot be read as UTF-8 CSV: ${getErrorMessage(error)}`);
    return undefined;
  }

  const [header, ...dataRecords] = records;
  const columns = header && matchColumns(header, format, log);
  if (!header || !columns) {
    return undefined;
  }

  const table: CsvTable = {rows: [], misalignedRows: []};
  const expectedFieldCount = getExpectedFieldCount(header, dataRecords);
  for (const record of dataRecords) {
    const row = {fileName, lineNumber: record.lineNumber, cells: getCells(record, columns)};
    const alignmentError = findAlignmentError(record, header, expectedFieldCount);
    if (alignmentError) {
      log.errors.push(`${fileName}, line ${record.lineNumber}, ${alignmentError}`);
      table.misalignedRows.push(row);
    } else {
      table.rows.push(row);
    }
  }
  return table;
}
