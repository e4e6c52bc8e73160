import {CsvError, parse} from 'csv-parse/sync';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {findColumn} from './matchColumns';
import type {TableFormat} from './TableFormat';

const DELIMITERS = [',', ';', '\t', '|'];
/** A title row can contain one or two column names by coincidence. */
const MIN_HEADER_MATCH_COUNT = 3;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

export interface CsvRecord {
  /** 1-based line on which the record starts. */
  lineNumber: number;
  fields: string[];
}

function findHeader(lines: readonly string[], format: TableFormat): {lineIndex: number; delimiter: string} {
  for (const [lineIndex, line] of lines.entries()) {
    const delimiter = DELIMITERS.find(
      candidate => line.split(candidate).filter(field => findColumn(field, format)).length >= MIN_HEADER_MATCH_COUNT,
    );
    if (delimiter) {
      return {lineIndex, delimiter};
    }
  }
  throw new Error(
    `no header row found; expected ${format.requiredColumns.join(', ')}, separated by commas, semicolons, tabs or pipes`,
  );
}

/** Removes the differences that keyboards, autocorrection and pasting introduce into the same text. */
function normalizeField(field: string): string {
  return field
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the header and the non-empty records after it. Throws when the file is not readable as UTF-8 CSV. */
export function readRecords(inputDirectory: string, format: TableFormat): CsvRecord[] {
  const text = new TextDecoder('utf-8', {fatal: true}).decode(readFileSync(join(inputDirectory, format.fileName)));
  const lines = text.split(/\r\n|\r|\n/);
  const {lineIndex, delimiter} = findHeader(lines, format);

  const records: CsvRecord[] = [];
  let lineNumber = lineIndex + 1;
  try {
    // relax_quotes stays off, because it lets an unclosed quote join two rows into one valid row.
    parse(lines.slice(lineIndex).join('\n'), {
      delimiter,
      relax_column_count: true,
      trim: true,
      on_record(fields, context) {
        records.push({lineNumber, fields: fields.map(normalizeField)});
        lineNumber = lineIndex + context.lines + 1;
        return undefined;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw new Error(
      `line ${lineNumber}, column ${Number(error.index) + 1} has an unbalanced quote (${error.code}); ` +
        `enclose the cell in quotes and double each quote inside it: ${lines[lineNumber - 1]}`,
      {cause: error},
    );
  }
  return records.filter(({fields}) => fields.some(field => field !== ''));
}
