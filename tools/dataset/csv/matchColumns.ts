import type {BuildLog} from '../BuildLog';
import {findSimilarLabel} from '../findSimilarLabel';
import {normalizeLabel} from '../normalizeLabel';
import type {CsvRecord} from './readRecords';
import type {TableFormat} from './TableFormat';

export function findColumn(headerText: string, format: TableFormat): string | undefined {
  const isMatch = (label: string) => normalizeLabel(label) === normalizeLabel(headerText);
  const column = [...format.requiredColumns, ...format.optionalColumns].find(isMatch);
  return column ?? Object.entries(format.aliases).find(([alias]) => isMatch(alias))?.[1];
}

/**
 * Returns the column name of each header field, with undefined for a field to ignore.
 * Returns undefined when a required column is missing.
 */
export function matchColumns(
  header: CsvRecord,
  format: TableFormat,
  log: BuildLog,
): (string | undefined)[] | undefined {
  const location = `${format.fileName}, line ${header.lineNumber}`;
  const columns = header.fields.map(field => findColumn(field, format));
  const missingColumns = format.requiredColumns.filter(column => !columns.includes(column));
  const unusedColumns = format.optionalColumns.filter(column => !columns.includes(column));

  header.fields.forEach((field, index) => {
    const prefix = `${location}, column ${index + 1}, value "${field}"`;
    const column = columns[index];
    if (column !== undefined && columns.indexOf(column) < index) {
      log.errors.push(`${prefix}: duplicate header for column ${column}`);
    }
    if (column !== undefined || field === '') {
      return;
    }
    // Ignoring a misspelled optional header would replace its values with the default.
    const similarColumn = findSimilarLabel(field, [...missingColumns, ...unusedColumns]);
    if (similarColumn) {
      log.errors.push(`${prefix}: unknown header, probably a misspelling of ${similarColumn}`);
    } else {
      log.warnings.push(`${prefix}: unknown column ignored; optional columns are ${format.optionalColumns.join(', ')}`);
    }
  });

  log.errors.push(...missingColumns.map(column => `${location}: required column ${column} is missing`));
  return missingColumns.length === 0 ? columns : undefined;
}
