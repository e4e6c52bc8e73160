import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {FONT_FAMILIES} from '../../src/theme/typography';
import type {CheckContext} from './CheckContext';
import {findCaptures, IOS_APP_PATH, readText} from './projectFiles';
import {readXcodeBuildFiles} from './readXcodeBuildFiles';

/** Its package bundles the file on both platforms through autolinking, which leaves only Info.plist to the app. */
const ICON_FONT_PATH = 'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

function checkFontFile(projectRoot: string, fontPath: string, family: string): string[] {
  const absolutePath = path.join(projectRoot, fontPath);
  const fileName = path.basename(fontPath);
  if (!existsSync(absolutePath)) {
    return [`${fontPath} does not exist`];
  }
  // iOS finds a font by its PostScript name, which the font's name table holds in UTF-16BE.
  if (!readFileSync(absolutePath).includes(Buffer.from(family, 'utf16le').swap16())) {
    return [`${fileName} does not have the PostScript name ${family}`];
  }
  if (!readText(projectRoot, IOS_APP_PATH, 'Info.plist').includes(`<string>${fileName}</string>`)) {
    return [`${fileName} is not listed in Info.plist`];
  }
  return [];
}

function checkTextFont(projectRoot: string, family: string): string[] {
  const fontsGradle = readText(projectRoot, 'android/app/fonts.gradle');
  const [packagePath] = findCaptures(fontsGradle, new RegExp(`"${family}": "(.+)"`, 'g'));
  if (packagePath === undefined) {
    return [`${family} is not listed in fonts.gradle`];
  }

  const fontPath = path.join('node_modules', packagePath);
  if (!readXcodeBuildFiles(projectRoot).resourcePaths.includes(fontPath)) {
    return [`${path.basename(fontPath)} is not in the Resources build phase`];
  }
  return checkFontFile(projectRoot, fontPath, family);
}

/** Each font family of the theme, and the icon font, resolves to the same file on both platforms. */
export function checkFonts({projectRoot}: CheckContext): string[] {
  return [
    ...Object.values(FONT_FAMILIES).flatMap(family => checkTextFont(projectRoot, family)),
    ...checkFontFile(projectRoot, ICON_FONT_PATH, 'MaterialDesignIcons'),
  ];
}
