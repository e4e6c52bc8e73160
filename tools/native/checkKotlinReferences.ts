import type {SgNode} from '@ast-grep/napi';
import path from 'node:path';
import type {CheckContext} from './CheckContext';
import {parseSource} from './parseSource';
import {ANDROID_MAIN_PATH, findCaptures, listFiles} from './projectFiles';
import {readPackageJson} from './readPackageJson';

const SOURCE_PATH = `${ANDROID_MAIN_PATH}/java`;
const APP_PACKAGE = 'app.dalo';
const GENERATED_CLASSES = [`${APP_PACKAGE}.BuildConfig`, `${APP_PACKAGE}.R`];

/** Names that Kotlin imports by default. Extend the pattern when the app first uses another. */
const BUILT_IN_NAME_PATTERN =
  /^(Any|Array|Boolean|Charsets|Double|(Security)?Exception|Int|Long|(Mutable)?(List|Map|Set)|String|Suppress|System|Unit)$/;

/** Returns the PascalCase identifiers that are not preceded by a dot. */
function findUnqualifiedClassNames(root: SgNode): string[] {
  const nodes = root.findAll({
    rule: {any: [{kind: 'simple_identifier'}, {kind: 'type_identifier'}], regex: '^[A-Z]([a-z]|$)'},
  });
  return [...new Set(nodes.filter(node => node.prev()?.text() !== '.').map(node => node.text()))];
}

/** Every class that a Kotlin file names is built in, imported from a library, or declared in the app. */
export function checkKotlinReferences({projectRoot}: CheckContext): string[] {
  const specPackage = readPackageJson(projectRoot).codegenConfig.android.javaPackageName;
  const files = listFiles(projectRoot, SOURCE_PATH, ['.kt']).map(filePath => ({
    filePath,
    packageName: path.relative(SOURCE_PATH, path.dirname(filePath)).replaceAll(path.sep, '.'),
    root: parseSource(projectRoot, filePath),
  }));
  const declaredClasses = files.flatMap(({packageName, root}) =>
    findCaptures(root.text(), /\b(?:class|interface|object) ([A-Z]\w*)/g).map(name => `${packageName}.${name}`),
  );

  return files.flatMap(({filePath, packageName, root}) => {
    const imports = findCaptures(root.text(), /^import ([\w.]+)/gm);

    return findUnqualifiedClassNames(root)
      .filter(name => !BUILT_IN_NAME_PATTERN.test(name))
      .map(name => imports.find(importedName => importedName.endsWith(`.${name}`)) ?? `${packageName}.${name}`)
      .filter(name => name.startsWith(APP_PACKAGE) && !name.startsWith(specPackage))
      .filter(name => !declaredClasses.includes(name) && !GENERATED_CLASSES.includes(name))
      .map(name => `${path.basename(filePath)} refers to ${name}, which no file declares`);
  });
}
