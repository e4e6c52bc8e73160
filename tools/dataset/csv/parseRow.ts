import type {z} from 'zod';
import type {BuildLog} from '../BuildLog';
import {formatCellMessage, type CsvRow} from './CsvRow';

/** Parses the cells of row. Logs one error per invalid cell and returns undefined when there is any. */
export function parseRow<Output>(row: CsvRow, schema: z.ZodType<Output>, log: BuildLog): Output | undefined {
  const result = schema.safeParse(row.cells);
  for (const {path, message} of result.error?.issues ?? []) {
    const column = String(path[0]);
    log.errors.push(formatCellMessage(row, column, column in row.cells ? message : 'a value is required'));
  }
  return result.data;
}
