import {existsSync} from 'node:fs';
import path from 'node:path';
import type {CheckContext} from './CheckContext';
import {IOS_APP_PATH, listFiles} from './projectFiles';
import {readXcodeBuildFiles} from './readXcodeBuildFiles';

/** The target builds every source and resource on disk, and nothing that is not on disk. */
export function checkXcodeProject({projectRoot}: CheckContext): string[] {
  const {sourcePaths, resourcePaths} = readXcodeBuildFiles(projectRoot);

  return [
    ...listFiles(projectRoot, IOS_APP_PATH, ['.swift', '.m', '.mm'])
      .filter(filePath => !sourcePaths.includes(filePath))
      .map(filePath => `${filePath} is not in the Sources build phase`),
    ...listFiles(projectRoot, IOS_APP_PATH, ['.storyboard', '.xcassets', '.xcprivacy'])
      .filter(filePath => !resourcePaths.includes(filePath))
      .map(filePath => `${filePath} is not in the Resources build phase`),
    ...[...sourcePaths, ...resourcePaths]
      .filter(filePath => !existsSync(path.join(projectRoot, filePath)))
      .map(filePath => `project.pbxproj requires ${filePath}, which does not exist`),
  ];
}
