import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildDataset} from './buildDataset';
import {getErrorMessage} from './getErrorMessage';

const NOW_MS = Date.parse('2027-01-08T00:00:00Z');

const LOCALE_CELLS = {
  id: 'mabini',
  name: 'Mabini',
  address: '12 Mabini St.',
  city: 'Quezon City',
  country: 'PH',
  lat: '14.6565',
  lon: '121.0497',
  updatedAt: '2026-12-30',
};
const SERVICE_CELLS = {localeId: 'mabini', day: 'Thursday', startTime: '19:30', language: 'English'};

type Cells = Record<string, string>;

interface InputFiles {
  locales?: string | Uint8Array;
  services?: string;
}

function formatCsv(defaults: Cells, overrides: readonly Cells[]): string {
  const rows = overrides.map(cells => ({...defaults, ...cells}));
  const columns = [...new Set(rows.flatMap(row => Object.keys(row)))];
  const records = [columns, ...rows.map(row => columns.map(column => row[column]))];
  return records.map(fields => `${fields.join(',')}\n`).join('');
}

/** Returns locales.csv with one row per argument. Values are not quoted. */
export const formatLocalesCsv = (...overrides: Cells[]) => formatCsv(LOCALE_CELLS, overrides);

/** Returns services.csv with one row per argument. Values are not quoted. */
export const formatServicesCsv = (...overrides: Cells[]) => formatCsv(SERVICE_CELLS, overrides);

/** Calls callback with a temporary input directory. An omitted file has one valid row. */
export function runWithInput<Result>(files: InputFiles, callback: (inputDirectory: string) => Result): Result {
  const inputDirectory = mkdtempSync(join(tmpdir(), 'dalo-dataset-'));
  try {
    writeFileSync(join(inputDirectory, 'locales.csv'), files.locales ?? formatLocalesCsv({}));
    writeFileSync(join(inputDirectory, 'services.csv'), files.services ?? formatServicesCsv({}));
    return callback(inputDirectory);
  } finally {
    rmSync(inputDirectory, {recursive: true});
  }
}

export function buildFromFiles(files: InputFiles, nowMs = NOW_MS) {
  return runWithInput(files, inputDirectory => buildDataset(inputDirectory, nowMs));
}

export function listBuildErrors(files: InputFiles): string[] {
  try {
    buildFromFiles(files);
    return [];
  } catch (error) {
    return getErrorMessage(error).split('\n').slice(1);
  }
}
