import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const ANDROID_MAIN_PATH = 'android/app/src/main';
export const IOS_APP_PATH = 'ios/Dalo';

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the files below directory whose names end with one of suffixes. All paths are relative to root. */
export function listFiles(root: string, directory: string, suffixes: string[]): string[] {
  return readdirSync(path.join(root, directory), {recursive: true, encoding: 'utf8'})
    .filter(filePath => suffixes.some(suffix => filePath.endsWith(suffix)))
    .map(filePath => path.join(directory, filePath))
    .sort();
}

/** Returns the first capture group of each match of pattern. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
