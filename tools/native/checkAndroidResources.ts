import {XMLValidator} from 'fast-xml-parser';
import path from 'node:path';
import type {CheckContext} from './CheckContext';
import {ANDROID_MAIN_PATH, findCaptures, listFiles, readText} from './projectFiles';

/** Matches `@type/name` and `R.type.name`, except for AppCompat's own abc_ resources. */
const REFERENCE_PATTERN = /(?:@|\bR\.)([a-z]+[/.](?!abc_)\w+)/g;

/** Returns each resource as type/name. */
function readDefinedResources(projectRoot: string, filePath: string): string[] {
  const directoryType = path.basename(path.dirname(filePath)).replace(/-.*/, '');
  if (directoryType !== 'values') {
    return [`${directoryType}/${path.parse(filePath).name}`];
  }
  return [...readText(projectRoot, filePath).matchAll(/<(\w+) name="(\w+)"/g)].map(match => `${match[1]}/${match[2]}`);
}

/** Every XML file is well formed, and every resource that XML or Kotlin refers to is defined. */
export function checkAndroidResources({projectRoot}: CheckContext): string[] {
  const definedResources = listFiles(projectRoot, `${ANDROID_MAIN_PATH}/res`, ['.xml', '.png']).flatMap(filePath =>
    readDefinedResources(projectRoot, filePath),
  );

  return listFiles(projectRoot, ANDROID_MAIN_PATH, ['.xml', '.kt']).flatMap(filePath => {
    const text = readText(projectRoot, filePath);
    if (filePath.endsWith('.xml') && XMLValidator.validate(text) !== true) {
      return [`${filePath} is not well-formed XML`];
    }

    return findCaptures(text, REFERENCE_PATTERN)
      .map(reference => reference.replace('.', '/'))
      .filter(resource => !definedResources.includes(resource))
      .map(resource => `${path.basename(filePath)} refers to ${resource}, which is not defined`);
  });
}
