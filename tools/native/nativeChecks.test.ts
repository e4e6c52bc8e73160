import {cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkAndroidManifest} from './checkAndroidManifest';
import {checkAndroidResources} from './checkAndroidResources';
import type {Check} from './CheckContext';
import {checkFonts} from './checkFonts';
import {checkKotlinReferences} from './checkKotlinReferences';
import {checkSyntax} from './checkSyntax';
import {checkTurboModules} from './checkTurboModules';
import {checkXcodeProject} from './checkXcodeProject';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const KOTLIN_PATH = 'android/app/src/main/java/app/dalo';
const FONTS_GRADLE_PATH = 'android/app/fonts.gradle';
const PBXPROJ_PATH = 'ios/Dalo.xcodeproj/project.pbxproj';
const COPIED_PATHS = [
  'android/app/src',
  FONTS_GRADLE_PATH,
  'ios/Dalo',
  PBXPROJ_PATH,
  'package.json',
  'src/native/specs',
];

let projectRoot: string;

function runCheck(check: Check): string[] {
  return check({projectRoot, outputDirectory: path.join(projectRoot, 'output')});
}

function removeFile(filePath: string): void {
  rmSync(path.join(projectRoot, filePath));
}

function removeText(filePath: string, pattern: RegExp): void {
  const absolutePath = path.join(projectRoot, filePath);
  writeFileSync(absolutePath, readFileSync(absolutePath, 'utf8').replace(pattern, ''));
}

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'dalo-project-'));
  for (const copiedPath of COPIED_PATHS) {
    cpSync(path.join(REPOSITORY_ROOT, copiedPath), path.join(projectRoot, copiedPath), {recursive: true});
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'), 'junction');
});

afterEach(() => rmSync(projectRoot, {recursive: true}));

describe('checkSyntax', () => {
  it.each([`${KOTLIN_PATH}/MainActivity.kt`, 'ios/Dalo/AppDelegate.swift'])(
    'reports a missing brace in %s',
    filePath => {
      removeText(filePath, /}\n$/);

      expect(runCheck(checkSyntax)).toEqual([expect.stringContaining(filePath)]);
    },
  );
});

describe('checkXcodeProject', () => {
  it('reports a source file that the target does not build', () => {
    removeText(PBXPROJ_PATH, /.*WeeklyTrigger.swift in Sources \*\/,\n/);

    expect(runCheck(checkXcodeProject)).toEqual([
      'ios/Dalo/Notifier/WeeklyTrigger.swift is not in the Sources build phase',
    ]);
  });

  it('reports a deleted source file', () => {
    removeFile('ios/Dalo/Platform/TextDigest.swift');

    expect(runCheck(checkXcodeProject)).toEqual([
      'project.pbxproj requires ios/Dalo/Platform/TextDigest.swift, which does not exist',
    ]);
  });
});

describe('the Android project checks', () => {
  it('report a deleted class', () => {
    removeFile(`${KOTLIN_PATH}/platform/Sha256.kt`);

    expect(runCheck(checkKotlinReferences)).toEqual([
      'DaloPlatformModule.kt refers to app.dalo.platform.Sha256, which no file declares',
    ]);
  });

  it('report a missing import', () => {
    removeText(`${KOTLIN_PATH}/MainActivity.kt`, /import android.os.Bundle\n/);

    expect(runCheck(checkKotlinReferences)).toEqual([
      'MainActivity.kt refers to app.dalo.Bundle, which no file declares',
    ]);
  });

  it('report a deleted manifest component', () => {
    removeFile(`${KOTLIN_PATH}/notifier/ReminderReceiver.kt`);

    expect(runCheck(checkAndroidManifest)).toEqual([
      'AndroidManifest.xml requires notifier/ReminderReceiver.kt, which does not exist',
    ]);
  });

  it('report a permission that a library merges in', () => {
    removeText('android/app/src/main/AndroidManifest.xml', /.*ACCESS_WIFI_STATE.*/);

    expect(runCheck(checkAndroidManifest)).toEqual([
      expect.stringContaining('@react-native-community/netinfo adds android.permission.ACCESS_WIFI_STATE'),
    ]);
  });

  it('report a deleted resource', () => {
    removeFile('android/app/src/main/res/drawable/ic_notification.xml');

    expect(runCheck(checkAndroidResources)).toEqual([
      'ReminderPresenter.kt refers to drawable/ic_notification, which is not defined',
    ]);
  });
});

describe('checkFonts', () => {
  it.each([
    [FONTS_GRADLE_PATH, /"Figtree-Bold".*/, 'Figtree-Bold is not listed in fonts.gradle'],
    [PBXPROJ_PATH, /.*700Bold.ttf in Resources \*\/,\n/, 'Figtree_700Bold.ttf is not in the Resources build phase'],
    ['ios/Dalo/Info.plist', /.*MaterialDesignIcons.*/, 'MaterialDesignIcons.ttf is not listed in Info.plist'],
  ])('reports a font that is missing from %s', (filePath, pattern, expectedProblem) => {
    removeText(filePath, pattern);

    expect(runCheck(checkFonts)).toEqual([expectedProblem]);
  });
});

describe('checkTurboModules', () => {
  it('reports a method that is missing on Android', () => {
    removeText(`${KOTLIN_PATH}/platform/DaloPlatformModule.kt`, /override fun isMapAvailable.*/);

    expect(runCheck(checkTurboModules)).toEqual(['DaloPlatformModule.kt lacks "override fun isMapAvailable("']);
  });

  it('reports a method that is missing on iOS', () => {
    removeText('ios/Dalo/Platform/RCTDaloPlatform.mm', /- \(NSNumber \*\)isMapAvailable[^}]*}/);

    expect(runCheck(checkTurboModules)).toEqual(['RCTDaloPlatform.mm lacks "- (NSNumber *)isMapAvailable"']);
  });
});
