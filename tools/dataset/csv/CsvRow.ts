export interface CsvRow {
  fileName: string;
  /** 1-based line on which the row starts. */
  lineNumber: number;
  /** Normalized text by column name. Empty cells are absent. */
  cells: Partial<Record<string, string>>;
}

/** Prefixes message with the file, line, column and value of a cell. */
export function formatCellMessage({fileName, lineNumber, cells}: CsvRow, column: string, message: string): string {
  return `${fileName}, line ${lineNumber}, column ${column}, value ${JSON.stringify(cells[column] ?? '')}: ${message}`;
}

export function listColumnValues(rows: readonly CsvRow[], column: string): string[] {
  return rows.flatMap(({cells}) => cells[column] ?? []);
}
