import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkAndroidManifest} from './checkAndroidManifest';
import {checkAndroidResources} from './checkAndroidResources';
import {checkAutolinking} from './checkAutolinking';
import {checkBundles} from './checkBundles';
import type {Check} from './CheckContext';
import {checkFonts} from './checkFonts';
import {checkKotlinReferences} from './checkKotlinReferences';
import {checkManifestUrlGuard} from './checkManifestUrlGuard';
import {checkPropertyLists} from './checkPropertyLists';
import {checkSyntax} from './checkSyntax';
import {checkTurboModules} from './checkTurboModules';
import {checkXcodeProject} from './checkXcodeProject';

const CHECKS: Record<string, Check> = {
  'Kotlin and Swift syntax': checkSyntax,
  'Kotlin references': checkKotlinReferences,
  'Android manifest': checkAndroidManifest,
  'Android resources': checkAndroidResources,
  'Xcode project': checkXcodeProject,
  'Property lists': checkPropertyLists,
  Fonts: checkFonts,
  Autolinking: checkAutolinking,
  TurboModules: checkTurboModules,
  'Manifest URL guard': checkManifestUrlGuard,
  'Release bundles': checkBundles,
};

const projectRoot = path.resolve(__dirname, '../..');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dalo-check-native-'));

function runCheck(check: Check): string[] {
  try {
    return check({projectRoot, outputDirectory});
  } catch (error) {
    return [String(error)];
  }
}

for (const [name, check] of Object.entries(CHECKS)) {
  const problems = runCheck(check);
  if (problems.length === 0) {
    console.log(`PASS ${name}`);
  } else {
    console.error([`FAIL ${name}`, ...problems].join('\n  '));
    process.exitCode = 1;
  }
}

rmSync(outputDirectory, {recursive: true});
