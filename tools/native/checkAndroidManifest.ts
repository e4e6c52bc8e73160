import {existsSync} from 'node:fs';
import path from 'node:path';
import type {CheckContext} from './CheckContext';
import {ANDROID_MAIN_PATH, findCaptures, readText} from './projectFiles';
import {readPackageJson} from './readPackageJson';

function findPermissions(manifest: string): string[] {
  return findCaptures(manifest, /<uses-permission\s+android:name="([\w.]+)"/g);
}

function readLibraryPermissions(projectRoot: string, libraryName: string): string[] {
  const manifestPath = path.join(projectRoot, 'node_modules', libraryName, 'android/src/main/AndroidManifest.xml');
  return existsSync(manifestPath) ? findPermissions(readText(manifestPath)) : [];
}

/** Every component has its source file, and every permission that a dependency adds is declared or removed. */
export function checkAndroidManifest({projectRoot}: CheckContext): string[] {
  const manifest = readText(projectRoot, ANDROID_MAIN_PATH, 'AndroidManifest.xml');
  const listedPermissions = findPermissions(manifest);

  const componentProblems = findCaptures(manifest, /android:name="\.([\w.]+)"/g)
    .map(className => `${className.replaceAll('.', '/')}.kt`)
    .filter(filePath => !existsSync(path.join(projectRoot, ANDROID_MAIN_PATH, 'java/app/dalo', filePath)))
    .map(filePath => `AndroidManifest.xml requires ${filePath}, which does not exist`);

  const permissionProblems = Object.keys(readPackageJson(projectRoot).dependencies).flatMap(libraryName =>
    readLibraryPermissions(projectRoot, libraryName)
      .filter(permission => !listedPermissions.includes(permission))
      .map(permission => `${libraryName} adds ${permission}, which AndroidManifest.xml neither declares nor removes`),
  );

  return [...componentProblems, ...permissionProblems];
}
